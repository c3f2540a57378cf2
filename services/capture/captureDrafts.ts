import { z } from 'zod';
import { capturedRoomSchema } from '@/domain/capture/capturedRoom';
import { planSchema } from '@/domain/plan/schema';
import { createKeyedQueue } from '@/services/async/createKeyedQueue';
import type { FileStore } from '@/services/files/FileStore';
import { getProjectDirectory } from '@/services/projects/projectPaths';

const captureDraftSchema = planSchema.shape.rooms.element
  .pick({ levelId: true, kind: true })
  .extend({
    captureId: z.string().min(1),
    /** The number of rooms that this capture had added to the plan before room. */
    savedRoomCount: z.int().nonnegative(),
    room: capturedRoomSchema,
  });

/** The room being captured, stored so that it survives the app being killed. */
export type CaptureDraft = z.infer<typeof captureDraftSchema>;

const enqueueOperation = createKeyedQueue();

/** A draft is written to both paths in turn, so that an interrupted write leaves one intact. */
function getDraftPaths(projectId: string): string[] {
  const directory = getProjectDirectory(projectId);
  return [`${directory}/capture.draft`, `${directory}/capture.draft-copy`];
}

export function writeCaptureDraft(
  fileStore: FileStore,
  projectId: string,
  draft: CaptureDraft,
): Promise<void> {
  return enqueueOperation(projectId, async () => {
    const text = JSON.stringify(draft);
    for (const path of getDraftPaths(projectId)) await fileStore.writeFile(path, text);
  });
}

/** Resolves with null when the project has no readable draft. */
export function readCaptureDraft(
  fileStore: FileStore,
  projectId: string,
): Promise<CaptureDraft | null> {
  async function readDraftFile(path: string): Promise<CaptureDraft> {
    return captureDraftSchema.parse(JSON.parse(await fileStore.readText(path)));
  }

  const [path, copyPath] = getDraftPaths(projectId);
  return enqueueOperation(projectId, () =>
    readDraftFile(path)
      .catch(() => readDraftFile(copyPath))
      .catch(() => null),
  );
}

/** Deletes the draft if canDelete resolves with true. Later writes wait for that decision. */
export function deleteCaptureDraft(
  fileStore: FileStore,
  projectId: string,
  canDelete: Promise<boolean>,
): Promise<void> {
  return enqueueOperation(projectId, async () => {
    if (!(await canDelete)) return;
    for (const path of getDraftPaths(projectId)) await fileStore.deleteEntry(path);
  });
}
