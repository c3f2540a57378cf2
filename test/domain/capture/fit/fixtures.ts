import type { CapturedRoom } from '@/domain/capture/capturedRoom';
import { fitRoom, type FitInput } from '@/domain/capture/fit/fitRoom';
import { getRotationBetween, type Point } from '@/domain/geometry/point';
import { getEdgeVectors } from '@/domain/geometry/polygon';
import { convertToDegrees } from '@/domain/geometry/scalar';
import { RECTANGLE_MM } from '@/test/support/samplePlans';

/** Corner 2 is 25 mm too far right. */
export const SKEWED_RECTANGLE_MM = RECTANGLE_MM.with(2, [4025, 3000]);

export function fitCapture(room: CapturedRoom, fields: Partial<FitInput> = {}) {
  return fitRoom({
    ...room,
    isSquaringEnabled: true,
    scaleFactor: null,
    measuredLengths: [],
    ...fields,
  });
}

export function getTurnsDeg(corners: Point[]) {
  return getEdgeVectors(corners, true).map((edge, index, edges) =>
    convertToDegrees(getRotationBetween(edges.at(index - 1)!, edge)),
  );
}
