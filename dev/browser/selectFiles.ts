/** Opens the browser's file chooser. Resolves with [] on cancellation. */
export function selectFiles(
  options: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
