import { normalizeNumericText } from './normalizeNumericText';
import { parseDecimal, type DecimalError } from './parseDecimal';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METRE } from './units';

export type DefaultUnit = 'm' | 'mm' | 'in';
export type ParsedLength = { lengthMm: number } | { error: string };

type Unit = DefaultUnit | 'cm' | 'ft' | 'yd';
type ErrorCause =
  | DecimalError
  | 'empty'
  | 'negative'
  | 'notALength'
  | 'unknownUnit'
  | 'zeroDenominator'
  | 'unclearParts';

/** One number of the input, such as `3 1/2` in `12' 3 1/2"`, with its unit if it has one. */
interface Term {
  decimal?: string;
  numerator?: string;
  denominator?: string;
  unitName?: string;
}

const UNITS: Record<Unit, { namePattern: RegExp; mmPerUnit: number; subunit?: Unit }> = {
  m: { namePattern: /^(m|met(re|er)s?)$/, mmPerUnit: MM_PER_METRE, subunit: 'cm' },
  cm: { namePattern: /^(cm|centimet(re|er)s?)$/, mmPerUnit: 10 },
  mm: { namePattern: /^(mm|millimet(re|er)s?)$/, mmPerUnit: 1 },
  yd: { namePattern: /^(yds?|yards?)$/, mmPerUnit: 3 * MM_PER_FOOT },
  ft: { namePattern: /^('|ft|foot|feet)$/, mmPerUnit: MM_PER_FOOT, subunit: 'in' },
  in: { namePattern: /^("|ins?|inch|inches)$/, mmPerUnit: MM_PER_INCH },
};

const EXAMPLES: Record<DefaultUnit, string> = {
  m: '3.5 m or 3500 mm',
  mm: '90 or 9 cm',
  in: `12' 3 1/2" or 147.5`,
};

const ERROR_MESSAGES: Record<ErrorCause, string> = {
  empty: 'Enter a length.',
  negative: "A length can't be negative.",
  notALength: "That isn't a length.",
  unknownUnit: "That unit isn't known.",
  malformedNumber: 'Check the points, commas and spaces in that number.',
  zeroDenominator: "A fraction can't divide by zero.",
  unclearParts: "It isn't clear how those numbers belong together.",
};

/** In a metre field, a number without a unit is millimetres from this value up. */
const MIN_IMPLICIT_MM = 100;

const FRACTION = String.raw`(\d+)/(\d+)`;
const DECIMAL = String.raw`[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?(?![\d/])|[\d.,]*\d[.,]?(?![\d.,/])`;
const UNIT_NAME = String.raw`[a-z]+|['"]`;
/** A decimal, a fraction or both; then an optional unit, abbreviation point and separator. */
const TERM_PATTERN = new RegExp(
  String.raw`(?=[\d.,])(${DECIMAL})?(?: ?-? ?${FRACTION})? ?(?:(${UNIT_NAME})(?:[.,](?!\d))?)? ?(?:- ?(?=\d))?`,
  'gy',
);

/** Returns null unless the terms cover the whole text. */
function splitTerms(text: string): Term[] | null {
  const matches = [...text.matchAll(TERM_PATTERN)];
  if (matches.map(([matchedText]) => matchedText).join('') !== text) return null;
  return matches.map(([, decimal, numerator, denominator, unitName]) => ({
    decimal,
    numerator,
    denominator,
    unitName,
  }));
}

function findUnit(unitName: string): Unit | undefined {
  return (Object.keys(UNITS) as Unit[]).find((unit) => UNITS[unit].namePattern.test(unitName));
}

/** Infers the unit of a term that has none: `3m 50` is 3 m 50 cm, and `12 3` is 12' 3". */
function inferUnit(
  terms: Term[],
  previousUnit: Unit | undefined,
  defaultUnit: DefaultUnit,
): Unit | undefined {
  if (terms.length === 1) return defaultUnit;
  if (previousUnit) return UNITS[previousUnit].subunit;
  const nextUnit = terms[1].unitName ? findUnit(terms[1].unitName) : defaultUnit;
  return nextUnit === 'in' ? 'ft' : undefined;
}

function evaluateTerm(term: Term, unit: Unit): number | ErrorCause {
  // Only millimetres are commonly written with a thousands separator and never with 3 decimals.
  const wholeValue = term.decimal ? parseDecimal(term.decimal, unit === 'mm') : 0;
  if (typeof wholeValue !== 'number' || !term.denominator) return wholeValue;
  const fractionValue = Number(term.numerator) / Number(term.denominator);
  if (!Number.isFinite(fractionValue)) return 'zeroDenominator';
  // `31/2` is more likely a mistyped `3 1/2` than 15.5.
  if (fractionValue >= 1 || !Number.isInteger(wholeValue)) return 'unclearParts';
  return wholeValue + fractionValue;
}

function sumTerms(terms: Term[], defaultUnit: DefaultUnit): number | ErrorCause {
  let lengthMm = 0;
  let previousUnit: Unit | undefined;
  for (const term of terms) {
    const unit = term.unitName
      ? findUnit(term.unitName)
      : inferUnit(terms, previousUnit, defaultUnit);
    if (!unit) return term.unitName ? 'unknownUnit' : 'unclearParts';
    // `3m 5` could be 3.05 m or 3.5 m.
    if (!term.unitName && unit === 'cm' && !/^\d\d\b/.test(term.decimal ?? ''))
      return 'unclearParts';

    const value = evaluateTerm(term, unit);
    if (typeof value !== 'number') return value;
    if (!term.unitName && unit === 'm' && value >= MIN_IMPLICIT_MM) return value;

    const termMm = value * UNITS[unit].mmPerUnit;
    if (previousUnit && Math.round(termMm) >= Math.round(UNITS[previousUnit].mmPerUnit))
      return 'unclearParts';
    lengthMm += termMm;
    previousUnit = unit;
  }
  return lengthMm;
}

function evaluateText(text: string, defaultUnit: DefaultUnit): number | ErrorCause {
  if (text === '') return 'empty';
  if (/^- ?[\d.,]/.test(text)) return 'negative';
  const terms = splitTerms(text);
  if (!terms) return 'notALength';
  const result = sumTerms(terms, defaultUnit);
  return result === Infinity ? 'notALength' : result;
}

/**
 * Parses a typed metric or imperial length. A number without a unit is in defaultUnit.
 * error is a message for the user that names the cause and gives a valid example.
 */
export function parseLength(text: string, defaultUnit: DefaultUnit): ParsedLength {
  const result = evaluateText(normalizeNumericText(text), defaultUnit);
  if (typeof result !== 'number') {
    return { error: `${ERROR_MESSAGES[result]} Try ${EXAMPLES[defaultUnit]}` };
  }
  // toFixed removes binary floating-point error, as in 1.005 * 1000.
  return { lengthMm: Number(result.toFixed(6)) };
}
