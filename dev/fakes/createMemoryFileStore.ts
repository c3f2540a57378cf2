import type { FileStore } from '@/services/files/FileStore';

/** A file is a list of chunks, so that appending does not copy it. */
type MemoryFile = Uint8Array[];
export type MemoryDirectory = Map<string, MemoryFile | MemoryDirectory>;

export interface MemoryFileStore extends FileStore {
  readBytesSync(path: string): Uint8Array;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function splitPath(path: string): string[] {
  return path.split('/').filter(Boolean);
}

export function createMemoryFileStore(root: MemoryDirectory = new Map()): MemoryFileStore {
  function findEntry(segments: string[]): MemoryFile | MemoryDirectory | undefined {
    let entry: MemoryFile | MemoryDirectory | undefined = root;
    for (const segment of segments) entry = entry instanceof Map ? entry.get(segment) : undefined;
    return entry;
  }

  function setEntry(path: string, entry: MemoryFile | MemoryDirectory): void {
    const segments = splitPath(path);
    let directory = root;
    for (const segment of segments.slice(0, -1)) {
      const child = directory.get(segment) ?? new Map();
      if (!(child instanceof Map)) throw new Error(`segment ${segment} of path ${path} is a file`);
      directory.set(segment, child);
      directory = child;
    }
    directory.set(segments[segments.length - 1], entry);
  }

  function removeEntry(path: string): void {
    const segments = splitPath(path);
    const parent = findEntry(segments.slice(0, -1));
    if (parent instanceof Map) parent.delete(segments[segments.length - 1]);
  }

  function readBytesSync(path: string): Uint8Array {
    const file = findEntry(splitPath(path));
    if (!Array.isArray(file)) throw new Error(`path ${path} is not a file`);
    if (file.length > 1) file.splice(0, file.length, concatenateChunks(file));
    return file[0];
  }

  function assertAbsent(destinationPath: string): void {
    if (findEntry(splitPath(destinationPath))) {
      throw new Error(`destinationPath ${destinationPath} already exists`);
    }
  }

  return {
    readBytesSync,
    readText: async (path) => new TextDecoder().decode(readBytesSync(path)),
    readBytes: async (path) => readBytesSync(path).slice(),
    readRange: async (path, offset, byteCount) =>
      readBytesSync(path).slice(offset, offset + byteCount),
    getByteCount: async (path) => readBytesSync(path).length,
    async writeFile(path, contents) {
      const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
      setEntry(path, [new Uint8Array(bytes)]);
    },
    async appendBytes(path, bytes) {
      const file = findEntry(splitPath(path));
      if (Array.isArray(file)) file.push(new Uint8Array(bytes));
      else setEntry(path, [new Uint8Array(bytes)]);
    },
    async listDirectory(path) {
      const directory = findEntry(splitPath(path));
      return directory instanceof Map ? [...directory.keys()] : [];
    },
    async copyFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      setEntry(destinationPath, [readBytesSync(sourcePath)]);
    },
    async moveEntry(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      const entry = findEntry(splitPath(sourcePath));
      if (!entry) throw new Error(`sourcePath ${sourcePath} does not exist`);
      setEntry(destinationPath, entry);
      removeEntry(sourcePath);
    },
    deleteEntry: async (path) => removeEntry(path),
    getUri: (path) => `file:///memory/${path}`,
  };
}
