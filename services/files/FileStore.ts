/**
 * One directory tree. Paths are relative to its root and use `/`. Operations that create a file or
 * a directory also create its missing parents. No operation is atomic except moveEntry.
 */
export interface FileStore {
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than byteCount bytes at the end of the file. */
  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  getByteCount(path: string): Promise<number>;
  /** Creates or overwrites. A string is written as UTF-8. */
  writeFile(path: string, contents: string | Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the names of files and subdirectories, or [] when path does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Rejects when destinationPath exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file or a directory. Rejects when destinationPath exists. */
  moveEntry(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. Does nothing when path does not exist. */
  deleteEntry(path: string): Promise<void>;
  /** Valid for this launch only, so it must not be persisted. */
  getUri(path: string): string;
}
