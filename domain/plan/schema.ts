import { z } from 'zod';
import { roomCaptureSchema } from '@/domain/capture/observation';
import { ORIENTATIONS, PAPER_SIZES } from '@/domain/units/paper';
import { UNIT_SYSTEMS } from '@/domain/units/units';
import {
  MAX_ADDRESS_LENGTH,
  MAX_COORDINATE_MM,
  MAX_CORNER_COUNT,
  MAX_GRID_SPACING_MM,
  MAX_NAME_LENGTH,
  MAX_NOTE_COUNT,
  MAX_NOTE_LENGTH,
  MAX_ROOM_COUNT,
  MAX_WALL_THICKNESS_MM,
  MIN_GRID_SPACING_MM,
} from './limits';

export const DIMENSION_STYLES = ['arrow', 'offset'] as const;
export const NOTE_CATEGORIES = ['general', 'defect', 'punch', 'safety', 'progress'] as const;

/** 0 disables the constraint. */
export const ANGLE_LOCKS_DEG = [0, 15, 45, 90] as const;

/** Exceeds the diagonal of the coordinate range. */
const MAX_LENGTH_MM = 3 * MAX_COORDINATE_MM;

/** Ids and photo file names become path segments, so they exclude separators and dots. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const photoFileNameSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/);
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);
const timestampSchema = z.iso.datetime();
const edgeIndexSchema = z.int().nonnegative();
const coordinateSchema = z.number().min(-MAX_COORDINATE_MM).max(MAX_COORDINATE_MM);
const lengthSchema = z.number().positive().max(MAX_LENGTH_MM);
const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

const levelSchema = z.object({ id: idSchema, name: nameSchema });

const takeoffSettingsSchema = z.object({
  flooringWastePercent: z.number().min(0).max(100),
  paintCoatCount: z.int().min(1).max(10),
  paintCoverageM2PerLitre: z.number().min(0.1).max(100),
});

const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  units: z.enum(UNIT_SYSTEMS),
  scaleDenominator: z.number().positive(),
  paperSize: z.enum(PAPER_SIZES),
  orientation: z.enum(ORIENTATIONS),
  roundingIncrementMm: z.number().positive(),
  gridSpacingMm: z.number().min(MIN_GRID_SPACING_MM).max(MAX_GRID_SPACING_MM),
  snapEnabled: z.boolean(),
  defaultDimStyle: z.enum(DIMENSION_STYLES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** From the lowest to the highest. */
  levels: z.array(levelSchema).min(1),
  interiorWallThicknessMm: z.number().positive().max(MAX_WALL_THICKNESS_MM),
  exteriorWallThicknessMm: z.number().positive().max(MAX_WALL_THICKNESS_MM),
  ceilingHeightMm: lengthSchema,
  nextNoteNumber: z.int().positive(),
  address: z.string().max(MAX_ADDRESS_LENGTH),
  clientName: z.string().max(MAX_NAME_LENGTH),
  preparedBy: z.string().max(MAX_NAME_LENGTH),
  takeoffSettings: takeoffSettingsSchema,
});

const measuredLengthSchema = z.object({
  edgeIndex: edgeIndexSchema,
  lengthMm: lengthSchema,
});

const roomSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  levelId: idSchema,
  name: nameSchema,
  kind: z.enum(['interior', 'outdoor', 'buildingOutline']),
  /** The inner faces of the walls, in either winding. */
  corners: z.array(pointSchema).min(2).max(MAX_CORNER_COUNT),
  closed: z.boolean(),
  fillColor: colorSchema,
  source: z.enum(['ar', 'manual']),
  /** Cached from corners; 0 for an open chain. */
  areaMm2: z.number().nonnegative(),
  /** Cached from corners. */
  perimeterMm: z.number().nonnegative(),
  /** Null selects the project's ceilingHeightMm. */
  ceilingHeightMm: lengthSchema.nullable(),
  measuredLengths: z.array(measuredLengthSchema),
  capture: roomCaptureSchema.nullable(),
});

const dimensionSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  levelId: idSchema,
  roomId: idSchema.nullable(),
  /** The edge that the dimension was generated for; retained when auto becomes false. */
  edgeIndex: edgeIndexSchema.nullable(),
  start: pointSchema,
  end: pointSchema,
  style: z.enum(DIMENSION_STYLES),
  /**
   * Positive is to the left of the direction from start to end, as seen on the plan.
   * Not used while auto is true, because the drawing then selects the offset.
   */
  offsetMm: coordinateSchema,
  color: colorSchema,
  lineWidthPt: z.number().positive().max(10),
  textBgColor: colorSchema.nullable(),
  auto: z.boolean(),
  angleLockDeg: z.literal(ANGLE_LOCKS_DEG).nullable(),
});

const openingSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  edgeIndex: edgeIndexSchema,
  positionMm: z.number().nonnegative(),
  widthMm: lengthSchema,
  heightMm: lengthSchema,
  sillHeightMm: z.number().nonnegative().max(MAX_LENGTH_MM),
  kind: z.enum(['door', 'window']),
  /** The hinge side, as seen from inside the room when facing the wall. */
  swing: z.enum(['left', 'right', 'none']),
  opensOutward: z.boolean(),
});

const noteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  levelId: idSchema,
  noteNumber: z.int().positive(),
  /** The center of the box or marker. */
  position: pointSchema,
  text: z.string().max(MAX_NOTE_LENGTH),
  category: z.enum(NOTE_CATEGORIES),
  displayMode: z.enum(['box', 'marker']),
  status: z.enum(['open', 'done']),
  assignee: z.string().max(MAX_NAME_LENGTH),
  photoFileNames: z.array(photoFileNameSchema),
  createdAt: timestampSchema,
});

const quickMeasurementSchema = z.object({
  id: idSchema,
  projectId: idSchema.nullable(),
  label: nameSchema,
  lengthMm: lengthSchema,
  kind: z.enum(['line', 'wall']),
  createdAt: timestampSchema,
});

/** A project with all of its child records. */
export const planSchema = z.object({
  project: projectSchema,
  rooms: z.array(roomSchema).max(MAX_ROOM_COUNT),
  dimensions: z.array(dimensionSchema),
  openings: z.array(openingSchema),
  notes: z.array(noteSchema).max(MAX_NOTE_COUNT),
  quickMeasurements: z.array(quickMeasurementSchema),
});

export type Plan = z.infer<typeof planSchema>;
export type Project = z.infer<typeof projectSchema>;
export type Level = z.infer<typeof levelSchema>;
export type TakeoffSettings = z.infer<typeof takeoffSettingsSchema>;
export type Room = z.infer<typeof roomSchema>;
export type MeasuredLength = z.infer<typeof measuredLengthSchema>;
export type Dimension = z.infer<typeof dimensionSchema>;
export type Opening = z.infer<typeof openingSchema>;
export type Note = z.infer<typeof noteSchema>;
export type QuickMeasurement = z.infer<typeof quickMeasurementSchema>;
