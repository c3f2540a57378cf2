import { Directory, File, FileMode, type FileHandle } from 'expo-file-system';
import type { FileStore } from './FileStore';

/**
 * Percent-encodes more characters than expo-file-system does. On Android, java.net.URI rejects
 * `[`, `]`, `^` and `|`, and MimeTypeMap finds no extension in a name with `!`, `'`, `*` or `~`.
 */
function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function runWithHandle<T>(file: File, mode: FileMode, operation: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

/**
 * A handle throws when the disk is full. File.write does not: on Android it ignores a short write
 * of a Uint8Array, and on iOS a failed append raises an Objective-C exception.
 */
function writeBytes(file: File, mode: FileMode, bytes: Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  runWithHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

export function createDeviceFileStore(rootDirectory: Directory): FileStore {
  const getUri = (path: string): string =>
    rootDirectory.uri + path.split('/').map(encodePathSegment).join('/');
  const getFile = (path: string): File => new File(getUri(path));
  const getDirectory = (path: string): Directory => new Directory(getUri(path));

  function getEntry(path: string): File | Directory {
    const directory = getDirectory(path);
    return directory.exists ? directory : getFile(path);
  }

  /** Rejects an existing directory too, which `move` would nest the source in. */
  function prepareDestination(destinationPath: string): void {
    if (getEntry(destinationPath).exists) {
      throw new Error(`destinationPath "${destinationPath}" already exists`);
    }
    const parentPath = destinationPath.slice(0, destinationPath.lastIndexOf('/') + 1);
    getDirectory(parentPath).create({ intermediates: true, idempotent: true });
  }

  return {
    readText: async (path) => getFile(path).text(),

    readBytes: async (path) => getFile(path).bytes(),

    async readRange(path, offset, byteCount) {
      return runWithHandle(getFile(path), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      });
    },

    async getByteCount(path) {
      const file = getFile(path);
      if (!file.exists) throw new Error(`path "${path}" is not a file`);
      return file.size;
    },

    async writeFile(path, contents) {
      const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
      writeBytes(getFile(path), FileMode.Truncate, bytes);
    },

    async appendBytes(path, bytes) {
      writeBytes(getFile(path), FileMode.Append, bytes);
    },

    async listDirectory(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async copyFile(sourcePath, destinationPath) {
      prepareDestination(destinationPath);
      await getFile(sourcePath).copy(getFile(destinationPath));
    },

    async moveEntry(sourcePath, destinationPath) {
      prepareDestination(destinationPath);
      const source = getEntry(sourcePath);
      const getDestination = source instanceof Directory ? getDirectory : getFile;
      await source.move(getDestination(destinationPath));
    },

    async deleteEntry(path) {
      const entry = getEntry(path);
      if (entry.exists) entry.delete();
    },

    getUri,
  };
}
