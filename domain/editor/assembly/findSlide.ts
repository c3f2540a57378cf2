import { getProjectedInterval } from '@/domain/geometry/interval';
import { getDotProduct, getMidpoint, subtractPoints, type Point } from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import { getDistanceAlong, getPointAlong, type Segment } from '@/domain/geometry/segment';
import { getRoomOpenings } from '@/domain/plan/adjacency/openingConnections';
import type { Plan } from '@/domain/plan/schema';
import { findMinBy } from '@/domain/utils/findMinBy';
import { findCodirectionalFaces, findOpposingFaces } from '../snapping/snapWall';
import { getSnapToleranceMm } from '../snapping/tolerances';
import { getSignedDistance, type WallFace } from '../snapping/wallFaces';
import type { ToolContext } from '../tool';

/** A wall at a smaller angle to the shared wall does not determine a position along it. */
const MIN_SIDE_WALL_SINE = Math.sin(convertToRadians(30));

/** A room whose `face` lies on `target`, and which can still move along it. */
export interface Attachment {
  face: WallFace;
  target: WallFace;
  faces: WallFace[];
  neighborFaces: WallFace[];
}

interface Slide {
  /** Along target.direction. */
  distanceMm: number;
  guide: Segment;
}

function findShortestSlide(slides: Slide[], maxDistanceMm: number): Slide | undefined {
  return findMinBy(slides, ({ distanceMm }) => Math.abs(distanceMm), maxDistanceMm);
}

function isOpposite(face: WallFace, point: Point): boolean {
  const alongMm = getDistanceAlong(face, point);
  return alongMm > 0 && alongMm < face.lengthMm;
}

function doFacesOverlap(face: WallFace, otherFace: WallFace): boolean {
  const { startMm, endMm } = getProjectedInterval(face, otherFace);
  return endMm > 0 && startMm < face.lengthMm;
}

/** Returns the slides that bring a side wall onto the line of one of getTargets(sideWall). */
function getSideWallSlides(
  { faces, target }: Attachment,
  getTargets: (sideWall: WallFace) => WallFace[],
): Slide[] {
  return faces.flatMap((sideWall) => {
    const sine = getDotProduct(sideWall.normal, target.direction);
    if (Math.abs(sine) < MIN_SIDE_WALL_SINE) return [];
    return getTargets(sideWall).map(({ start, end }) => ({
      distanceMm: getSignedDistance(sideWall, getMidpoint(start, end)) / sine,
      guide: { start, end },
    }));
  });
}

function getDoorCenters(plan: Plan, face: WallFace): Point[] {
  return getRoomOpenings(plan, face.room.id)
    .filter(({ kind, edgeIndex }) => kind === 'door' && edgeIndex === face.edgeIndex)
    .map(({ positionMm, widthMm }) => getPointAlong(face, positionMm + widthMm / 2));
}

/** Two doors that each lead into the other room are the same door, and align from any distance. */
function getDoorSlides({ plan, mmPerPt }: ToolContext, { face, target }: Attachment): Slide[] {
  return getDoorCenters(plan, face).flatMap((door) =>
    getDoorCenters(plan, target).flatMap((targetDoor) => {
      const distanceMm = getDotProduct(subtractPoints(targetDoor, door), target.direction);
      const isSameDoor =
        Math.abs(distanceMm) <= getSnapToleranceMm('door', mmPerPt) ||
        (isOpposite(target, door) && isOpposite(face, targetDoor));
      return isSameDoor ? [{ distanceMm, guide: { start: targetDoor, end: targetDoor } }] : [];
    }),
  );
}

/** Slides an attached room into a corner, else aligns its door, else aligns a side wall. */
export function findSlide(context: ToolContext, attachment: Attachment): Slide | undefined {
  const { neighborFaces } = attachment;
  const toleranceMm = getSnapToleranceMm('room', context.mmPerPt);
  const cornerSlides = getSideWallSlides(attachment, (sideWall) =>
    findOpposingFaces(sideWall, neighborFaces, context.plan.project).filter((otherFace) =>
      doFacesOverlap(sideWall, otherFace),
    ),
  );
  const alignmentSlides = getSideWallSlides(attachment, (sideWall) =>
    findCodirectionalFaces(sideWall, neighborFaces),
  );
  return (
    findShortestSlide(cornerSlides, toleranceMm) ??
    findShortestSlide(getDoorSlides(context, attachment), Infinity) ??
    findShortestSlide(alignmentSlides, toleranceMm)
  );
}
