/** Resolves when operation settles. For cleanup and caching, which a later launch repeats. */
export async function ignoreFailure(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => {});
}
