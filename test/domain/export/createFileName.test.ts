import { createFileName } from '@/domain/export/createFileName';

it.each([
  ['replaces reserved characters', 'A/B: "C"', 'A B C.pdf'],
  ['keeps other scripts and punctuation', 'Küche (客厅) #2', 'Küche (客厅) #2.pdf'],
  ['cannot leave its directory', '../../x', 'x.pdf'],
  ['replaces control characters', 'a\n\u0000b', 'a b.pdf'],
  ['falls back when nothing valid remains', ' ?. ', 'Plan.pdf'],
  ['avoids Windows device names', 'Aux', 'Aux_.pdf'],
  ['limits the length in bytes', '😀'.repeat(80), `${'😀'.repeat(50)}.pdf`],
])('%s', (_, title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});
