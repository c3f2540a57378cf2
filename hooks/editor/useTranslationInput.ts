import { useState } from 'react';
import type { Point } from '@/domain/geometry/point';
import {
  useLengthInput,
  type LengthInputOptions,
  type NumericInput,
} from '@/hooks/useNumericInput';

/** The sign is a separate choice, because a decimal keypad has no minus key. */
export interface AxisInput {
  distance: NumericInput;
  sign: number;
  setSign: (sign: number) => void;
}

export interface TranslationInput {
  x: AxisInput;
  y: AxisInput;
  /** Null while either distance is invalid. */
  value: Point | null;
  isEdited: boolean;
}

function useAxisInput(options: LengthInputOptions): AxisInput {
  const [sign, setSign] = useState(1);
  return { distance: useLengthInput(0, options), sign, setSign };
}

export function useTranslationInput(options: LengthInputOptions): TranslationInput {
  const x = useAxisInput(options);
  const y = useAxisInput(options);
  const value =
    x.distance.value === null || y.distance.value === null
      ? null
      : { x: x.sign * x.distance.value, y: y.sign * y.distance.value };
  return { x, y, value, isEdited: x.distance.isEdited || y.distance.isEdited };
}
