import type { EditRejection } from '@/domain/plan/edit';
import {
  MAX_COORDINATE_MM,
  MAX_CORNER_COUNT,
  MAX_NOTE_COUNT,
  MAX_ROOM_COUNT,
} from '@/domain/plan/limits';
import type { UnreadableProject } from '@/services/projects/projectSummary';

export const REJECTION_MESSAGES: Record<EditRejection, string> = {
  selfIntersection: "Edges can't cross",
  tooFewCorners: 'A room needs at least 3 corners',
  cornerTooClose: 'Too close to another corner',
  unsatisfiableLengths: "That length doesn't fit with the other measured walls",
  lastLevel: 'A project needs at least one level',
  roomLimit: `A project can hold up to ${MAX_ROOM_COUNT} rooms`,
  cornerLimit: `A room can have up to ${MAX_CORNER_COUNT} corners`,
  noteLimit: `A project can hold up to ${MAX_NOTE_COUNT} notes`,
  coordinateLimit: `A plan can reach up to ${MAX_COORDINATE_MM / 1e6} km from its starting point`,
};

export const UNREADABLE_MESSAGES: Record<UnreadableProject['reason'], string> = {
  ...REJECTION_MESSAGES,
  damaged: "This project's file is damaged",
  newerVersion: 'Update Cornerwise to open this project',
  readFailure: "Couldn't read this project — try again",
};
