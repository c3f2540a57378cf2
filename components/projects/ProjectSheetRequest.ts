import type { ProjectListEntry, ProjectSummary } from '@/services/projects/projectSummary';

export type ProjectSheetRequest =
  | { kind: 'menu' }
  | { kind: 'new' }
  | { kind: 'actions'; entry: ProjectListEntry }
  | { kind: 'edit'; project: ProjectSummary }
  | { kind: 'backup'; entries: ProjectListEntry[] };

export interface ProjectMenuProps {
  /** Replaces the open sheet. */
  onOpenSheet: (request: ProjectSheetRequest) => void;
  onClose: () => void;
}
