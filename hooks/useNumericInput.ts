import { useState } from 'react';
import { MAX_COORDINATE_MM } from '@/domain/plan/limits';
import {
  formatExactLength,
  validateLengthInput,
  validateNumberInput,
  type LengthRange,
  type NumericInputResult,
} from '@/domain/units/numericInput';
import { useOpenPlan } from './useOpenPlan';

/** The state of one NumericField. */
export interface NumericInput {
  initialText: string;
  /** Null while the text is invalid. Until the user types, the unrounded initial value. */
  value: number | null;
  isEdited: boolean;
  interpretation?: string;
  error?: string;
  /** True when valid input needs characters that a decimal keypad lacks. */
  needsSymbols: boolean;
  setText: (text: string) => void;
}

function useNumericInput(
  initial: Pick<NumericInput, 'initialText' | 'value' | 'needsSymbols'>,
  validateText: (text: string) => NumericInputResult,
): NumericInput {
  const [text, setText] = useState<string | null>(null);
  if (text === null) return { ...initial, isEdited: false, setText };
  return {
    ...initial,
    initialText: text,
    value: null,
    ...validateText(text),
    isEdited: true,
    setText,
  };
}

export interface LengthInputOptions extends Partial<LengthRange> {
  /** The unit of a bare number in a metric project. In an imperial one it is always inches. */
  metricUnit?: 'm' | 'mm';
}

/** A length in the open project's units, without its rounding. A null initialMm is no text. */
export function useLengthInput(
  initialMm: number | null,
  { metricUnit = 'm', minMm = 1, maxMm = MAX_COORDINATE_MM }: LengthInputOptions,
): NumericInput {
  const { units } = useOpenPlan().project;
  const defaultUnit = units === 'metric' ? metricUnit : 'in';

  return useNumericInput(
    {
      initialText: initialMm === null ? '' : formatExactLength(initialMm, defaultUnit),
      value: initialMm,
      needsSymbols: units === 'imperial',
    },
    (text) => validateLengthInput(text, defaultUnit, { minMm, maxMm }),
  );
}

interface NumberInputOptions {
  min: number;
  max: number;
  isInteger?: boolean;
}

export function useNumberInput(
  initialValue: number,
  { min, max, isInteger = false }: NumberInputOptions,
): NumericInput {
  return useNumericInput(
    {
      initialText: String(Number(initialValue.toFixed(1))),
      value: initialValue,
      needsSymbols: min < 0,
    },
    (text) => validateNumberInput(text, { min, max }, isInteger),
  );
}
