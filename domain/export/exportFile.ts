/** Receives a file's chunks in order. The writer awaits each call before it makes the next. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;

/** fraction is in [0, 1]. */
export type ProgressListener = (fraction: number) => void;

/** A file whose contents are generated on demand. */
export interface ExportFile {
  fileName: string;
  mimeType: string;
  writeContents(sink: ByteSink, onProgress: ProgressListener): Promise<void>;
}
