import { appendCapture } from '@/dev/samples/appendCapture';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { updateOpening } from '@/domain/plan/edits/openings';
import { updateRoom } from '@/domain/plan/edits/updateRoom';
import { applyScaleCorrection } from '@/domain/plan/measure/scaleCorrection';
import { removeMeasuredLength } from '@/domain/plan/measure/setMeasuredLength';
import { matchCloseTo } from '@/test/support/matchers';
import { captureOutline, NEIGHBOR_MM, RECTANGLE_MM } from '@/test/support/samplePlans';
import { typeLengths } from './typeLengths';

const WINDOW = {
  kind: 'window',
  edgeIndex: 0,
  positionMm: 300,
  widthMm: 1400,
  heightMm: 1100,
  sillHeightMm: 800,
};
const SCALED_WINDOW = matchCloseTo({ widthMm: 1470, heightMm: 1155, sillHeightMm: 840 });

function captureWithMarks(cornersMm, opening = WINDOW) {
  return { ...captureOutline(cornersMm), openings: [opening], ceilingHeightMm: 2500 };
}

/** Types lengths for the first room that are 5% longer than captured. */
function enlargeRoom(plan) {
  return typeLengths(plan, [0, 4200], [1, 3150]);
}

const capturedPlan = appendCapture([captureWithMarks(RECTANGLE_MM)]);
const roomId = capturedPlan.rooms[0].id;

describe('typed lengths that enlarge a captured room by 5%', () => {
  it('scale its marked ceiling height', () => {
    expect(enlargeRoom(capturedPlan).rooms[0].ceilingHeightMm).toBeCloseTo(2625);
  });

  it('scale its marked window', () => {
    expect(enlargeRoom(capturedPlan).openings).toEqual([SCALED_WINDOW]);
  });

  it('retain a typed ceiling height', () => {
    const plan = updateRoom(capturedPlan, roomId, { ceilingHeightMm: 2600 });

    expect(enlargeRoom(plan).rooms[0].ceilingHeightMm).toBe(2600);
  });

  it('retain only the typed size of a window', () => {
    const plan = updateOpening(capturedPlan, capturedPlan.openings[0].id, { widthMm: 1500 });

    expect(enlargeRoom(plan).openings).toEqual([matchCloseTo({ widthMm: 1500, heightMm: 1155 })]);
  });

  it('retain the default heights of a window of which only the sides were marked', () => {
    const opening = { ...WINDOW, heightMm: 1200, sillHeightMm: 900 };

    expect(enlargeRoom(appendCapture([captureWithMarks(RECTANGLE_MM, opening)])).openings).toEqual([
      matchCloseTo({ widthMm: 1470, heightMm: 1200, sillHeightMm: 900 }),
    ]);
  });

  it('scale the window of another room on request', () => {
    const plan = appendCapture([captureWithMarks(NEIGHBOR_MM)], capturedPlan);

    expect(unwrapPlan(applyScaleCorrection(enlargeRoom(plan), roomId)).openings[1]).toEqual(
      SCALED_WINDOW,
    );
  });

  it('scale the window of the next captured room', () => {
    const plan = appendCapture([captureWithMarks(NEIGHBOR_MM)], enlargeRoom(capturedPlan));

    expect(plan.openings[1]).toEqual(SCALED_WINDOW);
  });
});

it('restores the marked ceiling height when the typed length is removed', () => {
  const result = removeMeasuredLength(typeLengths(capturedPlan, [0, 4200]), {
    roomId,
    edgeIndex: 0,
  });

  expect(unwrapPlan(result).rooms[0].ceilingHeightMm).toBe(2500);
});
