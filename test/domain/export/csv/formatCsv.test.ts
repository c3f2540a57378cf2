import { formatCsv } from '@/domain/export/csv/formatCsv';

function formatRow(cells, decimalSeparator = '.') {
  return formatCsv([cells], decimalSeparator).slice(1, -2);
}

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(formatCsv([['Küche'], ['浴室']], '.')).toBe('\ufeffKüche\r\n浴室\r\n');
});

it('writes numbers unquoted, with at most two decimals', () => {
  expect(formatRow([1234.567, -3, 2])).toBe('1234.57,-3,2');
});

it('uses semicolons with a decimal comma', () => {
  expect(formatRow(['Hall', 1234.5], ',')).toBe('Hall;1234,5');
});

it('writes a date in ISO 8601', () => {
  expect(formatRow([new Date(2027, 0, 7, 23, 30)])).toBe('2027-01-07');
});

it('quotes text with a delimiter, a quote or a line break', () => {
  expect(formatRow(['a,b', '3" gap', 'x\ny'])).toBe('"a,b","3"" gap","x\ny"');
});

it.each(['=1+1', '+44 20', '- loose tile', '@SUM(A1)', ' =A1', '＝A1'])(
  'escapes the formula %j',
  (text) => {
    expect(formatRow([text])).toBe(`'${text}`);
  },
);

it('escapes a formula that spans lines', () => {
  expect(formatRow(['=A1\nB'])).toBe(`"'=A1\nB"`);
});

it.each([
  '1.01',
  '3/4',
  '2-1',
  '007',
  '1e3',
  '50%',
  '1 1/2',
  '.5',
  '$5',
  '5 €',
  '(3)',
  'Jan 5',
  '5. Mai',
  '3 PM',
  'Tue Jan 5 2027',
  'TRUE',
  '#N/A',
])('escapes %j, which a spreadsheet would convert', (text) => {
  expect(formatRow([text])).toBe(`'${text}`);
});

it.each([
  '101',
  '4B',
  '2 cracks',
  'a=b',
  'E1',
  '2E',
  'Deck 2',
  'May',
  '#12',
  'Fix by Jan 5',
  'False ceiling',
])('leaves %j unchanged', (text) => {
  expect(formatRow([text])).toBe(text);
});
