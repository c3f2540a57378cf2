export const PROJECTS_DIRECTORY = 'projects';
export const STAGING_SUFFIX = '.staging';

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

/**
 * Holds a project while it is being added or deleted. It is a sibling of the project's directory,
 * so that deleting a project on a full disk needs no new directory.
 */
export function getStagingDirectory(projectId: string): string {
  return getProjectDirectory(projectId) + STAGING_SUFFIX;
}

export function getRevisionPath(projectDirectory: string, revision: number): string {
  return `${projectDirectory}/${revision}.json`;
}

export function getPhotoDirectory(projectDirectory: string): string {
  return `${projectDirectory}/photos`;
}

export function getPhotoPath(projectId: string, photoFileName: string): string {
  return `${getPhotoDirectory(getProjectDirectory(projectId))}/${photoFileName}`;
}
