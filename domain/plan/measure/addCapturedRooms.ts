import type { CapturedOpening, CapturedRoom } from '@/domain/capture/capturedRoom';
import { fitRoom } from '@/domain/capture/fit/fitRoom';
import { convertToPlanPoint } from '@/domain/capture/worldSpace';
import type { Point } from '@/domain/geometry/point';
import { getEdge, getMinCornerCount } from '@/domain/geometry/polygon';
import { getDistanceAlong, getPointAlong } from '@/domain/geometry/segment';
import { findNearbyRooms } from '../adjacency/roomIndex';
import { editEach, isRejected, type EditResult, type IdFactory } from '../edit';
import { addRoom } from '../edits/addRoom';
import { getFreeTranslation } from '../edits/freePosition';
import { addOpening } from '../edits/openings';
import { translateRooms } from '../edits/transformRoom';
import { MAX_CORNER_COUNT } from '../limits';
import type { Plan, Room } from '../schema';
import { listMarkedSizes, rescaleMarkedSizes } from './markedSizes';
import { placeAfterRooms, rotateOntoGrid } from './placeCapturedOutline';
import { getCaptureRooms, getMeanScaleFactor, getScaleFactor } from './roomCapture';
import { separateRooms, separateRoomsAround } from './separateRooms';

interface CaptureFields extends Pick<Room, 'levelId' | 'kind'> {
  /** All observations with the same captureId are in one world frame. */
  captureId: string;
  rooms: CapturedRoom[];
}

/** Converts opening.positionMm from the observed edge to the fitted edge, both in the AR world. */
function getFittedPositionMm(
  opening: CapturedOpening,
  { observations }: CapturedRoom,
  fittedCorners: Point[],
): number {
  const observedCorners = observations.map(({ hitPoint }) => convertToPlanPoint(hitPoint));
  const start = getPointAlong(getEdge(observedCorners, opening.edgeIndex), opening.positionMm);
  return getDistanceAlong(getEdge(fittedCorners, opening.edgeIndex), start);
}

function addCapturedRoom(
  plan: Plan,
  capturedRoom: CapturedRoom,
  { levelId, captureId, kind }: CaptureFields,
  createId: IdFactory,
): EditResult {
  const { observations, closingObservation, isClosed, openings, ceilingHeightMm } = capturedRoom;
  if (observations.length < getMinCornerCount(isClosed)) return { rejection: 'tooFewCorners' };
  if (observations.length > MAX_CORNER_COUNT) return { rejection: 'cornerLimit' };

  const earlierRooms = getCaptureRooms(plan, captureId);
  const previousRoom = earlierRooms.at(-1);
  const isCorrected = previousRoom !== undefined && getScaleFactor(previousRoom) !== null;
  const scaleFactor = isCorrected ? getMeanScaleFactor(plan, captureId) : null;
  const fitFields = { observations, closingObservation, scaleFactor, isSquaringEnabled: true };
  const fit = fitRoom({ ...fitFields, isClosed, measuredLengths: [] });
  if (!fit) return { rejection: 'selfIntersection' };

  const outline = { corners: fit.corners, closed: isClosed };
  const corners = previousRoom
    ? placeAfterRooms(outline, earlierRooms, scaleFactor ?? 1)
    : rotateOntoGrid(outline);

  const roomId = createId();
  const capture = {
    ...fitFields,
    captureId,
    edgeUncertaintyMm: fit.edgeUncertaintyMm,
    markedSizesMm: listMarkedSizes(capturedRoom, plan.project.units),
  };
  const result = addRoom(
    plan,
    {
      id: roomId,
      levelId,
      kind,
      corners,
      closed: isClosed,
      source: 'ar',
      ceilingHeightMm,
      capture,
    },
    createId,
  );
  if (isRejected(result)) return result;
  const planWithOpenings = openings.reduce((currentPlan, opening) => {
    const positionMm = getFittedPositionMm(opening, capturedRoom, fit.corners);
    return addOpening(currentPlan, { ...opening, id: createId(), roomId, positionMm });
  }, result);
  return rescaleMarkedSizes(planWithOpenings, roomId, null);
}

/** Undoes overlaps that drift has caused. Earlier rooms move only if the last cannot fit. */
function separateLastRoom(oldPlan: Plan, plan: Plan, captureId: string): EditResult {
  const earlierRooms = getCaptureRooms(plan, captureId).slice(0, -1);
  const result = separateRooms(plan, earlierRooms, plan.rooms.slice(-1), oldPlan);
  if (isRejected(result)) return result;
  const lastRoom = result.rooms[result.rooms.length - 1];
  return separateRoomsAround(result, lastRoom, earlierRooms, oldPlan);
}

function moveBesideOtherRooms(
  oldPlan: Plan,
  plan: Plan,
  { levelId, captureId }: CaptureFields,
): EditResult {
  const captureRooms = getCaptureRooms(plan, captureId);
  const otherRooms = plan.rooms.filter(({ capture }) => capture?.captureId !== captureId);
  const corners = captureRooms.flatMap((room) => room.corners);
  const translation = getFreeTranslation({ ...plan, rooms: otherRooms }, levelId, corners);
  return translateRooms(plan, captureRooms, translation, oldPlan);
}

/**
 * Fits and appends fields.rooms, in their true positions relative to all rooms of the same capture.
 * The capture moves as a whole when a new room would otherwise touch a room that is not part of it.
 */
export function addCapturedRooms(
  plan: Plan,
  fields: CaptureFields,
  createId: IdFactory,
): EditResult {
  if (fields.rooms.length === 0) return plan;
  const result = editEach(plan, fields.rooms, (currentPlan, room) => {
    const planWithRoom = addCapturedRoom(currentPlan, room, fields, createId);
    return isRejected(planWithRoom)
      ? planWithRoom
      : separateLastRoom(plan, planWithRoom, fields.captureId);
  });
  if (isRejected(result)) return result;

  const isNewCapture = getCaptureRooms(plan, fields.captureId).length === 0;
  const touchesOtherRoom = result.rooms
    .slice(plan.rooms.length)
    .flatMap((room) => findNearbyRooms(result, room))
    .some(({ capture }) => capture?.captureId !== fields.captureId);
  return isNewCapture || touchesOtherRoom ? moveBesideOtherRooms(plan, result, fields) : result;
}
