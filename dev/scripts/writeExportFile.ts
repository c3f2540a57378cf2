import { open } from 'node:fs/promises';
import { join } from 'node:path';
import type { ExportFile } from '@/domain/export/exportFile';

export async function writeExportFile(file: ExportFile, outputDirectory: string): Promise<void> {
  const fileHandle = await open(join(outputDirectory, file.fileName), 'w');
  try {
    await file.writeContents(
      (bytes) => fileHandle.appendFile(bytes),
      () => {},
    );
  } finally {
    await fileHandle.close();
  }
}
