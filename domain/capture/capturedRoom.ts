import { z } from 'zod';
import { observationSchema } from './observation';

const capturedOpeningSchema = z.object({
  kind: z.enum(['door', 'window']),
  edgeIndex: z.int().nonnegative(),
  /** Distance from the observed corner edgeIndex to the nearer side of the opening. */
  positionMm: z.number(),
  widthMm: z.number().positive(),
  heightMm: z.number().positive(),
  sillHeightMm: z.number().nonnegative(),
});

/** A room as the AR session observed it, before it is fitted and added to a plan. */
export const capturedRoomSchema = z.object({
  observations: z.array(observationSchema),
  closingObservation: observationSchema.nullable(),
  /** False for an interrupted capture, which becomes an open chain. */
  isClosed: z.boolean(),
  openings: z.array(capturedOpeningSchema),
  ceilingHeightMm: z.number().positive().nullable(),
});

export type CapturedOpening = z.infer<typeof capturedOpeningSchema>;
export type CapturedRoom = z.infer<typeof capturedRoomSchema>;
