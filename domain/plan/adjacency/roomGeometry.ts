import { getBounds, getBoundsCenter, type Bounds } from '@/domain/geometry/bounds';
import { convertToClipperPath } from '@/domain/geometry/clipperPaths';
import { createBox, createSegmentBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/point';
import { getEdges, getOutwardNormals, isPointInPolygon } from '@/domain/geometry/polygon';
import type { Segment } from '@/domain/geometry/segment';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import type { Room } from '../schema';

export interface RoomEdge extends Segment {
  lengthMm: number;
  /** The unit vector from start to end. */
  direction: Point;
  /** The unit normal that points out of the room. */
  normal: Point;
  /** The edge as a box of zero height. */
  bounds: OrientedBox;
}

interface RoomGeometry {
  bounds: Bounds;
  edges: RoomEdge[];
  /** The bounds of each edge, for overlapsAnyBox. */
  edgeBoxes: OrientedBox[];
}

export const getRoomGeometry = memoizeByIdentity(({ corners, closed }: Room): RoomGeometry => {
  const normals = getOutwardNormals(corners);
  const edges = getEdges(corners, closed).map((edge, edgeIndex): RoomEdge => {
    const bounds = createSegmentBox(edge);
    return {
      start: edge.start,
      end: edge.end,
      lengthMm: 2 * bounds.halfWidth,
      direction: bounds.direction,
      normal: normals[edgeIndex],
      bounds,
    };
  });
  return { bounds: getBounds(corners), edges, edgeBoxes: edges.map((edge) => edge.bounds) };
});

export const getRoomClipperPath = memoizeByIdentity((room: Room) =>
  convertToClipperPath(room.corners),
);

/** Returns the center of the room's bounds, which may be outside a concave room. */
export function getRoomCenter(room: Room): Point {
  return getBoundsCenter(getRoomGeometry(room).bounds);
}

export function hasWalls(room: Room): boolean {
  return room.closed && room.kind === 'interior';
}

/** True for interior rooms and outdoor areas; false for building outlines and open chains. */
export function hasFloor(room: Room): boolean {
  return room.closed && room.kind !== 'buildingOutline';
}

/** False for an open chain, which encloses nothing. */
export function isPointInRoom(point: Point, { corners, closed }: Room): boolean {
  return closed && isPointInPolygon(point, corners);
}

/** Returns the point at alongMm from the start of edge and outwardMm outside the room. */
export function getEdgePoint(edge: RoomEdge, alongMm: number, outwardMm: number): Point {
  const { start, direction, normal } = edge;
  return {
    x: start.x + direction.x * alongMm + normal.x * outwardMm,
    y: start.y + direction.y * alongMm + normal.y * outwardMm,
  };
}

/** Returns the box along the whole of edge between two offsets. */
export function createBandBox(edge: RoomEdge, offsetMm: number, endOffsetMm: number): OrientedBox {
  const center = getEdgePoint(edge, edge.lengthMm / 2, (offsetMm + endOffsetMm) / 2);
  return createBox(center, edge.direction, edge.lengthMm, Math.abs(endOffsetMm - offsetMm));
}
