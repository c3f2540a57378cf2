import * as fc from 'fast-check';
import { buildDrawing } from '@/domain/drawing/buildDrawing';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import { setMeasuredLength } from '@/domain/plan/measure/setMeasuredLength';
import { getNoteEntries } from '@/domain/plan/notes/noteEntries';
import { parseProjectFile, serializeProjectFile } from '@/domain/plan/projectFile';
import { computeTakeoff } from '@/domain/takeoff/computeTakeoff';
import { projectSummarySchema, summarizeProject } from '@/services/projects/projectSummary';
import fixture from '@/test/fixtures/projectFormat1.json';

const FIXTURE_TEXT = JSON.stringify(fixture);
const NUMBERS = [0, -1, 1, 2, 3, 4, 0.5, 5e-324, 4000, 999_999, 2 ** 53 - 1, 1e300];
const STRINGS = ['', ' ', 'room-1', 'room-4', 'level-2', 'imperial', 'interior', '__proto__'];
const OTHER_VALUES = [null, true, false, undefined, [], {}];

function listPaths(value, path: string[] = []): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...listPaths(value[key], [...path, key]),
  ]);
}

function replaceValue(path: string[], value: unknown) {
  const document = JSON.parse(FIXTURE_TEXT);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], document);
  parent[path[path.length - 1]] = value;
  return JSON.stringify(document);
}

/** Runs the computations behind the project list, the editor, the notes and the takeoff. */
function computeScreenData(plan) {
  const roomId = plan.rooms.at(0)?.id;
  return {
    summary: projectSummarySchema.parse(summarizeProject(plan)),
    drawings: plan.project.levels.map(
      ({ id }) => buildDrawing(plan, { levelId: id, mmPerPt: 18, style: PAPER_STYLE }).primitives,
    ),
    noteEntries: getNoteEntries(plan),
    takeoff: computeTakeoff(plan),
    refit: roomId && setMeasuredLength(plan, { roomId, edgeIndex: 0, lengthMm: 4100 }),
  };
}

function listNonFiniteKeys(data) {
  const keys: string[] = [];
  JSON.stringify(data, (key, value) => {
    if (typeof value === 'number' && !Number.isFinite(value)) keys.push(key);
    return value;
  });
  return keys;
}

const replacementArbitrary = fc.tuple(
  fc.constantFrom(...listPaths(fixture)),
  fc.constantFrom<unknown>(...NUMBERS, ...STRINGS, ...OTHER_VALUES),
);

/** Asserts checkPlan for modified fixtures that the reader accepts. */
function assertForAcceptedPlans(checkPlan) {
  const property = fc.property(replacementArbitrary, ([path, value]) => {
    const result = parseProjectFile(replaceValue(path, value));
    fc.pre('plan' in result);
    checkPlan(result.plan);
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
}

describe('parseProjectFile on damaged input', () => {
  it('reports every truncated file as damaged', () => {
    const property = fc.property(fc.nat(FIXTURE_TEXT.length - 1), (length) => {
      expect(parseProjectFile(FIXTURE_TEXT.slice(0, length))).toMatchObject({ error: 'damaged' });
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('reports arbitrary JSON as damaged', () => {
    const property = fc.property(fc.json(), (text) => {
      expect(parseProjectFile(text)).toMatchObject({ error: 'damaged' });
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('accepts only plans for which every screen computes finite values', () => {
    assertForAcceptedPlans((plan) =>
      expect(listNonFiniteKeys(computeScreenData(plan))).toEqual([]),
    );
  });

  it('accepts only plans that can be saved and read again', () => {
    assertForAcceptedPlans((plan) =>
      expect(parseProjectFile(serializeProjectFile(plan))).toEqual({ plan }),
    );
  });
});
