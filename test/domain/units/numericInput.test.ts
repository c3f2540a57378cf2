import { validateLengthInput, validateNumberInput } from '@/domain/units/numericInput';

describe('validateLengthInput', () => {
  const RANGE_MM = { min: 10, max: 5000 };

  it.each([
    ['3500', 'm', '= 3.500 m'],
    ['9 cm', 'mm', '= 90 mm'],
    ['4.5', 'in', '= 4 1/2"'],
    ['147.5', 'in', `= 12' 3 1/2"`],
  ])('interprets %j in a field of unit %s as %j', (text, defaultUnit, expected) => {
    expect(validateLengthInput(text, defaultUnit, RANGE_MM).interpretation).toBe(expected);
  });

  it('names the interpretation and the maximum for a value above the range', () => {
    expect(validateLengthInput('90', 'm', RANGE_MM)).toEqual({
      error: '90.000 m is too large. The most is 5.000 m',
    });
  });

  it('names the interpretation and the minimum for a value below the range', () => {
    expect(validateLengthInput('2', 'mm', RANGE_MM)).toEqual({
      error: '2 mm is too small. The least is 10 mm',
    });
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
