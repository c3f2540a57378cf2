import type { AppThunk } from './createAppStore';
import { selectOpenPlan } from './openProjectSlice';

/**
 * Writes a photo to the open project and resolves with its file name, for a note to refer to.
 * A photo that no saved note refers to is deleted during a later launch.
 */
export function addPhoto(jpegBytes: Uint8Array): AppThunk<Promise<string>> {
  return (_dispatch, getState, { repository }) =>
    repository.addPhoto(selectOpenPlan(getState()).project.id, jpegBytes);
}
