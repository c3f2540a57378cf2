import { joinDetails } from '@/domain/text/joinDetails';
import { getDotProduct, type Point } from '@/domain/geometry/point';
import { convertToDegrees } from '@/domain/geometry/scalar';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';

/** In steps of 45°, clockwise on the plan from the x axis. */
const SIDE_LABELS = [
  'Right',
  'Bottom right',
  'Bottom',
  'Bottom left',
  'Left',
  'Top left',
  'Top',
  'Top right',
];

/** Names the side of its room that a wall is on, as seen on the plan. */
export function formatWallSide(outwardNormal: Point): string {
  const stepCount = Math.round(Math.atan2(outwardNormal.y, outwardNormal.x) / (Math.PI / 4));
  return SIDE_LABELS[(stepCount + SIDE_LABELS.length) % SIDE_LABELS.length];
}

/** Names the two walls that meet at a corner, and their interior angle. */
export function describeCorner(room: Room, cornerIndex: number): string {
  const { edges } = getRoomGeometry(room);
  if (!room.closed && (cornerIndex === 0 || cornerIndex === edges.length)) return 'Open end';
  const previousIndex = (cornerIndex + edges.length - 1) % edges.length;
  const { normal, direction } = edges[previousIndex];
  const nextDirection = edges[cornerIndex].direction;
  const outwardTurnRad = Math.atan2(
    getDotProduct(nextDirection, normal),
    getDotProduct(nextDirection, direction),
  );
  const angleDeg = Math.round(180 + convertToDegrees(outwardTurnRad));
  return joinDetails([`Walls ${previousIndex + 1}, ${cornerIndex + 1}`, `${angleDeg}°`]);
}
