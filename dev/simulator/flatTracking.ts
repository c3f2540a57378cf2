import type { ArFrame, ArPlane } from '@/domain/capture/arFrame';
import { findWallHit } from '@/domain/capture/room/wallHit';
import { convertToWorldPoint, type CameraRay } from '@/domain/capture/worldSpace';
import { getBounds, getBoundsCenter, type Bounds } from '@/domain/geometry/bounds';
import { getMidpoint, type Point } from '@/domain/geometry/point';
import { getEdges, getOutwardNormals } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import type { Vector3 } from '@/domain/geometry/vector3';
import { MM_PER_METRE } from '@/domain/units/units';
import { CEILING_HEIGHT_MM, FLOOR_HEIGHT_M, type FlatRoom } from './flat';
import type { Box } from './furniture';
import { createPlane } from './scriptedFrames';

export const FLOOR_PLANE_ID = 'floor';

export interface SurfaceHit extends Pick<ArFrame, 'planeId' | 'planeAlignment'> {
  distanceM: number;
}

export function createFlatPoint(position: Point, heightMm: number): Vector3 {
  return convertToWorldPoint(position, FLOOR_HEIGHT_M + heightMm / MM_PER_METRE);
}

function getWallPlaneId(room: FlatRoom, edgeIndex: number): string | null {
  return room.plainEdgeIndexes.includes(edgeIndex) ? null : `${room.name} wall ${edgeIndex}`;
}

function createHorizontalPlane(id: string, bounds: Bounds, heightMm: number): ArPlane {
  const areaM2 = ((bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY)) / MM_PER_METRE ** 2;
  return createPlane({ id, areaM2, center: createFlatPoint(getBoundsCenter(bounds), heightMm) });
}

/** Returns the planes that a tracker would detect in room, at their true positions. */
export function listPlanes(room: FlatRoom): ArPlane[] {
  const furniturePlanes = room.furniture.flatMap(({ name, planeBox }) =>
    planeBox ? [createHorizontalPlane(`${room.name} ${name}`, planeBox, planeBox.topMm)] : [],
  );
  const outwardNormals = getOutwardNormals(room.corners);
  const wallPlanes = getEdges(room.corners, true).flatMap((edge, edgeIndex) => {
    const id = getWallPlaneId(room, edgeIndex);
    if (id === null) return [];
    return createPlane({
      id,
      alignment: 'vertical',
      center: createFlatPoint(getMidpoint(edge.start, edge.end), CEILING_HEIGHT_MM / 2),
      normal: { x: -outwardNormals[edgeIndex].x, y: 0, z: -outwardNormals[edgeIndex].y },
      areaM2: (getSegmentLength(edge) * CEILING_HEIGHT_MM) / MM_PER_METRE ** 2,
    });
  });
  const floorPlane = createHorizontalPlane(FLOOR_PLANE_ID, getBounds(room.corners), 0);
  return [...furniturePlanes, floorPlane, ...wallPlanes];
}

/** Slab method. Only the top face of box belongs to the plane topPlaneId. */
function hitTestBox(ray: CameraRay, box: Box, topPlaneId: string | null): SurfaceHit[] {
  const min = createFlatPoint({ x: box.minX, y: box.minY }, box.bottomMm);
  const max = createFlatPoint({ x: box.maxX, y: box.maxY }, box.topMm);
  const [xSlab, ySlab, zSlab] = (['x', 'y', 'z'] as const).map((axis) =>
    [min, max]
      .map((corner) => (corner[axis] - ray.cameraPosition[axis]) / ray.cameraDirection[axis])
      .sort((a, b) => a - b),
  );
  const distanceM = Math.max(xSlab[0], ySlab[0], zSlab[0]);
  if (distanceM < 0 || distanceM > Math.min(xSlab[1], ySlab[1], zSlab[1])) return [];
  return distanceM === ySlab[0]
    ? [{ distanceM, planeId: topPlaneId, planeAlignment: 'horizontal' }]
    : [{ distanceM, planeId: null, planeAlignment: 'vertical' }];
}

/** Returns the nearest surface on ray, which starts inside room. */
export function hitTestRoom(ray: CameraRay, room: FlatRoom): SurfaceHit {
  const hits = room.furniture.flatMap(({ name, boxes, planeBox }) =>
    boxes.flatMap((box) => hitTestBox(ray, box, box === planeBox ? `${room.name} ${name}` : null)),
  );

  const isAimedDown = ray.cameraDirection.y < 0;
  const heightM = FLOOR_HEIGHT_M + (isAimedDown ? 0 : CEILING_HEIGHT_MM / MM_PER_METRE);
  hits.push({
    distanceM: Math.abs((heightM - ray.cameraPosition.y) / ray.cameraDirection.y),
    planeId: isAimedDown ? FLOOR_PLANE_ID : null,
    planeAlignment: 'horizontal',
  });

  const wallHit = findWallHit(ray, room.corners);
  if (wallHit) {
    const planeId = getWallPlaneId(room, wallHit.edgeIndex);
    hits.push({ distanceM: wallHit.distanceM, planeId, planeAlignment: 'vertical' });
  }
  return hits.sort((a, b) => a.distanceM - b.distanceM)[0];
}
