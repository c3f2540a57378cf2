import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { buildPlan } from '@/dev/samples/buildPlan';
import type { Plan } from '@/domain/plan/schema';

const openingSchema = z.object({
  kind: z.enum(['door', 'window']),
  edgeIndex: z.int().nonnegative(),
  positionMm: z.number(),
  widthMm: z.number().positive(),
});

const roomSchema = z.object({
  name: z.string(),
  cornersMm: z.array(z.tuple([z.number(), z.number()])).min(3),
  fillColor: z.string().optional(),
  openings: z.array(openingSchema).optional(),
});

const plansFileSchema = z.array(
  z.object({ id: z.string().min(1), kind: z.string().optional(), rooms: z.array(roomSchema) }),
);

export interface PlansFileEntry {
  id: string;
  kind?: string;
  plan: Plan;
}

/** Reads a PLANS_FILE. Each project is named after its entry's id. */
export function readPlansFile(filePath: string): PlansFileEntry[] {
  const text = new TextDecoder().decode(readFileSync(filePath));
  return plansFileSchema
    .parse(JSON.parse(text))
    .map(({ id, kind, rooms }) => ({ id, kind, plan: buildPlan(rooms, { name: id }) }));
}
