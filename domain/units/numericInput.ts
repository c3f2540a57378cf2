import { formatLength } from './formatLength';
import { normalizeNumericText } from './normalizeNumericText';
import { parseDecimal } from './parseDecimal';
import { parseLength, type DefaultUnit } from './parseLength';
import { MM_PER_INCH } from './units';

/** error and interpretation are messages for the user. */
export type NumericInputResult = { value: number; interpretation?: string } | { error: string };

export interface NumericRange {
  min: number;
  max: number;
}

/** Formats lengthMm at the finest precision of a field whose default unit is defaultUnit. */
export function formatExactLength(lengthMm: number, defaultUnit: DefaultUnit): string {
  if (defaultUnit === 'mm') return `${Math.round(lengthMm)} mm`;
  if (defaultUnit === 'm') return formatLength(lengthMm, 'metric', 1);
  return formatLength(lengthMm, 'imperial', MM_PER_INCH / 16).replace(/^0' (0 )?/, '');
}

export function validateLengthInput(
  text: string,
  defaultUnit: DefaultUnit,
  rangeMm: NumericRange,
): NumericInputResult {
  const result = parseLength(text, defaultUnit);
  if ('error' in result) return result;
  const formattedLength = formatExactLength(result.lengthMm, defaultUnit);
  if (result.lengthMm < rangeMm.min) {
    return {
      error: `${formattedLength} is too small. The least is ${formatExactLength(rangeMm.min, defaultUnit)}`,
    };
  }
  if (result.lengthMm > rangeMm.max) {
    return {
      error: `${formattedLength} is too large. The most is ${formatExactLength(rangeMm.max, defaultUnit)}`,
    };
  }
  return { value: result.lengthMm, interpretation: `= ${formattedLength}` };
}

/** Accepts a signed decimal, with an optional percent or degree sign after it. */
export function validateNumberInput(
  text: string,
  range: NumericRange,
  isInteger: boolean,
): NumericInputResult {
  const [, sign, digits = ''] = /^([+-]?) ?(.*?) ?[%°]?$/.exec(normalizeNumericText(text)) ?? [];
  const magnitude = parseDecimal(digits);
  const error = `Enter a ${isInteger ? 'whole number' : 'number'} from ${range.min} to ${range.max}`;
  if (typeof magnitude !== 'number' || (isInteger && !Number.isInteger(magnitude)))
    return { error };
  const value = sign === '-' ? -magnitude : magnitude;
  return value >= range.min && value <= range.max ? { value } : { error };
}
