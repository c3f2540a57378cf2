import { z } from 'zod';
import { parseJson } from '@/domain/utils/parseJson';
import { validateOutline } from './edits/validateOutline';
import { MAX_NOTE_COUNT, MAX_ROOM_COUNT } from './limits';
import { normalizePlan } from './normalizePlan';
import { hasValidReferences } from './planIntegrity';
import { planSchema, type Plan, type Room } from './schema';

const FORMAT_VERSION = 1;
const RECORD_LIST_KEYS = ['rooms', 'dimensions', 'openings', 'notes', 'quickMeasurements'] as const;

type ExceededLimit = 'roomLimit' | 'cornerLimit' | 'noteLimit' | 'coordinateLimit';
export type UnreadableReason = 'damaged' | 'newerVersion' | ExceededLimit;
export type ProjectFileResult =
  { plan: Plan } | { error: UnreadableReason; projectName: string | null };

const LIMITS_BY_FIELD_NAME = new Map<PropertyKey | undefined, ExceededLimit>([
  ['rooms', 'roomLimit'],
  ['corners', 'cornerLimit'],
  ['notes', 'noteLimit'],
  ['x', 'coordinateLimit'],
  ['y', 'coordinateLimit'],
]);

const versionSchema = z.object({ formatVersion: z.int().positive() });
const nameSchema = z.object({ project: planSchema.shape.project.pick({ name: true }) });

let compiledPlanSchema: typeof planSchema | undefined;

/** Compiles the schema on the first call, so that a launch with a current index does not. */
function parsePlan(document: unknown): z.ZodSafeParseResult<Plan> {
  compiledPlanSchema ??= z.compile(planSchema);
  return compiledPlanSchema.safeParse(document);
}

/** Records are immutable, so each needs to be validated only once. */
const validRecords = new WeakSet<object>();

function markRecordsValid(plan: Plan): void {
  for (const key of RECORD_LIST_KEYS) plan[key].forEach((record) => validRecords.add(record));
}

function hasValidOutline(room: Room): boolean {
  return validateOutline(room.corners, room.closed) === null;
}

function getUnreadableReason(issue: z.core.$ZodIssue): UnreadableReason {
  const isOutOfRange =
    issue.code === 'too_big' || (issue.code === 'too_small' && issue.origin === 'number');
  return (isOutOfRange && LIMITS_BY_FIELD_NAME.get(issue.path.at(-1))) || 'damaged';
}

function validateDocument(document: unknown): Plan | UnreadableReason {
  const formatVersion = versionSchema.safeParse(document).data?.formatVersion;
  if (formatVersion === undefined) return 'damaged';
  if (formatVersion > FORMAT_VERSION) return 'newerVersion';
  const { data: plan, error } = parsePlan(document);
  if (error) return getUnreadableReason(error.issues[0]);
  return plan.rooms.every(hasValidOutline) && hasValidReferences(plan) ? plan : 'damaged';
}

export function serializeProjectFile(plan: Plan): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...plan });
}

export function parseProjectFile(text: string): ProjectFileResult {
  const document = parseJson(text);
  const result = validateDocument(document);
  if (typeof result === 'string') {
    return {
      error: result,
      projectName: nameSchema.safeParse(document).data?.project.name ?? null,
    };
  }
  const plan = normalizePlan(result);
  markRecordsValid(plan);
  return { plan };
}

/** Applies the checks of parseProjectFile to the counts, the references and the new records. */
export function isPlanValid(plan: Plan): boolean {
  const selectNew = <T extends object>(records: T[]): T[] =>
    records.filter((record) => !validRecords.has(record));
  const newRecords: Plan = {
    project: plan.project,
    rooms: selectNew(plan.rooms),
    dimensions: selectNew(plan.dimensions),
    openings: selectNew(plan.openings),
    notes: selectNew(plan.notes),
    quickMeasurements: selectNew(plan.quickMeasurements),
  };
  const isValid =
    plan.rooms.length <= MAX_ROOM_COUNT &&
    plan.notes.length <= MAX_NOTE_COUNT &&
    parsePlan(newRecords).success &&
    newRecords.rooms.every(hasValidOutline) &&
    hasValidReferences(plan);
  if (isValid) markRecordsValid(newRecords);
  return isValid;
}
