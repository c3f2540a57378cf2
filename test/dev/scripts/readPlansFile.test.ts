import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { readPlansFile } from '@/dev/scripts/readPlansFile';

const CORNERS = getRectangleCorners(0, 0, 4000, 3000);
const DOOR = { kind: 'door', edgeIndex: 0, positionMm: 500, widthMm: 900 };
const directory = mkdtempSync(join(tmpdir(), 'plans-'));

afterAll(() => rmSync(directory, { recursive: true }));

function readEntries(entries) {
  const filePath = join(directory, 'plans.json');
  writeFileSync(filePath, JSON.stringify(entries));
  return readPlansFile(filePath);
}

function readRoomPlan(roomFields) {
  return readEntries([{ id: 'a', rooms: [{ name: 'Hall', cornersMm: CORNERS, ...roomFields }] }])[0]
    .plan;
}

it('accepts an outline that repeats its first corner', () => {
  expect(readRoomPlan({ cornersMm: [...CORNERS, [0, 0]] }).rooms[0].corners).toHaveLength(4);
});

it('clamps an opening to its edge', () => {
  expect(readRoomPlan({ openings: [{ ...DOOR, positionMm: 3900 }] }).openings[0].positionMm).toBe(
    3100,
  );
});

it.each([
  ['selfIntersection', { cornersMm: [CORNERS[0], CORNERS[2], CORNERS[1], CORNERS[3]] }],
  ['edgeIndex 4 is out of range', { openings: [{ ...DOOR, edgeIndex: 4 }] }],
  ['[0].rooms[0].fillColor', { fillColor: 'green' }],
  ['[0].rooms[0].cornersMm', { cornersMm: [] }],
])('rejects a room with an error that names %s', (expectedMessage, roomFields) => {
  expect(() => readRoomPlan(roomFields)).toThrow(expectedMessage);
});

it('rejects two ids that have the same file name', () => {
  const entries = ['a b', 'a/b'].map((id) => ({ id, rooms: [] }));

  expect(() => readEntries(entries)).toThrow('id "a/b" would overwrite a b.pdf');
});
