import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import {
  convertToViewPoint,
  FRUSTUM_PLANES,
  interpolateClipPoints,
  projectPoint,
  transformToClipSpace,
  type ClipPoint,
  type ViewSize,
} from '@/domain/capture/overlay/projection';
import { getBounds } from '@/domain/geometry/bounds';
import type { Vector3 } from '@/domain/geometry/vector3';
import { createCameraRay } from './aimAssist';
import { createViewProjectionMatrix, type Orientation } from './camera';
import type { FlatRoom } from './flat';
import { createFlatPoint } from './flatTracking';
import { createBackgroundFaces, createForegroundFaces, type Face } from './roomFaces';

const DOT_SPACING_MM = 150;

interface CameraImageProps {
  room: FlatRoom;
  orientation: Orientation;
  viewSize: ViewSize;
}

/** Sutherland-Hodgman clipping against the view frustum. */
function clipPolygon(polygon: ClipPoint[]): ClipPoint[] {
  return FRUSTUM_PLANES.reduce(
    (vertices, getPlaneDistance) =>
      vertices.flatMap((start, index) => {
        const end = vertices[(index + 1) % vertices.length];
        const startDistance = getPlaneDistance(start);
        const endDistance = getPlaneDistance(end);
        const kept = startDistance >= 0 ? [start] : [];
        if (startDistance >= 0 === endDistance >= 0) return kept;
        const fraction = startDistance / (startDistance - endDistance);
        return [...kept, interpolateClipPoints(start, end, fraction)];
      }),
    polygon,
  );
}

/** Returns the grid of dots that marks the detected floor plane. */
function createFloorDots(room: FlatRoom): Vector3[] {
  const { minX, minY, maxX, maxY } = getBounds(room.corners);
  const dots: Vector3[] = [];
  for (let x = minX + DOT_SPACING_MM; x < maxX; x += DOT_SPACING_MM) {
    for (let y = minY + DOT_SPACING_MM; y < maxY; y += DOT_SPACING_MM) {
      dots.push(createFlatPoint({ x, y }, 0));
    }
  }
  return dots;
}

/** The simulated camera image. */
export function CameraImage({ room, orientation, viewSize }: CameraImageProps): ReactElement {
  const ray = createCameraRay(room, orientation);
  const matrix = createViewProjectionMatrix(ray, viewSize.width / viewSize.height);

  function renderFace({ vertices, color }: Face, faceIndex: number): ReactElement | null {
    const points = clipPolygon(vertices.map((vertex) => transformToClipSpace(vertex, matrix)))
      .map((vertex) => convertToViewPoint(vertex, viewSize))
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    if (points.length === 0) return null;
    return <Path key={faceIndex} d={`M${points.join('L')}Z`} fill={color} />;
  }

  const dotsPath = createFloorDots(room)
    .flatMap((dot) => projectPoint(dot, matrix, viewSize) ?? [])
    .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`)
    .join('');

  return (
    <Svg {...viewSize}>
      <Rect {...viewSize} fill={room.floorColor} />
      {createBackgroundFaces(room).map(renderFace)}
      <Path d={dotsPath} stroke="#FFFFFF80" strokeWidth={2.5} strokeLinecap="round" />
      {createForegroundFaces(room).map(renderFace)}
    </Svg>
  );
}
