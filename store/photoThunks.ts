import type { AppThunk } from './createAppStore';
import { selectOpenPlan } from './openProjectSlice';

/**
 * Writes a photo to the open project and resolves with its file name, for a note to refer to.
 * A photo that no revision refers to is deleted when the project is next loaded for editing.
 */
export function addPhoto(jpegBytes: Uint8Array): AppThunk<Promise<string>> {
  return (_dispatch, getState, { repository }) =>
    repository.addPhoto(selectOpenPlan(getState()).project.id, jpegBytes);
}
