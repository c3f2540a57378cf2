export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
