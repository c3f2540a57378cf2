import type { ExportFile } from '@/domain/export/exportFile';

export async function readExportFile(file: ExportFile): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await file.writeContents(
    async (bytes) => void chunks.push(bytes),
    () => {},
  );
  return new Uint8Array(Buffer.concat(chunks));
}
