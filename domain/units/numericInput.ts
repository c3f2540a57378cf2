import { formatLength } from './formatLength';
import { normalizeNumericText } from './normalizeNumericText';
import { parseDecimal } from './parseDecimal';
import { parseLength, type DefaultUnit } from './parseLength';
import { MM_PER_INCH } from './units';

/** error and interpretation are messages for the user. */
export type NumericInputResult = { value: number; interpretation?: string } | { error: string };

interface NumericRange {
  min: number;
  max: number;
}

export interface LengthRange {
  minMm: number;
  maxMm: number;
}

/** The smallest increment that a field displays. */
const RESOLUTIONS_MM: Record<DefaultUnit, number> = { m: 1, mm: 0.1, in: MM_PER_INCH / 16 };

/** The numbers that users type without a unit when they mean a unit other than the field's. */
const ALTERNATIVE_UNITS: Partial<Record<DefaultUnit, { pattern: RegExp; unitName: string }>> = {
  m: { pattern: /^([1-9]\d|[1-9]\d\d([.,]\d)?)$/, unitName: 'cm' },
  in: { pattern: /^[1-9]\d?([.,]\d+)?$/, unitName: 'ft' },
};

/** Formats lengthMm at the resolution of a field whose default unit is defaultUnit. */
export function formatExactLength(lengthMm: number, defaultUnit: DefaultUnit): string {
  if (defaultUnit === 'mm') return `${Number(lengthMm.toFixed(1))} mm`;
  if (defaultUnit === 'm') return formatLength(lengthMm, 'metric', RESOLUTIONS_MM.m);
  return formatLength(lengthMm, 'imperial', RESOLUTIONS_MM.in).replace(/^0' (0 )?/, '');
}

/** Each limit is displayed rounded inward, so that the displayed value is itself valid. */
function validateRange(
  lengthMm: number,
  defaultUnit: DefaultUnit,
  { minMm, maxMm }: LengthRange,
): NumericInputResult {
  const resolutionMm = RESOLUTIONS_MM[defaultUnit];
  const [length, min, max] = [
    lengthMm,
    Math.ceil(minMm / resolutionMm) * resolutionMm,
    Math.floor(maxMm / resolutionMm) * resolutionMm,
  ].map((valueMm) => formatExactLength(valueMm, defaultUnit));
  if (lengthMm < minMm) return { error: `${length} is too small. The least is ${min}` };
  if (lengthMm > maxMm) return { error: `${length} is too large. The most is ${max}` };
  return { value: lengthMm, interpretation: `= ${length}` };
}

/** A number without a unit is centimetres or feet when only that interpretation is in range. */
export function validateLengthInput(
  text: string,
  defaultUnit: DefaultUnit,
  range: LengthRange,
): NumericInputResult {
  function validateText(lengthText: string): NumericInputResult {
    const parsedLength = parseLength(lengthText, defaultUnit);
    if ('error' in parsedLength) return parsedLength;
    return validateRange(parsedLength.lengthMm, defaultUnit, range);
  }

  const result = validateText(text);
  const digits = normalizeNumericText(text);
  const alternativeUnit = ALTERNATIVE_UNITS[defaultUnit];
  if ('value' in result || !alternativeUnit?.pattern.test(digits)) return result;

  const alternativeResult = validateText(digits + alternativeUnit.unitName);
  return 'value' in alternativeResult ? alternativeResult : result;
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
  if (magnitude === null || (isInteger && !Number.isInteger(magnitude))) return { error };
  const value = sign === '-' ? -magnitude : magnitude;
  return value >= range.min && value <= range.max ? { value } : { error };
}
