import { strToU8, zipSync, type Zippable } from 'fflate';
import { yieldToEventLoop } from '@/domain/utils/yieldToEventLoop';
import { createFileName } from '../createFileName';
import type { ByteSink, ExportFile, ProgressListener } from '../exportFile';

const MIME_TYPES = { eps: 'application/postscript', svg: 'image/svg+xml', dxf: 'image/vnd.dxf' };

/** Declares a Unix host and file mode. For the default, DOS, Info-ZIP decodes names as CP437. */
const UNIX_ENTRY_OPTIONS = { os: 3, attrs: 0o644 << 16 };

type Extension = keyof typeof MIME_TYPES;

interface TextFile {
  /** Names the file inside a zip archive, after its number. */
  title: string;
  formatText: () => string;
}

/** Entries are not compressed: without a JIT, that takes longer than generating them. */
async function writeZip(
  files: TextFile[],
  extension: Extension,
  sink: ByteSink,
  onProgress: ProgressListener,
): Promise<void> {
  const entries: Zippable = {};
  for (const [index, { title, formatText }] of files.entries()) {
    const fileNumber = String(index + 1).padStart(String(files.length).length, '0');
    entries[createFileName(`${fileNumber} ${title}`, extension)] = strToU8(formatText());
    onProgress((index + 1) / files.length);
    await yieldToEventLoop();
  }
  await sink(zipSync(entries, { ...UNIX_ENTRY_OPTIONS, level: 0 }));
}

/** Returns the only file under the name title, or a zip archive when there are several. */
export function bundleTextFiles(
  title: string,
  extension: Extension,
  files: TextFile[],
): ExportFile {
  if (files.length === 1) {
    return {
      fileName: createFileName(title, extension),
      mimeType: MIME_TYPES[extension],
      writeContents: (sink) => sink(strToU8(files[0].formatText())),
    };
  }
  return {
    fileName: createFileName(`${title} ${extension.toUpperCase()}`, 'zip'),
    mimeType: 'application/zip',
    writeContents: (sink, onProgress) => writeZip(files, extension, sink, onProgress),
  };
}
