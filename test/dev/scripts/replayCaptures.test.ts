import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { matchNumbers } from '@/test/support/matchers';
import { captureOutline, RECTANGLE_MM } from '@/test/support/samplePlans';

const directory = mkdtempSync(join(tmpdir(), 'captures-'));
const capture = { id: 'kitchen', ...captureOutline(RECTANGLE_MM) };

afterAll(() => rmSync(directory, { recursive: true }));

function replayText(text: string) {
  const filePath = join(directory, 'captures.json');
  writeFileSync(filePath, text);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/scripts/replayCaptures.ts', filePath],
    { encoding: 'utf8' },
  );
}

it('prints the fit without and with the measured length', () => {
  const { stdout } = replayText(
    JSON.stringify([{ ...capture, measuredLength: { edgeIndex: 0, lengthMm: 4080 } }]),
  );

  expect(JSON.parse(stdout)).toMatchObject([
    {
      id: 'kitchen',
      cameraOnly: { cornersMm: RECTANGLE_MM.map((corner) => matchNumbers(corner)) },
      withMeasuredLength: { cornersMm: expect.arrayContaining([matchNumbers([4040, 3030], -1)]) },
    },
  ]);
});

it.each([
  ['SyntaxError', '[{'],
  ['[0].observations', '[{ "id": "kitchen" }]'],
  [
    '[0].measuredLength.edgeIndex',
    JSON.stringify([{ ...capture, measuredLength: { edgeIndex: 4, lengthMm: 4000 } }]),
  ],
])('fails with a message that names %s', (cause, text) => {
  expect(replayText(text)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
