import { validateLengthInput, validateNumberInput } from '@/domain/units/numericInput';

describe('validateLengthInput', () => {
  const RANGE_MM = { minMm: 10, maxMm: 5000 };

  it.each([
    ['3500', 'm', '= 3.500 m'],
    ['9 cm', 'mm', '= 90 mm'],
    ['12,5', 'mm', '= 12.5 mm'],
    ['4.5', 'in', '= 4 1/2"'],
    ['147.5', 'in', `= 12' 3 1/2"`],
  ])('interprets %j in a field of unit %s as %j', (text, defaultUnit, expected) => {
    expect(validateLengthInput(text, defaultUnit, RANGE_MM).interpretation).toBe(expected);
  });

  it('names the interpretation and the maximum for a value above the range', () => {
    expect(validateLengthInput('9', 'm', RANGE_MM)).toEqual({
      error: '9.000 m is too large. The most is 5.000 m',
    });
  });

  it('names the interpretation and the minimum for a value below the range', () => {
    expect(validateLengthInput('2', 'mm', RANGE_MM)).toEqual({
      error: '2 mm is too small. The least is 10 mm',
    });
  });

  it.each([
    ['3/8', '3/8" is too small. The least is 7/16"'],
    ['23 5/8', `1' 11 5/8" is too large. The most is 1' 11 9/16"`],
  ])('names a limit that is itself valid for %j inches', (text, error) => {
    expect(validateLengthInput(text, 'in', { minMm: 10, maxMm: 600 })).toEqual({ error });
  });
});

describe('validateLengthInput for a number without a unit', () => {
  const CEILING_RANGE = { minMm: 500, maxMm: 50_000 };
  const WALL_RANGE = { minMm: 1, maxMm: 1_000_000 };

  it.each([
    ['240', 'm', '= 2.400 m'],
    ['90', 'm', '= 0.900 m'],
    ['8.5', 'in', `= 8' 6"`],
  ])('reads %j in the only unit that is in range', (text, defaultUnit, expected) => {
    expect(validateLengthInput(text, defaultUnit, CEILING_RANGE).interpretation).toBe(expected);
  });

  it.each([
    ['900', 'm', 900],
    ['90', 'm', 90_000],
    ['0.35', 'm', 350],
    ['1200', 'm', 1200],
    ['24', 'in', 609.6],
    ['96', 'in', 2438.4],
  ])("reads %j in the field's unit %s when that is in range", (text, defaultUnit, lengthMm) => {
    expect(validateLengthInput(text, defaultUnit, WALL_RANGE).value).toBe(lengthMm);
  });
});

describe('validateNumberInput', () => {
  const RANGE = { min: -90, max: 90 };

  it.each([
    ['7,5', 7.5],
    [' 10 % ', 10],
    ['−45°', -45],
  ])('reads %j as %d', (text, value) => {
    expect(validateNumberInput(text, RANGE, false)).toEqual({ value });
  });

  it.each(['', 'abc', '91'])('rejects %j', (text) => {
    expect(validateNumberInput(text, RANGE, false)).toEqual({
      error: 'Enter a number from -90 to 90',
    });
  });

  it('rejects a fraction when isInteger is true', () => {
    expect(validateNumberInput('1.5', RANGE, true).error).toContain('whole number');
  });
});
