import { getBoundsCenter, isPointInBounds, type Bounds } from '@/domain/geometry/bounds';
import { getDistance, type Point } from '@/domain/geometry/point';
import { getRoomCenter } from '@/domain/plan/adjacency/roomGeometry';
import { findRoomAtPoint, findRoomsInBounds } from '@/domain/plan/adjacency/roomIndex';
import { findMinBy } from '@/domain/utils/findMinBy';
import { findSelectedRoom, type SelectionContext } from './selection';

function findSelectedPoint(context: SelectionContext): Point | undefined {
  const { selection } = context;
  const room = findSelectedRoom(context);
  if (!room) return undefined;
  return selection?.kind === 'corner'
    ? room.corners.at(selection.cornerIndex)
    : getRoomCenter(room);
}

/**
 * Returns the plan point that a zoom button keeps in position: the selected corner or room, else
 * the center of the view or, where no room is, the nearest room.
 */
export function getZoomCenter(context: SelectionContext, visibleBounds: Bounds): Point {
  const { plan, levelId } = context;
  const selectedPoint = findSelectedPoint(context);
  if (selectedPoint && isPointInBounds(selectedPoint, visibleBounds)) return selectedPoint;

  const viewCenter = getBoundsCenter(visibleBounds);
  if (findRoomAtPoint(plan, levelId, viewCenter)) return viewCenter;
  const roomCenters = findRoomsInBounds(plan, levelId, visibleBounds)
    .map(getRoomCenter)
    .filter((center) => isPointInBounds(center, visibleBounds));
  return findMinBy(roomCenters, (center) => getDistance(center, viewCenter)) ?? viewCenter;
}
