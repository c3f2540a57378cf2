import { areaPathsD, FillRule, intersectD } from 'clipper2-ts';
import * as fc from 'fast-check';
import { generateStorey } from '@/dev/samples/generateStorey';
import { LIGHT_SCREEN_STYLE, PAPER_STYLE } from '@/domain/drawing/styles';
import { doBoundsOverlap } from '@/domain/geometry/bounds';
import { getBoxCorners } from '@/domain/geometry/orientedBox';
import { transformRoom } from '@/domain/plan/edits/transformRoom';
import { updateRoom } from '@/domain/plan/edits/updateRoom';
import { drawPlan } from './drawingQueries';

const ROOM_COUNT = 9;
const PARAMETERS = { seed: 1, numRuns: 30 };

const distanceMm = fc.integer({ min: -4000, max: 4000 });
/** Each edit moves and rotates a room, often onto others, and may change its kind. */
const edits = fc.array(
  fc.record({
    roomId: fc.integer({ min: 1, max: ROOM_COUNT }).map((number) => `room-${number}`),
    translation: fc.record({ x: distanceMm, y: distanceMm }),
    rotationRad: fc.constantFrom(0, 0, 0.02, 0.5, Math.PI / 2, 2.4),
    kind: fc.constantFrom('interior', 'interior', 'outdoor', 'buildingOutline'),
  }),
  { minLength: 1, maxLength: 6 },
);
const drawingOptions = fc.record({
  style: fc.constantFrom(PAPER_STYLE, LIGHT_SCREEN_STYLE),
  mmPerPt: fc.integer({ min: 2, max: 80 }),
});

function applyEdit(plan, { kind, ...transform }) {
  return updateRoom(transformRoom(plan, transform), transform.roomId, { kind });
}

const plans = edits.map((list) => list.reduce(applyEdit, generateStorey(ROOM_COUNT)));

function getLabels(drawing) {
  return drawing.regions.filter(({ kind }) => kind === 'roomLabel' || kind === 'dimensionLabel');
}

function doLabelsIntersect({ box }, other) {
  if (!doBoundsOverlap(box, other.box)) return false;
  return (
    areaPathsD(intersectD([getBoxCorners(box)], [getBoxCorners(other.box)], FillRule.NonZero)) > 0
  );
}

describe('buildDrawing on random plans', () => {
  it('overlaps no two labels', () => {
    fc.assert(
      fc.property(plans, drawingOptions, (plan, options) => {
        const labels = getLabels(drawPlan(plan, options));

        const overlapping = labels.filter((label) =>
          labels.some((other) => other !== label && doLabelsIntersect(label, other)),
        );

        expect(overlapping.map(({ id }) => id)).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('draws no text upside down', () => {
    fc.assert(
      fc.property(plans, drawingOptions, (plan, options) => {
        const texts = drawPlan(plan, options).primitives.filter(({ kind }) => kind === 'text');

        expect(texts.filter(({ angleRad }) => !(Math.abs(angleRad) <= Math.PI / 2))).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('places the labels in view where it places them without visibleBounds', () => {
    const visibleBounds = { minX: -2000, minY: -2000, maxX: 3000, maxY: 5000 };
    const getVisibleLabels = (drawing) =>
      getLabels(drawing).filter(({ box }) => doBoundsOverlap(box, visibleBounds));

    fc.assert(
      fc.property(plans, drawingOptions, (plan, options) => {
        expect(getVisibleLabels(drawPlan(plan, { ...options, visibleBounds }))).toEqual(
          getVisibleLabels(drawPlan(plan, options)),
        );
      }),
      PARAMETERS,
    );
  });

  it('draws the same from its caches after edits as from a fresh copy', () => {
    fc.assert(
      fc.property(edits, drawingOptions, (list, options) => {
        let plan = generateStorey(ROOM_COUNT);
        for (const edit of list) {
          drawPlan(plan, options);
          plan = applyEdit(plan, edit);
        }

        const freshCopy = JSON.parse(JSON.stringify(plan));

        expect(JSON.stringify(drawPlan(plan, options))).toBe(
          JSON.stringify(drawPlan(freshCopy, options)),
        );
      }),
      PARAMETERS,
    );
  });
});
