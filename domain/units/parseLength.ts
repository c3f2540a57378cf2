import { sumValues } from '@/domain/geometry/scalar';
import { splitLengthTerms, type LengthTerm } from './lengthTerms';
import { findUnit, GROUP_SEPARATORS, UNIT_DEFINITIONS, type LengthUnit } from './lengthUnits';
import { normalizeNumericText } from './normalizeNumericText';
import { parseDecimal } from './parseDecimal';

export type DefaultUnit = 'm' | 'mm' | 'in';
export type ParsedLength = { lengthMm: number } | { error: string };

interface UnitValue {
  value: number;
  unit: LengthUnit;
}

const EXAMPLES: Record<DefaultUnit, string> = {
  m: '3.5 m or 3500 mm',
  mm: '90 or 9 cm',
  in: `12' 3 1/2" or 147.5`,
};

const ERROR_MESSAGES = {
  empty: 'Enter a length.',
  negative: "A length can't be negative.",
  arithmetic: 'Enter the whole length, not a sum or a change.',
  notALength: "That isn't a length.",
  unknownUnit: "That unit isn't known.",
  malformedNumber: 'Check the points, commas and spaces in that number.',
  zeroDenominator: "A fraction can't divide by zero.",
  improperFraction: 'Put a space between a whole number and its fraction.',
  ambiguousCentimetres: 'Give the centimetres two digits, such as 05 or 50.',
  inchOverflow: 'The inches after feet must be less than 12.',
  unrelatedTerms: "It isn't clear how those numbers belong together.",
};

type ErrorCause = keyof typeof ERROR_MESSAGES;

/** In a metre field, a number without a unit is millimetres from this value up. */
const MIN_IMPLICIT_MM = 100;

/** Removes the separators of `3 500` and of the Swiss `3'500`, which would otherwise be feet. */
function joinDigitGroups(text: string, defaultUnit: DefaultUnit): string {
  const separators = defaultUnit === 'in' && !text.endsWith('m') ? / /g : /[ ']/g;
  return text.replace(/^[1-9]\d{0,2}([ ']\d{3})+(?![\d/"])/, (digits) =>
    digits.replace(separators, ''),
  );
}

/** Returns the unit of each term, or undefined where none is named or implied. */
function resolveUnits(terms: LengthTerm[], defaultUnit: DefaultUnit): (LengthUnit | undefined)[] {
  const units = terms.map(({ unitName }) => findUnit(unitName ?? ''));
  const [first, second] = units;
  if (units.length === 1) return [first ?? defaultUnit];
  if (units.length > 2 || (first && second)) return units;
  // `3m50` and `3m505`
  if (first === 'm') return ['m', /^\d{3}/.test(terms[1].decimal ?? '') ? 'mm' : 'cm'];
  // `5' 10`, `5 10"` and, in an inch field, `5 10`
  const isFeetAndInches = first ? first === 'ft' : (second ?? defaultUnit) === 'in';
  return isFeetAndInches ? ['ft', 'in'] : units;
}

function evaluateTerm(term: LengthTerm, unit: LengthUnit): number | ErrorCause {
  const { decimal = '0', numerator, denominator, unitName } = term;
  // `3m5` could be 3.05 m or 3.5 m.
  if (unit === 'cm' && !unitName && !/^\d\d/.test(decimal)) return 'ambiguousCentimetres';
  const value = parseDecimal(decimal, GROUP_SEPARATORS[unit]);
  if (value === null) return 'malformedNumber';
  if (!denominator) return value;

  const fraction = Number(numerator) / Number(denominator);
  if (!Number.isFinite(fraction)) return 'zeroDenominator';
  // `31/2` is more likely a mistyped `3 1/2` than 15.5.
  if (fraction >= 1) return 'improperFraction';
  return Number.isInteger(value) ? value + fraction : 'unrelatedTerms';
}

/** Removes binary floating-point error, as in 1.005 * 1000. */
function removeRoundingError(lengthMm: number): number {
  return Number(lengthMm.toFixed(6));
}

function convertToMm({ value, unit }: UnitValue): number {
  return removeRoundingError(value * UNIT_DEFINITIONS[unit].mmPerUnit);
}

/** next must be a remainder of previous, as `3"` is in `12' 3"`. */
function validateRemainder(previous: UnitValue, next: UnitValue): ErrorCause | null {
  const { subunits, mmPerUnit } = UNIT_DEFINITIONS[previous.unit];
  if (!subunits.includes(next.unit) || !Number.isInteger(previous.value)) return 'unrelatedTerms';
  if (convertToMm(next) < mmPerUnit) return null;
  return previous.unit === 'ft' ? 'inchOverflow' : 'unrelatedTerms';
}

function sumTerms(terms: LengthTerm[], defaultUnit: DefaultUnit): number | ErrorCause {
  const quantities: UnitValue[] = [];
  for (const [index, unit] of resolveUnits(terms, defaultUnit).entries()) {
    if (!unit) return 'unrelatedTerms';
    const value = evaluateTerm(terms[index], unit);
    if (typeof value !== 'number') return value;
    if (unit === 'm' && !terms[index].unitName && value >= MIN_IMPLICIT_MM) return value;

    const errorCause = index > 0 && validateRemainder(quantities[index - 1], { value, unit });
    if (errorCause) return errorCause;
    quantities.push({ value, unit });
  }
  return sumValues(quantities.map(convertToMm));
}

function evaluateText(text: string, defaultUnit: DefaultUnit): number | ErrorCause {
  if (text === '') return 'empty';
  if (text.startsWith('-')) return 'negative';
  if (text.includes('+')) return 'arithmetic';
  const terms = splitLengthTerms(joinDigitGroups(text, defaultUnit));
  if (!terms) return 'notALength';
  if (terms.some(({ unitName }) => unitName && !findUnit(unitName))) return 'unknownUnit';
  const result = sumTerms(terms, defaultUnit);
  return result === Infinity ? 'notALength' : result;
}

/**
 * Parses a typed metric or imperial length. A number without a unit is in defaultUnit.
 * error is a message for the user that names the cause and gives a valid example.
 */
export function parseLength(text: string, defaultUnit: DefaultUnit): ParsedLength {
  const result = evaluateText(normalizeNumericText(text), defaultUnit);
  if (typeof result === 'number') return { lengthMm: removeRoundingError(result) };
  return { error: `${ERROR_MESSAGES[result]} Try ${EXAMPLES[defaultUnit]}` };
}
