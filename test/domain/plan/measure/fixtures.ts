import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { createIdSequence } from '@/dev/samples/createIdSequence';
import type { CapturedRoom } from '@/domain/capture/capturedRoom';
import { addCapturedRooms } from '@/domain/plan/measure/addCapturedRooms';
import { setMeasuredLength } from '@/domain/plan/measure/setMeasuredLength';
import type { Plan, Room } from '@/domain/plan/schema';
import { unwrapPlan } from '../edits/fixtures';

/** One 100 mm wall to the right of RECTANGLE. */
export const RIGHT_NEIGHBOR = getRectangleCorners(4100, 0, 2000, 3000);

export function tryAddCapture(
  rooms: CapturedRoom[],
  plan = buildPlan([]),
  kind: Room['kind'] = 'interior',
) {
  const createId = createIdSequence(`after-${plan.rooms.length}`);
  return addCapturedRooms(
    plan,
    { levelId: 'level-1', captureId: 'capture-1', kind, rooms },
    createId,
  );
}

export function addCapture(...parameters: Parameters<typeof tryAddCapture>) {
  return unwrapPlan(tryAddCapture(...parameters));
}

/** Types each [edgeIndex, lengthMm] for the first room, in order. */
export function typeLengths(plan: Plan, ...lengths: [number, number][]) {
  return lengths.reduce(
    (current, [edgeIndex, lengthMm]) =>
      unwrapPlan(setMeasuredLength(current, { roomId: plan.rooms[0].id, edgeIndex, lengthMm })),
    plan,
  );
}
