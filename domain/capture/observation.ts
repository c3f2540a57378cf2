import { z } from 'zod';

const vector3Schema = z.object({ x: z.number(), y: z.number(), z: z.number() });

/** One sighting of a corner. hitPoint.y is the floor height as estimated at that moment. */
export const observationSchema = z.object({
  cameraPosition: vector3Schema,
  hitPoint: vector3Schema,
  isOccluded: z.boolean(),
});

export type Observation = z.infer<typeof observationSchema>;

/** What a room retains of its capture, so that it can be refitted. */
export const roomCaptureSchema = z.object({
  /** Shared by the rooms of one AR session. */
  captureId: z.string().min(1),
  /** One for each corner, in corner order. */
  observations: z.array(observationSchema),
  /** A second sighting of corner 0. */
  closingObservation: observationSchema.nullable(),
  isSquaringEnabled: z.boolean(),
  /** True length divided by tracked length, taken from another room of the same capture. */
  scaleFactor: z.number().positive().nullable(),
  /** The 95% half-width of each edge's length, cached from the latest fit. */
  edgeUncertaintyMm: z.array(z.number().nonnegative()),
  /** The ceiling height and opening sizes that the camera measured, without scale correction. */
  markedSizesMm: z.array(z.number().nonnegative()).default([]),
});

export type RoomCapture = z.infer<typeof roomCaptureSchema>;
