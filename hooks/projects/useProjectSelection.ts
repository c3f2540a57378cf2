import { useState } from 'react';
import { useScreenBackHandler } from '@/hooks/useBackHandler';
import type { ProjectListEntry } from '@/services/projects/projectSummary';

export interface ProjectSelection {
  /** Null outside Select mode. */
  selectedIds: ReadonlySet<string> | null;
  selectedEntries: ProjectListEntry[];
  /** Replaces the selection, and enters Select mode. */
  selectEntries: (entries: ProjectListEntry[]) => void;
  toggleEntry: (entry: ProjectListEntry) => void;
  exitSelectMode: () => void;
}

export function useProjectSelection(visibleEntries: ProjectListEntry[]): ProjectSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const exitSelectMode = (): void => setSelectedIds(null);
  useScreenBackHandler(selectedIds !== null, exitSelectMode);

  function toggleEntry({ id }: ProjectListEntry): void {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }

  return {
    selectedIds,
    selectedEntries: visibleEntries.filter(({ id }) => selectedIds?.has(id)),
    selectEntries: (entries) => setSelectedIds(new Set(entries.map(({ id }) => id))),
    toggleEntry,
    exitSelectMode,
  };
}
