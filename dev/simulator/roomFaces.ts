import type { CapturedOpening } from '@/domain/capture/capturedRoom';
import {
  expandBounds,
  getBounds,
  getBoundsCenter,
  getBoundsCorners,
  type Bounds,
} from '@/domain/geometry/bounds';
import { getCrossProduct, getDirection, getDistance, type Point } from '@/domain/geometry/point';
import { getEdges } from '@/domain/geometry/polygon';
import { getPointAlong, getSegmentLength, type Segment } from '@/domain/geometry/segment';
import type { Vector3 } from '@/domain/geometry/vector3';
import { CEILING_HEIGHT_MM, type FlatRoom } from './flat';
import { createFlatPoint } from './flatTracking';
import type { Box, Furniture } from './furniture';

const PLANK_WIDTH_MM = 180;
const PLANK_BRIGHTNESSES = [1, 0.95, 1.04, 0.98, 1.06, 0.96, 1.02];
const TRIM_WIDTH_MM = 70;
const TRIM_COLOR = '#F7F4EE';
const DOOR_COLOR = '#B08A62';
const SKY_COLOR = '#BFDFF7';
const GARDEN_COLOR = '#A5C79A';
const SHADOW_COLOR = '#00000026';

/** A flat-shaded polygon in world coordinates. */
export interface Face {
  vertices: Vector3[];
  color: string;
}

function shadeColor(hexColor: string, brightness: number): string {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  return `rgb(${channels.map((value) => Math.min(255, Math.round(value * brightness))).join()})`;
}

/** Gives walls that meet at a corner different shades. */
function getWallBrightness({ start, end }: Segment): number {
  const direction = getDirection(start, end);
  return 0.86 + 0.12 * direction.y ** 2;
}

function createHorizontalFace(footprint: Bounds, heightMm: number, color: string): Face {
  const corners = getBoundsCorners(footprint);
  return { color, vertices: corners.map((corner) => createFlatPoint(corner, heightMm)) };
}

/** In elevation, x is the distance along edge and y is the height above the floor. */
function createVerticalFace(edge: Segment, elevation: Bounds, color: string): Face {
  const corners = getBoundsCorners(elevation);
  return { color, vertices: corners.map(({ x, y }) => createFlatPoint(getPointAlong(edge, x), y)) };
}

/** True when viewer is on the inner side of an edge of a clockwise outline. */
function isSeenFromInside({ start, end }: Segment, viewer: Point): boolean {
  return getCrossProduct(getDirection(start, end), getDirection(start, viewer)) > 0;
}

function createOpeningFaces(edge: Segment, opening: CapturedOpening): Face[] {
  const { positionMm: minX, sillHeightMm: minY } = opening;
  const bounds = { minX, minY, maxX: minX + opening.widthMm, maxY: minY + opening.heightMm };
  const center = getBoundsCenter(bounds);
  const panel = expandBounds(bounds, -140);
  const layers: [Bounds, string][] =
    opening.kind === 'door'
      ? [
          [bounds, DOOR_COLOR],
          [{ ...panel, maxY: 880 }, shadeColor(DOOR_COLOR, 0.92)],
          [{ ...panel, minY: 1120 }, shadeColor(DOOR_COLOR, 0.92)],
          [{ minX: minX + 50, maxX: minX + 180, minY: 985, maxY: 1015 }, '#3F3F46'],
        ]
      : [
          [bounds, SKY_COLOR],
          [{ ...bounds, maxY: minY + 350 }, GARDEN_COLOR],
          [{ ...bounds, minX: center.x - 20, maxX: center.x + 20 }, TRIM_COLOR],
          [{ ...bounds, minY: center.y - 15, maxY: center.y + 15 }, TRIM_COLOR],
        ];
  const trim = { ...expandBounds(bounds, TRIM_WIDTH_MM), minY: Math.max(0, minY - TRIM_WIDTH_MM) };
  return [
    createVerticalFace(edge, trim, TRIM_COLOR),
    ...layers.map(([elevation, color]) => createVerticalFace(edge, elevation, color)),
  ];
}

function createWallFaces(room: FlatRoom, edge: Segment, edgeIndex: number): Face[] {
  if (!isSeenFromInside(edge, room.standingPosition)) return [];
  const brightness = getWallBrightness(edge);
  // Adjacent walls overlap by 2 mm, which hides the antialiasing seam between them.
  const wall = { minX: -2, minY: 0, maxX: getSegmentLength(edge) + 2, maxY: CEILING_HEIGHT_MM };
  return [
    createVerticalFace(edge, wall, shadeColor(room.wallColor, brightness)),
    createVerticalFace(edge, { ...wall, maxY: 90 }, shadeColor(TRIM_COLOR, brightness)),
    ...room.openings
      .filter((opening) => opening.edgeIndex === edgeIndex)
      .flatMap((opening) => createOpeningFaces(edge, opening)),
  ];
}

function createBoxFaces(box: Box, viewer: Point): Face[] {
  const sides = getEdges(getBoundsCorners(box), true)
    .filter((edge) => !isSeenFromInside(edge, viewer))
    .map((edge) => {
      const side = { minX: 0, minY: box.bottomMm, maxX: getSegmentLength(edge), maxY: box.topMm };
      return createVerticalFace(edge, side, shadeColor(box.color, getWallBrightness(edge) - 0.1));
    });
  return [...sides, createHorizontalFace(box, box.topMm, box.color)];
}

/** Returns the ceiling, the floor and the shadows on it, in paint order. */
export function createBackgroundFaces(room: FlatRoom): Face[] {
  const bounds = getBounds(room.corners);
  const plankCount = Math.ceil((bounds.maxY - bounds.minY) / PLANK_WIDTH_MM);
  const planks = Array.from({ length: plankCount }, (_, plankIndex) => {
    const brightness = PLANK_BRIGHTNESSES[plankIndex % PLANK_BRIGHTNESSES.length];
    const plank = { ...bounds, minY: bounds.minY + plankIndex * PLANK_WIDTH_MM };
    return createHorizontalFace(plank, 0, shadeColor(room.floorColor, brightness));
  });
  const shadows = room.furniture.map(({ boxes }) => {
    const footprint = getBounds(boxes.flatMap(getBoundsCorners));
    return createHorizontalFace(expandBounds(footprint, 30), 0, SHADOW_COLOR);
  });
  return [createHorizontalFace(bounds, CEILING_HEIGHT_MM, TRIM_COLOR), ...planks, ...shadows];
}

/** Returns the walls and the furniture, in paint order for a camera at room.standingPosition. */
export function createForegroundFaces(room: FlatRoom): Face[] {
  const viewer = room.standingPosition;
  const getItemDistance = (item: Furniture): number =>
    getDistance(viewer, getBoundsCenter(item.boxes[0]));
  const walls = getEdges(room.corners, true).flatMap((edge, edgeIndex) =>
    createWallFaces(room, edge, edgeIndex),
  );
  const furniture = [...room.furniture]
    .sort((a, b) => getItemDistance(b) - getItemDistance(a))
    .flatMap((item) => item.boxes.flatMap((box) => createBoxFaces(box, viewer)));
  return [...walls, ...furniture];
}
