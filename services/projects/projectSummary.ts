import { z } from 'zod';
import { buildThumbnail, thumbnailSchema } from '@/domain/drawing/thumbnail';
import { getProjectTotals } from '@/domain/plan/adjacency/levelTotals';
import type { UnreadableReason } from '@/domain/plan/projectFile';
import { planSchema, type Plan } from '@/domain/plan/schema';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { UnreadableProjectError } from './revisions';

export const projectSummarySchema = planSchema.shape.project
  .pick({
    id: true,
    name: true,
    units: true,
    scaleDenominator: true,
    paperSize: true,
    updatedAt: true,
  })
  .extend({ areaMm2: z.number(), roomCount: z.int().nonnegative(), thumbnail: thumbnailSchema });

export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export interface UnreadableProject {
  id: string;
  name: string;
  reason: UnreadableReason | 'readFailure';
}

export type ProjectListEntry = ProjectSummary | UnreadableProject;

export function isReadable(entry: ProjectListEntry): entry is ProjectSummary {
  return !('reason' in entry);
}

/** lastKnownName applies when the file is too damaged to contain a name. */
export function describeReadError(
  projectId: string,
  error: unknown,
  lastKnownName = 'Unreadable project',
): UnreadableProject {
  return error instanceof UnreadableProjectError
    ? { id: projectId, name: error.projectName ?? lastKnownName, reason: error.reason }
    : { id: projectId, name: lastKnownName, reason: 'readFailure' };
}

export const summarizeProject = memoizeByIdentity((plan: Plan): ProjectSummary => {
  const { id, name, units, scaleDenominator, paperSize, updatedAt } = plan.project;
  const { interiorAreaMm2: areaMm2, interiorRoomCount: roomCount } = getProjectTotals(plan);
  const thumbnail = buildThumbnail(plan);
  return { id, name, units, scaleDenominator, paperSize, updatedAt, areaMm2, roomCount, thumbnail };
});
