import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { buildPlan } from '@/dev/samples/buildPlan';
import { createFileName } from '@/domain/export/createFileName';
import { validateOutline } from '@/domain/plan/edits/validateOutline';
import { normalizePlan } from '@/domain/plan/normalizePlan';
import { colorSchema, type Plan } from '@/domain/plan/schema';

type Corner = [number, number];

const openingSchema = z.object({
  kind: z.enum(['door', 'window']),
  edgeIndex: z.int().nonnegative(),
  positionMm: z.number(),
  widthMm: z.number().positive(),
});

/** GeoJSON and Shapely close an outline by repeating its first corner. */
function removeClosingCorner(corners: Corner[]): Corner[] {
  const [[firstX, firstY], [lastX, lastY]] = [corners[0], corners[corners.length - 1]];
  return firstX === lastX && firstY === lastY ? corners.slice(0, -1) : corners;
}

const roomSchema = z
  .object({
    name: z.string(),
    cornersMm: z
      .array(z.tuple([z.number(), z.number()]))
      .min(3, { abort: true })
      .transform(removeClosingCorner),
    fillColor: colorSchema.optional(),
    openings: z.array(openingSchema).default([]),
  })
  .superRefine(({ cornersMm, openings }, context) => {
    const corners = cornersMm.map(([x, y]) => ({ x, y }));
    const rejection = validateOutline(corners, true);
    if (rejection) context.addIssue(`cornersMm is not a valid outline: ${rejection}`);
    for (const { edgeIndex } of openings) {
      if (edgeIndex < corners.length) continue;
      context.addIssue(`edgeIndex ${edgeIndex} is out of range for ${corners.length} corners`);
    }
  });

const plansFileSchema = z
  .array(
    z.object({ id: z.string().min(1), kind: z.string().optional(), rooms: z.array(roomSchema) }),
  )
  .superRefine((entries, context) => {
    const fileNames = new Set<string>();
    for (const { id } of entries) {
      const fileName = createFileName(id, 'pdf').toLowerCase();
      if (fileNames.has(fileName)) context.addIssue(`id "${id}" would overwrite ${fileName}`);
      fileNames.add(fileName);
    }
  });

export interface PlansFileEntry {
  id: string;
  kind?: string;
  plan: Plan;
}

/** Reads a PLANS_FILE. Each project is named after its entry's id. */
export function readPlansFile(filePath: string): PlansFileEntry[] {
  const text = new TextDecoder().decode(readFileSync(filePath));
  const { data: entries, error } = plansFileSchema.safeParse(JSON.parse(text));
  if (error) throw new TypeError(`${filePath} is not a PLANS_FILE:\n${z.prettifyError(error)}`);
  return entries.map(({ id, kind, rooms }) => ({
    id,
    kind,
    plan: normalizePlan(buildPlan(rooms, { name: id })),
  }));
}
