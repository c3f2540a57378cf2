import type { CapturedRoom } from '../capturedRoom';
import type { Observation } from '../observation';
import type { AnchorPositions } from '../tracking/anchoredPoint';
import { locateObservation, type CaptureState, type PlacedCorner } from './captureState';
import { createWorldCorrection, type SavedRoom } from './savedRoom';
import { getCeilingHeightMm, getMarkedOpenings, type OpeningDefaults } from './wallMarks';

interface RoomContext {
  latestRoom: SavedRoom | undefined;
  anchorPositions: AnchorPositions;
  openingDefaults: OpeningDefaults;
}

/** Returns the room in the same world coordinates as the rooms that were saved before it. */
export function resolveRoom(state: CaptureState, context: RoomContext): CapturedRoom {
  const correctPoint = createWorldCorrection(context.latestRoom, context.anchorPositions);

  function resolveObservation(corner: PlacedCorner): Observation {
    const { cameraPosition, hitPoint, isOccluded } = locateObservation(
      corner,
      context.anchorPositions,
    );
    return {
      cameraPosition: correctPoint(cameraPosition),
      hitPoint: correctPoint(hitPoint),
      isOccluded,
    };
  }

  return {
    observations: state.corners.map(resolveObservation),
    closingObservation: state.closingCorner && resolveObservation(state.closingCorner),
    isClosed: state.isClosed,
    openings: getMarkedOpenings(state.marks, context.openingDefaults),
    ceilingHeightMm: getCeilingHeightMm(state.marks),
  };
}
