import type { UnreadableProject } from '@/services/projects/projectSummary';
import { REJECTION_MESSAGES } from './rejectionMessages';

export const UNREADABLE_MESSAGES: Record<UnreadableProject['reason'], string> = {
  ...REJECTION_MESSAGES,
  damaged: "This project's file is damaged",
  newerVersion: 'Update Cornerwise to open this project',
  readFailure: "Couldn't read this project — try again",
};
