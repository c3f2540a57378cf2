import type { CapturedRoom } from '@/domain/capture/capturedRoom';
import { addCapturedRooms } from '@/domain/plan/measure/addCapturedRooms';
import type { Plan, Room } from '@/domain/plan/schema';
import { buildPlan } from './buildPlan';
import { createIdSequence } from './createIdSequence';
import { unwrapPlan } from './unwrapPlan';

/** Appends rooms to the first level of plan, with the captureId `capture-1`. */
export function appendCapture(
  rooms: CapturedRoom[],
  plan = buildPlan([]),
  kind: Room['kind'] = 'interior',
): Plan {
  const fields = { levelId: plan.project.levels[0].id, captureId: 'capture-1', kind, rooms };
  return unwrapPlan(addCapturedRooms(plan, fields, createIdSequence(`after-${plan.rooms.length}`)));
}
