import { roundToIncrement } from '@/domain/geometry/scalar';
import { INCHES_PER_FOOT, MM_PER_INCH, MM_PER_METRE, type Units } from './units';

const SIXTEENTHS_PER_INCH = 16;
const SIXTEENTHS_PER_FOOT = SIXTEENTHS_PER_INCH * INCHES_PER_FOOT;

function formatFraction(numerator: number, denominator: number): string {
  if (numerator % 2 === 0) return formatFraction(numerator / 2, denominator / 2);
  return `${numerator}/${denominator}`;
}

function formatFeetAndInches(lengthMm: number): string {
  const totalSixteenths = Math.round((lengthMm / MM_PER_INCH) * SIXTEENTHS_PER_INCH);
  const feet = Math.floor(totalSixteenths / SIXTEENTHS_PER_FOOT);
  const inches = Math.floor((totalSixteenths % SIXTEENTHS_PER_FOOT) / SIXTEENTHS_PER_INCH);
  const sixteenths = totalSixteenths % SIXTEENTHS_PER_INCH;
  if (sixteenths === 0) return `${feet}' ${inches}"`;
  return `${feet}' ${inches} ${formatFraction(sixteenths, SIXTEENTHS_PER_INCH)}"`;
}

/** Formats a non-negative lengthMm as metres (`4.00 m`) or feet and inches (`13' 1 1/2"`). */
export function formatLength(lengthMm: number, units: Units, roundingIncrementMm: number): string {
  const roundedMm = roundToIncrement(lengthMm, roundingIncrementMm);
  if (units === 'imperial') return formatFeetAndInches(roundedMm);
  const decimalCount = roundingIncrementMm >= 10 ? 2 : 3;
  return `${(roundedMm / MM_PER_METRE).toFixed(decimalCount)} m`;
}
