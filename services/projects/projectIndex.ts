import { z } from 'zod';
import { parseJson } from '@/domain/utils/parseJson';
import { ignoreFailure } from '@/services/async/ignoreFailure';
import type { FileStore } from '@/services/files/FileStore';
import type { KeyValueStore } from '@/services/files/KeyValueStore';
import { getProjectDirectory, getRevisionPath } from './projectPaths';
import { projectSummarySchema } from './projectSummary';
import { listRevisions } from './revisions';

/** An entry is under 5 kB. On Android, AsyncStorage holds 6 MB, which the settings share. */
const MAX_ENTRY_COUNT = 1000;

const indexEntrySchema = z.object({ fingerprint: z.string(), summary: projectSummarySchema });

export type IndexEntry = z.infer<typeof indexEntrySchema>;

/** A cache with one key for each project. No method rejects: a failure is a cache miss. */
interface ProjectIndex {
  readEntries(projectIds: string[]): Promise<Map<string, IndexEntry>>;
  writeEntry(entry: IndexEntry): Promise<void>;
  removeEntry(projectId: string): Promise<void>;
}

function getKey(projectId: string): string {
  return `project:${projectId}`;
}

/** Identifies the highest revision without reading it. Resolves with null when there is none. */
export async function readFingerprint(
  fileStore: FileStore,
  projectId: string,
): Promise<string | null> {
  const revision = (await listRevisions(fileStore, projectId)).at(0);
  if (revision === undefined) return null;
  const path = getRevisionPath(getProjectDirectory(projectId), revision);
  return `${revision}:${await fileStore.getByteCount(path)}`;
}

export function createProjectIndex(keyValueStore: KeyValueStore): ProjectIndex {
  const indexedIds = new Set<string>();
  return {
    async readEntries(projectIds) {
      const rows = await keyValueStore.multiGet(projectIds.map(getKey)).catch(() => []);
      const entries = new Map<string, IndexEntry>();
      for (const [, text] of rows) {
        const entry = text && indexEntrySchema.safeParse(parseJson(text)).data;
        if (!entry) continue;
        entries.set(entry.summary.id, entry);
        indexedIds.add(entry.summary.id);
      }
      return entries;
    },

    async writeEntry(entry) {
      const projectId = entry.summary.id;
      if (!indexedIds.has(projectId) && indexedIds.size >= MAX_ENTRY_COUNT) return;
      indexedIds.add(projectId);
      await ignoreFailure(keyValueStore.setItem(getKey(projectId), JSON.stringify(entry)));
    },

    async removeEntry(projectId) {
      indexedIds.delete(projectId);
      await ignoreFailure(keyValueStore.removeItem(getKey(projectId)));
    },
  };
}
