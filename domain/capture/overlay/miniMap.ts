import { getBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import {
  addPoints,
  getAngleRad,
  rotatePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry/point';
import type { Vector3 } from '@/domain/geometry/vector3';
import type { CaptureState } from '../room/captureState';
import { createWorldCorrection, type SavedRoom } from '../room/savedRoom';
import { locatePoint } from '../tracking/anchoredPoint';
import type { TrackedWorld } from '../tracking/trackedWorld';
import { convertToPlanPoint, getRayPoint } from '../worldSpace';

const MARGIN_PT = 12;
/** Stops the map from magnifying the first wall to its full size. */
const MIN_EXTENT_MM = 4000;
/** An arrowhead that points along the x axis. */
const CAMERA_ARROW_PT: Point[] = [
  { x: 7, y: 0 },
  { x: -5, y: 5 },
  { x: -2, y: 0 },
  { x: -5, y: -5 },
];

/** SVG path data. */
export interface MiniMapPaths {
  savedRooms: string;
  currentRoom: string;
  liveEdge: string;
  camera: string;
}

export interface MiniMapInput {
  savedRooms: readonly SavedRoom[];
  /** Rooms on other levels are not drawn. */
  levelId: string;
  state: CaptureState;
}

function formatPath(points: readonly Point[], isClosed: boolean): string {
  if (points.length === 0) return '';
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  // The first point is repeated so that a single corner is drawn as a dot.
  return `M${coordinates[0]}L${coordinates.join(' ')}${isClosed ? 'Z' : ''}`;
}

/** Draws the capture from above in a square of sizePt, with its first wall horizontal. */
export function buildMiniMap(
  input: MiniMapInput,
  world: TrackedWorld,
  sizePt: number,
): MiniMapPaths {
  const { frame, anchorPositions, aimPoint } = world;
  const correctPoint = createWorldCorrection(input.savedRooms.at(-1), anchorPositions);
  const getPosition = (point: Vector3): Point => convertToPlanPoint(correctPoint(point));
  const savedRooms = input.savedRooms
    .filter(({ levelId }) => levelId === input.levelId)
    .map(({ corners }) => corners);
  const currentRoom = input.state.corners.map((corner) =>
    getPosition(locatePoint(corner, anchorPositions)),
  );
  const camera = getPosition(frame.cameraPosition);
  const viewTarget = getPosition(getRayPoint(frame, 1));

  const [first, second] = savedRooms.at(0) ?? currentRoom;
  const rotationRad = second ? -getAngleRad(subtractPoints(second, first)) : 0;
  const allPoints = [camera, ...currentRoom, ...savedRooms.flat()];
  const bounds = getBounds(allPoints.map((point) => rotatePoint(point, rotationRad)));
  const center = getBoundsCenter(bounds);
  const extentMm = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY, MIN_EXTENT_MM);
  const ptPerMm = (sizePt - 2 * MARGIN_PT) / extentMm;

  function convertToMapPoint(point: Point): Point {
    const { x, y } = rotatePoint(point, rotationRad);
    return { x: sizePt / 2 + (x - center.x) * ptPerMm, y: sizePt / 2 + (y - center.y) * ptPerMm };
  }

  const lastCorner = input.state.isClosed ? undefined : currentRoom.at(-1);
  const liveEdge = lastCorner && aimPoint ? [lastCorner, getPosition(aimPoint)] : [];
  const headingRad = getAngleRad(subtractPoints(viewTarget, camera)) + rotationRad;
  const cameraArrow = CAMERA_ARROW_PT.map((point) =>
    addPoints(convertToMapPoint(camera), rotatePoint(point, headingRad)),
  );
  return {
    savedRooms: savedRooms.map((room) => formatPath(room.map(convertToMapPoint), true)).join(''),
    currentRoom: formatPath(currentRoom.map(convertToMapPoint), input.state.isClosed),
    liveEdge: formatPath(liveEdge.map(convertToMapPoint), false),
    camera: formatPath(cameraArrow, true),
  };
}
