/** Matches the accessible name of a project's row in the Projects tab. */
export function getProjectButtonName(projectName) {
  const escapedName = projectName.replace(/[^\w\s]/g, '\\$&');
  return new RegExp(`^Open ${escapedName},`);
}
