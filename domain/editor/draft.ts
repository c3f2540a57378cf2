import type { Point } from '@/domain/geometry/point';
import { findRoomById } from '@/domain/plan/adjacency/roomIndex';
import { isRejected, type EditResult, type IdFactory } from '@/domain/plan/edit';
import { addRoom } from '@/domain/plan/edits/addRoom';
import { getDefaultRoomName, isDefaultChainName } from '@/domain/plan/edits/names';
import { replaceCorners } from '@/domain/plan/edits/replaceCorners';
import { getRecord, updateRecord } from '@/domain/plan/recordLists';
import { createAutoDimensions } from '@/domain/plan/records';
import type { Plan, Room } from '@/domain/plan/schema';
import type { ToolContext, ToolResult } from './tool';
import { EMPTY_DRAFT, type Draft } from './toolState';

/** Returns the number of points that would be lost with the draft. */
export function countUnsavedPoints({ points, roomId }: Draft, plan: Plan): number {
  const chain = findRoomById(plan, roomId);
  return points.length - (chain?.corners.length ?? 0);
}

/** corners starts with the corners of chain. Each added edge gets an auto dimension. */
function extendChain(
  plan: Plan,
  chain: Room,
  { corners, closed }: { corners: Point[]; closed: boolean },
  createId: IdFactory,
): EditResult {
  const name =
    closed && isDefaultChainName(chain.name) ? getDefaultRoomName(plan, true) : chain.name;
  const rooms = updateRecord(plan.rooms, chain.id, { closed, name });
  const result = replaceCorners({ ...plan, rooms }, chain.id, corners);
  if (isRejected(result)) return result;
  const room = getRecord(result.rooms, chain.id);
  const oldEdgeCount = chain.corners.length - 1;
  const addedDimensions = createAutoDimensions(plan.project, room, createId).slice(oldEdgeCount);
  return { ...result, dimensions: [...result.dimensions, ...addedDimensions] };
}

/** Stores the draft as a closed room or an open chain, and selects it. */
export function finishDraft(
  { draft, levelId, createId }: Pick<ToolContext, 'draft' | 'levelId' | 'createId'>,
  { closed }: Pick<Room, 'closed'>,
): ToolResult {
  const id = draft.roomId ?? createId();
  const outline = { corners: draft.points, closed };
  return {
    edit(plan) {
      const chain = findRoomById(plan, id);
      return chain
        ? extendChain(plan, chain, outline, createId)
        : addRoom(plan, { id, levelId, ...outline }, createId);
    },
    state: { activeTool: 'select', selection: { kind: 'room', id }, draft: EMPTY_DRAFT },
  };
}
