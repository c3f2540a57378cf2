export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function getChoiceLabel<Value>(
  choices: readonly Choice<Value>[],
  value: Value,
): string | undefined {
  return choices.find((choice) => choice.value === value)?.label;
}

export function getRecordChoices(
  records: readonly { id: string; name: string }[],
): Choice<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
