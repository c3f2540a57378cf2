import { z } from 'zod';
import { isPlanValid, parseProjectFile, serializeProjectFile } from '@/domain/plan/projectFile';
import { planSchema } from '@/domain/plan/schema';
import fixture from '@/test/fixtures/projectFormat1.json';
import { FIXTURE_PLAN } from '@/test/support/storage';

function modifyFixture(modifyDocument) {
  const document = JSON.parse(JSON.stringify(fixture));
  modifyDocument(document);
  return document;
}

function parseModifiedFixture(modifyDocument) {
  return parseProjectFile(JSON.stringify(modifyFixture(modifyDocument)));
}

function listSchemaFields(schema, path = '') {
  if (schema.anyOf) return schema.anyOf.flatMap((option) => listSchemaFields(option, path));
  if (schema.items) return listSchemaFields(schema.items, path);
  if (!schema.properties) return schema.type === 'null' ? [] : [path];
  return Object.entries(schema.properties).flatMap(([key, child]) =>
    listSchemaFields(child, `${path}.${key}`),
  );
}

function listNonNullFields(value, path = '') {
  if (value === null) return [];
  if (Array.isArray(value)) return value.flatMap((item) => listNonNullFields(item, path));
  if (typeof value !== 'object') return [path];
  return Object.entries(value).flatMap(([key, child]) =>
    listNonNullFields(child, `${path}.${key}`),
  );
}

const INVALID_DOCUMENTS: [string, (document) => unknown][] = [
  ['a duplicate room id', ({ rooms }) => (rooms[3].id = rooms[1].id)],
  ['a duplicate note id', ({ notes }) => (notes[1].id = notes[0].id)],
  ['a room on an unknown level', ({ rooms }) => (rooms[1].levelId = 'unknown')],
  ['a note on an unknown level', ({ notes }) => (notes[0].levelId = 'unknown')],
  ['an opening of an unknown room', ({ openings }) => (openings[0].roomId = 'unknown')],
  ['an opening on edge 4 of 4', ({ openings }) => (openings[0].edgeIndex = 4)],
  [
    'an opening on the closing edge of an open chain',
    ({ openings }) => Object.assign(openings[0], { roomId: 'room-4', edgeIndex: 1 }),
  ],
  ['a dimension of an unknown room', ({ dimensions }) => (dimensions[2].roomId = 'unknown')],
  [
    'a dimension on another level than its room',
    ({ dimensions }) => (dimensions[0].levelId = 'level-2'),
  ],
  ['an auto dimension without an edge', ({ dimensions }) => (dimensions[0].edgeIndex = null)],
  ['a measured length on edge 4 of 4', ({ rooms }) => (rooms[0].measuredLengths[0].edgeIndex = 4)],
  ['fewer observations than corners', ({ rooms }) => rooms[0].capture.observations.pop()],
  ['fewer uncertainties than edges', ({ rooms }) => rooms[0].capture.edgeUncertaintyMm.pop()],
  ['a closed room with 2 corners', ({ rooms }) => rooms[1].corners.pop()],
  ['crossing edges', ({ rooms }) => (rooms[0].corners[0] = { x: 5000, y: 1000 })],
  ['a photo file name with a path', ({ notes }) => (notes[0].photoFileNames = ['../1.jpg'])],
  ['an empty project name', ({ project }) => (project.name = '')],
];

describe('the format 1 fixture', () => {
  it('has a non-null value for every field of the schema', () => {
    const schemaFields = new Set([
      '.formatVersion',
      ...listSchemaFields(z.toJSONSchema(planSchema)),
    ]);

    expect(new Set(listNonNullFields(fixture))).toEqual(schemaFields);
  });

  it('is read without any change', () => {
    const { formatVersion, ...plan } = fixture;

    expect(parseProjectFile(JSON.stringify({ formatVersion, ...plan }))).toEqual({ plan });
  });

  it('is written without any change', () => {
    expect(JSON.parse(serializeProjectFile(FIXTURE_PLAN))).toEqual(fixture);
  });
});

describe('parseProjectFile', () => {
  it.each(['', 'null', '[]', '{"formatVersion":1', '{"formatVersion":"1"}', '\0\0\0'])(
    'reports %j as damaged',
    (text) => {
      expect(parseProjectFile(text)).toEqual({ error: 'damaged', projectName: null });
    },
  );

  it('reports a newer version, with its name, whatever its other fields are', () => {
    const text = '{"formatVersion":2,"project":{"name":"Loft"},"rooms":7}';

    expect(parseProjectFile(text)).toEqual({ error: 'newerVersion', projectName: 'Loft' });
  });

  it.each(INVALID_DOCUMENTS)('reports %s as damaged', (_, modifyDocument) => {
    expect(parseModifiedFixture(modifyDocument)).toMatchObject({ error: 'damaged' });
  });

  it.each([
    ['roomLimit', (document) => (document.rooms = Array(2001).fill(document.rooms[3]))],
    ['noteLimit', (document) => (document.notes = Array(5001).fill(document.notes[1]))],
    ['cornerLimit', ({ rooms }) => (rooms[1].corners = Array(501).fill({ x: 0, y: 0 }))],
    ['coordinateLimit', ({ rooms }) => (rooms[1].corners[1].x = 1_000_001)],
    ['coordinateLimit', ({ notes }) => (notes[0].position.y = -1_000_001)],
  ])('names the exceeded %s', (error, modifyDocument) => {
    expect(parseModifiedFixture(modifyDocument)).toMatchObject({ error });
  });

  it.each([
    ['plan.rooms.0.areaMm2', 12_000_000, ({ rooms }) => (rooms[0].areaMm2 = 1)],
    ['plan.rooms.0.perimeterMm', 14_000, ({ rooms }) => (rooms[0].perimeterMm = 1)],
    ['plan.openings.0.positionMm', 3100, ({ openings }) => (openings[0].positionMm = 9000)],
    ['plan.project.nextNoteNumber', 4, ({ project }) => (project.nextNoteNumber = 1)],
    ['plan.project.scaleDenominator', 20, ({ project }) => (project.scaleDenominator = 0.001)],
    ['plan.project.roundingIncrementMm', 50, ({ project }) => (project.roundingIncrementMm = 1e9)],
  ])('corrects %s to %d', (path, expectedValue, modifyDocument) => {
    expect(parseModifiedFixture(modifyDocument)).toHaveProperty(path, expectedValue);
  });
});

describe('isPlanValid', () => {
  it('accepts the fixture', () => {
    expect(isPlanValid(FIXTURE_PLAN)).toBe(true);
  });

  it('counts the notes that it has validated before towards the limit', () => {
    const notes = Array.from({ length: 5001 }, (_, index) => ({
      ...FIXTURE_PLAN.notes[0],
      id: `note-${index}`,
    }));
    isPlanValid({ ...FIXTURE_PLAN, notes: notes.slice(0, 5000) });

    expect(isPlanValid({ ...FIXTURE_PLAN, notes })).toBe(false);
  });

  it.each(INVALID_DOCUMENTS)('refuses %s', (_, modifyDocument) => {
    expect(isPlanValid(modifyFixture(modifyDocument))).toBe(false);
  });
});
