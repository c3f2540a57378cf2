import { strToU8 } from 'fflate';
import { createFileName } from '../createFileName';
import type { ExportFile } from '../exportFile';

export function createCsvFile(title: string, csvText: string): ExportFile {
  return {
    fileName: createFileName(title, 'csv'),
    mimeType: 'text/csv',
    writeContents: (sink) => sink(strToU8(csvText)),
  };
}
