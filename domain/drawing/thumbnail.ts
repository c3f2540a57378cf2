import { trimCollinear } from 'clipper2-ts';
import { z } from 'zod';
import { getBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { roundToIncrement } from '@/domain/geometry/scalar';
import { compareRoomsBySize } from '@/domain/plan/adjacency/overlaps';
import { hasFloor } from '@/domain/plan/adjacency/roomGeometry';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { colorSchema, type Plan, type Room } from '@/domain/plan/schema';
import { formatPathData } from './pathData';

/** Thumbnail coordinates are integers from 0 to this value. */
export const THUMBNAIL_EXTENT = 96;
/** A coarser grid drops small rooms, and their neighbors grow to fill the space. */
const GRID_STEPS = [1, 2, 4, 8, 16];
const MAX_JSON_LENGTH = 4000;
const SHAPE_JSON_LENGTH = JSON.stringify({ fillColor: '#000000', pathData: '' }).length + 1;

export const thumbnailSchema = z.array(
  z.object({
    fillColor: colorSchema.nullable(),
    pathData: z
      .string()
      .max(MAX_JSON_LENGTH)
      .regex(/^(M\d+ \d+(L\d+ \d+)+Z?)+$/),
  }),
);

/** The room outlines of one level as SVG path data, one shape for each fill color. */
export type Thumbnail = z.infer<typeof thumbnailSchema>;

function snapOutlines(
  rooms: Room[],
  snapPoint: (point: Point) => Point,
): { thumbnail: Thumbnail; isComplete: boolean } {
  const thumbnail: Thumbnail = [];
  let jsonLength = 0;
  for (const room of rooms) {
    const points = trimCollinear(room.corners.map(snapPoint), !room.closed);
    if (points.length < 2) continue;
    const contours = [{ points, isClosed: room.closed }];
    const pathData = formatPathData({ kind: 'path', layer: 'rooms', contours });
    const fillColor = hasFloor(room) ? room.fillColor : null;
    const shape = thumbnail.find((candidate) => candidate.fillColor === fillColor);

    jsonLength += pathData.length + (shape ? 0 : SHAPE_JSON_LENGTH);
    if (jsonLength >= MAX_JSON_LENGTH) return { thumbnail, isComplete: false };
    if (shape) shape.pathData += pathData;
    else thumbnail.push({ fillColor, pathData });
  }
  return { thumbnail, isComplete: true };
}

/** Outlines the lowest level that has a room, on the finest grid that fits MAX_JSON_LENGTH. */
export function buildThumbnail(plan: Plan): Thumbnail {
  const level = plan.project.levels.find(({ id }) => getLevelRooms(plan, id).length > 0);
  if (!level) return [];

  const rooms = [...getLevelRooms(plan, level.id)].sort(compareRoomsBySize);
  const bounds = getBounds(rooms.flatMap((room) => room.corners));
  const center = getBoundsCenter(bounds);
  const sizeMm = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY, 1);
  let thumbnail: Thumbnail = [];
  for (const gridStep of GRID_STEPS) {
    const result = snapOutlines(rooms, ({ x, y }) => ({
      x: roundToIncrement(((x - center.x) / sizeMm + 0.5) * THUMBNAIL_EXTENT, gridStep),
      y: roundToIncrement(((y - center.y) / sizeMm + 0.5) * THUMBNAIL_EXTENT, gridStep),
    }));
    thumbnail = result.thumbnail;
    if (result.isComplete) break;
  }
  return thumbnail;
}
