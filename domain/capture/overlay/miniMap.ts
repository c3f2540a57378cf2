import { getBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import { addPoints, rotatePoint, type Point } from '@/domain/geometry/point';
import { getPlanCorners, type CaptureState } from '../room/captureState';
import type { AnchoredPoint } from '../tracking/anchoredPoint';
import type { TrackedWorld } from '../tracking/trackedWorld';
import { convertToPlanPoint } from '../worldSpace';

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
  savedRooms: readonly (readonly AnchoredPoint[])[];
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
  const savedRooms = input.savedRooms.map((corners) => getPlanCorners(corners, anchorPositions));
  const currentRoom = getPlanCorners(input.state.corners, anchorPositions);
  const camera = convertToPlanPoint(frame.cameraPosition);

  const [first, second] = savedRooms.at(0) ?? currentRoom;
  const rotationRad = second ? -Math.atan2(second.y - first.y, second.x - first.x) : 0;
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
  const liveEdge = lastCorner && aimPoint ? [lastCorner, convertToPlanPoint(aimPoint)] : [];
  const headingRad = Math.atan2(frame.cameraDirection.z, frame.cameraDirection.x) + rotationRad;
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
