import { getRectangleCorners } from '@/dev/samples/buildPlan';
import type { CapturedRoom } from '@/domain/capture/capturedRoom';
import { fitRoom, type FitInput } from '@/domain/capture/fit/fitRoom';
import { convertToWorldPoint } from '@/domain/capture/worldSpace';
import {
  getMagnitude,
  getMeanPoint,
  getRotationBetween,
  rotatePoint,
  type Point,
} from '@/domain/geometry/point';
import { getEdgeVectors } from '@/domain/geometry/polygon';
import { convertToDegrees, convertToRadians } from '@/domain/geometry/scalar';

export const RECTANGLE = getRectangleCorners(0, 0, 4000, 3000);
/** Corner 2 is 25 mm too far right. */
export const SKEWED_RECTANGLE = RECTANGLE.with(2, [4025, 3000]);

/** An exact capture from the center of the room, in a world that is rotated by headingDeg. */
export function captureOutline(cornersMm: number[][], headingDeg = 0): CapturedRoom {
  const corners = cornersMm.map(([x, y]) => rotatePoint({ x, y }, convertToRadians(headingDeg)));
  const observations = corners.map((corner) => ({
    cameraPosition: convertToWorldPoint(getMeanPoint(corners), 0),
    hitPoint: convertToWorldPoint(corner, -1.4),
    isOccluded: false,
  }));
  return {
    observations,
    closingObservation: observations[0],
    isClosed: true,
    openings: [],
    ceilingHeightMm: null,
  };
}

export function fitCapture(room: CapturedRoom, fields: Partial<FitInput> = {}) {
  return fitRoom({
    ...room,
    isSquaringEnabled: true,
    scaleFactor: null,
    measuredLengths: [],
    ...fields,
  });
}

export function getLengths(corners: Point[], isClosed = true) {
  return getEdgeVectors(corners, isClosed).map(getMagnitude);
}

export function getTurnsDeg(corners: Point[]) {
  return getEdgeVectors(corners, true).map((edge, index, edges) =>
    convertToDegrees(getRotationBetween(edges.at(index - 1)!, edge)),
  );
}

export function matchNumbers(values: number[], digitCount = 2) {
  return values.map((value) => expect.closeTo(value, digitCount));
}

export function matchCorners(cornersMm: number[][], digitCount = 2) {
  return cornersMm.map(([x, y]) => ({
    x: expect.closeTo(x, digitCount),
    y: expect.closeTo(y, digitCount),
  }));
}
