import * as fc from 'fast-check';
import { formatLength } from '@/domain/units/formatLength';
import { parseLength } from '@/domain/units/parseLength';

describe('in a metre field', () => {
  it.each([
    '3.5',
    '3,5',
    '3,5 m',
    '3,500',
    '3.500 m',
    '350cm',
    '3500',
    '3 500',
    '3,500 mm',
    '3.500 mm',
    '3,500.0 mm',
    '3 500 MM',
    '3\u202f500\u00a0mm',
    '3m 50cm',
    '3m50',
    '3 m, 50 cm',
    '3m 500mm',
    '3m500',
    '3’500',
    "3'500 mm",
    '3 metres and 50 centimetres',
    'Three and a half metres',
    ' 3.5 metres ',
    '3.5 m.',
    '3½',
    '３．５ｍ',
    '٣٫٥',
    '\u200e3.5',
  ])('reads %j as 3500 mm', (text) => {
    expect(parseLength(text, 'm')).toEqual({ lengthMm: 3500 });
  });

  it.each([
    ['99', 99_000],
    ['100', 100],
    ['100 m', 100_000],
    ['.9', 900],
    ['3.', 3000],
    ['1.005', 1005],
    ['0', 0],
    ['३.५', 3500],
    [`5' 10"`, 1778],
    ['2 yd', 1828.8],
    ["4'000", 4000],
    ['3m05', 3050],
    ['3 m 5 cm', 3050],
    ['2,400 cm', 24_000],
    ['1 200,5 cm', 12_005],
  ])('reads %j as %d mm', (text, lengthMm) => {
    expect(parseLength(text, 'm')).toEqual({ lengthMm });
  });
});

describe('in a millimetre field', () => {
  it.each([
    ['90', 90],
    ['50', 50],
    ['12,5', 12.5],
    ['1,200', 1200],
    ['9 cm', 90],
    ['0.9 m', 900],
  ])('reads %j as %d mm', (text, lengthMm) => {
    expect(parseLength(text, 'mm')).toEqual({ lengthMm });
  });
});

describe('in an inch field', () => {
  it.each([
    `12' 3 1/2"`,
    `12'-3 1/2"`,
    `12' - 3-1/2"`,
    `12'3.5`,
    '12ft 3.5in',
    '12 ft. 3.5 in.',
    '12 feet, 3 1/2 inches',
    '12 3 1/2',
    '12-3-1/2',
    `12 3 1/2"`,
    '147.5',
    '147 1/2',
    '12′ 3½″',
    '12’–3 ½”',
    `12' 3¹⁄₂''`,
    '12´ 3 1 / 2´´',
    `12' 03" 1/2`,
    '12 ft 3 in 1/2',
    '12 ft., 3.5 in.',
    '12 feet and 3 and 1/2 inches',
    'Twelve feet three and a half inches',
  ])('reads %j as 3746.5 mm', (text) => {
    expect(parseLength(text, 'in')).toEqual({ lengthMm: 3746.5 });
  });

  it.each([
    ['5’ 10”', 1778],
    ['5‘10“', 1778],
    ['3/4', 19.05],
    ['11/16', 17.4625],
    [`12' 1/2"`, 3670.3],
    [`12.5'`, 3810],
    ['12-6', 3810],
    [`5'10`, 1778],
    ['1,200', 30_480],
    ['1.125', 28.575],
    ['4,5', 114.3],
    ['12.345 ft', 3762.756],
    ["4'000 mm", 4000],
    ['3.5 m', 3500],
  ])('reads %j as %d mm', (text, lengthMm) => {
    expect(parseLength(text, 'in')).toEqual({ lengthMm });
  });
});

describe('invalid input', () => {
  it.each([
    ['', 'Enter a length'],
    ['abc', "isn't a length"],
    ['12 m²', "isn't a length"],
    ['-3', "can't be negative"],
    ['−3', "can't be negative"],
    ['1/0', 'divide by zero'],
    ['3..5', 'points, commas'],
    ['3 furlongs', "unit isn't known"],
    ['3 5', 'belong together'],
    ['3m 5', 'centimetres two digits'],
    ['+3', 'not a sum'],
    [`12.5' 3"`, 'belong together'],
    [`3 m 4"`, 'belong together'],
    ['50cm 3m', 'belong together'],
    [`5' 14"`, 'less than 12'],
    [`5' 12"`, 'less than 12'],
    [`12' 31/2"`, 'space between a whole number and its fraction'],
  ])('names the cause for %j', (text, cause) => {
    expect(parseLength(text, 'm').error).toContain(cause);
  });

  it("gives an example in the field's unit system", () => {
    expect(parseLength('abc', 'in').error).toContain(`12' 3 1/2"`);
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 1, numRuns: 3000 };

  it('returns a finite, non-negative length or an error for any text', () => {
    const token = fc.constantFrom(
      ...'0159 .,/-\'"½',
      'm',
      'cm',
      'mm',
      'ft',
      'in',
      'e',
      '9'.repeat(400),
    );
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.array(token).map((tokens) => tokens.join('')),
    );

    fc.assert(
      fc.property(text, fc.constantFrom('m', 'mm', 'in'), (input, defaultUnit) => {
        const { lengthMm, error } = parseLength(input, defaultUnit);
        return error ? /^[A-Z].+ Try /.test(error) : Number.isFinite(lengthMm) && lengthMm >= 0;
      }),
      PARAMETERS,
    );
  });

  it.each([
    ['metric', 1, 'm'],
    ['imperial', 1.5875, 'in'],
  ])('parses every formatted %s length back', (units, incrementMm, defaultUnit) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 600_000 }), (incrementCount) => {
        const lengthMm = incrementCount * incrementMm;
        const text = formatLength(lengthMm, units, incrementMm);
        expect(parseLength(text, defaultUnit).lengthMm).toBeCloseTo(lengthMm, 5);
      }),
      PARAMETERS,
    );
  });
});
