/** Resolves when operation settles. For effects that no result depends on, such as cleanup. */
export async function ignoreFailure(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => {});
}
