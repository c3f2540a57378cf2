import { EPSILON_MM, type Point } from '@/domain/geometry/point';
import { getEdge, getEdgeLength } from '@/domain/geometry/polygon';
import {
  getDistanceAlong,
  getDistanceToSegment,
  getPointAlong,
  getSegmentLength,
} from '@/domain/geometry/segment';
import { findMinBy } from '@/domain/utils/findMinBy';
import type { EditResult } from '../edit';
import { applyChanges, getRecord, mapRecords, updateRecord } from '../recordLists';
import { measureOutline } from '../records';
import type { Dimension, MeasuredLength, Opening, Plan, Room } from '../schema';
import { clampOpening } from './openings';
import { validateOutline } from './validateOutline';

/** Returns the edges that replace an edge: two when it is split, none when it is removed. */
type EdgeMapper = (oldEdgeIndex: number) => number[];

interface ReplaceCornersOptions {
  /** The default retains every edge index. */
  mapEdgeIndex?: EdgeMapper;
  /** The default is null, because observations do not describe a room reshaped by hand. */
  capture?: Room['capture'];
  /** The default retains the measured lengths of the edges whose length is unchanged. */
  measuredLengths?: MeasuredLength[];
}

interface OutlineChange {
  room: Room;
  corners: Point[];
  mapEdgeIndex: EdgeMapper;
}

/** Projects the center of opening onto the nearest edge that replaces its own. */
function remapOpening(
  opening: Opening,
  { room, corners, mapEdgeIndex }: OutlineChange,
): Opening | null {
  const oldEdge = getEdge(room.corners, opening.edgeIndex);
  const center = getPointAlong(oldEdge, opening.positionMm + opening.widthMm / 2);
  const getDistanceMm = (edgeIndex: number): number =>
    getDistanceToSegment(getEdge(corners, edgeIndex), center);
  const edgeIndex = findMinBy(mapEdgeIndex(opening.edgeIndex), getDistanceMm);
  if (edgeIndex === undefined) return null;

  const edge = getEdge(corners, edgeIndex);
  const projectedMm = getDistanceAlong(edge, center) - opening.widthMm / 2;
  const hasMoved = Math.abs(projectedMm - opening.positionMm) > EPSILON_MM;
  const positionMm = hasMoved ? projectedMm : opening.positionMm;
  return clampOpening(applyChanges(opening, { edgeIndex, positionMm }), getSegmentLength(edge));
}

/**
 * An edge has at most one dimension. When two edges merge, the second dimension is removed or, if
 * the user has edited it, unlinked from the edge.
 */
function remapDimensions(
  dimensions: Dimension[],
  { room, corners, mapEdgeIndex }: OutlineChange,
): Dimension[] {
  const usedEdgeIndexes = new Set<number>();
  return mapRecords(dimensions, (dimension) => {
    if (dimension.roomId !== room.id || dimension.edgeIndex === null) return dimension;
    const edgeIndex = mapEdgeIndex(dimension.edgeIndex).at(0);
    if (edgeIndex === undefined || usedEdgeIndexes.has(edgeIndex)) {
      return dimension.auto ? null : { ...dimension, edgeIndex: null };
    }
    usedEdgeIndexes.add(edgeIndex);
    const { start, end } = dimension.auto ? getEdge(corners, edgeIndex) : dimension;
    return applyChanges(dimension, { edgeIndex, start, end });
  });
}

function remapMeasuredLengths({ room, corners, mapEdgeIndex }: OutlineChange): MeasuredLength[] {
  return room.measuredLengths.flatMap((measuredLength) => {
    const oldLengthMm = getEdgeLength(room.corners, measuredLength.edgeIndex);
    const hasSameLength = (edgeIndex: number): boolean =>
      Math.abs(getEdgeLength(corners, edgeIndex) - oldLengthMm) < EPSILON_MM;
    return mapEdgeIndex(measuredLength.edgeIndex)
      .filter(hasSameLength)
      .map((edgeIndex) => ({ ...measuredLength, edgeIndex }));
  });
}

/**
 * Every change to the shape of a room passes through here. It validates corners, updates the cached
 * area and perimeter, and remaps openings, dimensions and measured lengths.
 */
export function replaceCorners(
  plan: Plan,
  roomId: string,
  corners: Point[],
  options: ReplaceCornersOptions = {},
): EditResult {
  const room = getRecord(plan.rooms, roomId);
  const rejection = validateOutline(corners, room.closed);
  if (rejection) return { rejection };

  const { mapEdgeIndex = (edgeIndex: number): number[] => [edgeIndex], capture = null } = options;
  const change = { room, corners, mapEdgeIndex };
  return {
    ...plan,
    rooms: updateRecord(plan.rooms, roomId, {
      corners,
      capture,
      measuredLengths: options.measuredLengths ?? remapMeasuredLengths(change),
      ...measureOutline(corners, room.closed),
    }),
    dimensions: remapDimensions(plan.dimensions, change),
    openings: mapRecords(plan.openings, (opening) =>
      opening.roomId === roomId ? remapOpening(opening, change) : opening,
    ),
  };
}
