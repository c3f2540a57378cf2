import { findNearestByRatio } from './counterparts';
import { formatLength } from './formatLength';
import { normalizeNumericText } from './normalizeNumericText';
import { parseDecimal } from './parseDecimal';
import { MIN_IMPLICIT_MM, parseLength, type DefaultUnit } from './parseLength';
import { MM_PER_INCH, MM_PER_METRE } from './units';

/** error and interpretation are messages for the user. */
export type NumericInputResult = { value: number; interpretation?: string } | { error: string };

interface NumericRange {
  min: number;
  max: number;
}

export interface LengthRange {
  minMm: number;
  maxMm: number;
  /** A usual value of the field. It enables the detection of a number typed in another unit. */
  typicalMm?: number;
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

/** Returns the length of digits in the field's alternative unit, or null when out of range. */
function findAlternativeMm(
  digits: string,
  defaultUnit: DefaultUnit,
  { minMm, maxMm }: LengthRange,
): number | null {
  const alternative = ALTERNATIVE_UNITS[defaultUnit];
  if (!alternative?.pattern.test(digits)) return null;
  const result = parseLength(digits + alternative.unitName, defaultUnit);
  if ('error' in result || result.lengthMm < minMm || result.lengthMm > maxMm) return null;
  return result.lengthMm;
}

/** The metric suggestions have no unit, because a decimal keypad has no letters. */
function formatUnitQuestion(
  digits: string,
  defaultUnit: DefaultUnit,
  { lengthMm, alternativeMm }: { lengthMm: number; alternativeMm: number },
): string {
  if (defaultUnit === 'in') return `Feet or inches? Type ${digits}' or ${digits}"`;
  const unitName = Number(digits) < MIN_IMPLICIT_MM ? 'm' : 'mm';
  const [alternative, length] = [alternativeMm, lengthMm].map((valueMm) =>
    (valueMm / MM_PER_METRE).toFixed(3).replace(/00?$/, ''),
  );
  return `Type ${alternative} for ${digits} cm, or ${length} for ${digits} ${unitName}`;
}

/**
 * With range.typicalMm, a number without a unit is centimetres or feet when only that reading is in
 * range. It is ambiguous, and an error, when both are in range and that one is nearer to typicalMm.
 */
export function validateLengthInput(
  text: string,
  defaultUnit: DefaultUnit,
  range: LengthRange,
): NumericInputResult {
  const parsedLength = parseLength(text, defaultUnit);
  if ('error' in parsedLength) return parsedLength;
  const { lengthMm } = parsedLength;
  const result = validateRange(lengthMm, defaultUnit, range);

  const digits = normalizeNumericText(text);
  const alternativeMm = findAlternativeMm(digits, defaultUnit, range);
  if (range.typicalMm === undefined || alternativeMm === null) return result;
  if ('error' in result) return validateRange(alternativeMm, defaultUnit, range);
  if (findNearestByRatio([lengthMm, alternativeMm], range.typicalMm) === lengthMm) return result;
  return { error: formatUnitQuestion(digits, defaultUnit, { lengthMm, alternativeMm }) };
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
