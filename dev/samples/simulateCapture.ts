import { createNoisyTracker, type NoisyTracker } from '@/dev/simulator/trackingNoise';
import type { CapturedRoom } from '@/domain/capture/capturedRoom';
import type { Observation } from '@/domain/capture/observation';
import { convertToWorldPoint } from '@/domain/capture/worldSpace';
import {
  addPoints,
  getDirection,
  normalizeVector,
  offsetPoint,
  rotatePoint,
  type Point,
} from '@/domain/geometry/point';
import { getOutwardNormals, isPointInPolygon } from '@/domain/geometry/polygon';
import { convertToRadians } from '@/domain/geometry/scalar';
import { addVectors, scaleVector, subtractVectors, type Vector3 } from '@/domain/geometry/vector3';
import { createRandomSource, sampleGaussian, type RandomSource } from './random';

const CAMERA_HEIGHT_M = 1.35;
const CAMERA_HEIGHT_DEVIATION_M = 0.08;
const ARM_REACH_MM = 350;
const MIN_STANDOFF_MM = 1000;
const STANDOFF_RANGE_MM = 1200;
const BEARING_RANGE_RAD = convertToRadians(50);

export interface TrueRoom {
  /** In millimetres, on a floor at world height 0. */
  corners: Point[];
  occludedCornerIndexes: number[];
  /** When set, the user aims at every corner from here instead of walking to it. */
  standingPosition?: Point;
}

/** Returns one position for each corner. A walking user stops near the corner's bisector. */
function sampleCameraPositions(room: TrueRoom, getRandom: RandomSource): Vector3[] {
  const { corners, standingPosition } = room;
  const normals = getOutwardNormals(corners);
  return corners.map((corner, index) => {
    const heightM = CAMERA_HEIGHT_M + sampleGaussian(getRandom, CAMERA_HEIGHT_DEVIATION_M);
    if (standingPosition) {
      const direction = getDirection(standingPosition, corner);
      return convertToWorldPoint(offsetPoint(standingPosition, direction, ARM_REACH_MM), heightM);
    }
    const previousNormal = normals[(index + corners.length - 1) % corners.length];
    const bisector = normalizeVector(addPoints(previousNormal, normals[index]));
    const outward = rotatePoint(bisector, (getRandom() - 0.5) * BEARING_RANGE_RAD);
    let standoffMm = MIN_STANDOFF_MM + getRandom() * STANDOFF_RANGE_MM;
    // At an acute corner the bearing can lead out of the room at every distance.
    while (
      standoffMm > 1 &&
      !isPointInPolygon(offsetPoint(corner, outward, -standoffMm), corners)
    ) {
      standoffMm /= 2;
    }
    return convertToWorldPoint(offsetPoint(corner, outward, -standoffMm), heightM);
  });
}

function observeCorner(
  tracker: NoisyTracker,
  trueCamera: Vector3,
  room: TrueRoom,
  cornerIndex: number,
): Observation {
  tracker.moveCamera(trueCamera);
  const isOccluded = room.occludedCornerIndexes.includes(cornerIndex);
  const corner = convertToWorldPoint(room.corners[cornerIndex], 0);
  const target = isOccluded ? tracker.guessOccludedCorner(corner) : corner;
  const cameraPosition = tracker.trackPoint(trueCamera);
  const direction = tracker.jitterAim(tracker.trackDirection(subtractVectors(target, trueCamera)));
  const rangeM = (tracker.estimateFloorHeight(0) - cameraPosition.y) / direction.y;
  const hitPoint = addVectors(cameraPosition, scaleVector(direction, rangeM));
  return { cameraPosition, hitPoint, isOccluded };
}

/** Simulates one AR session in which a user marks each corner in turn and closes each room. */
export function simulateCapture(
  rooms: TrueRoom[],
  { seed, noiseLevel }: { seed: number; noiseLevel: number },
): CapturedRoom[] {
  // The complement gives the walk a random sequence that differs from the tracker's.
  const getRandom = createRandomSource(~seed);
  const cameraPositions = rooms.map((room) => sampleCameraPositions(room, getRandom));
  const tracker = createNoisyTracker({ seed, noiseLevel, startPosition: cameraPositions[0][0] });
  return rooms.map((room, roomIndex) => ({
    observations: cameraPositions[roomIndex].map((camera, cornerIndex) =>
      observeCorner(tracker, camera, room, cornerIndex),
    ),
    closingObservation: observeCorner(tracker, cameraPositions[roomIndex][0], room, 0),
    isClosed: true,
    openings: [],
    ceilingHeightMm: null,
  }));
}
