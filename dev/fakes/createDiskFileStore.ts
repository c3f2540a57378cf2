import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileStore } from '@/services/files/FileStore';

/** Buffer.slice shares memory and Uint8Array.slice copies, so callers must not receive a Buffer. */
function convertToBytes(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

/** The FileStore for Node. Its contents do not count towards the process's memory. */
export function createDiskFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);

  function createParents(path: string): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function prepareDestination(destinationPath: string): string {
    if (fs.existsSync(resolvePath(destinationPath))) {
      throw new Error(`destinationPath ${destinationPath} already exists`);
    }
    return createParents(destinationPath);
  }

  return {
    readText: async (path) => fs.readFileSync(resolvePath(path), 'utf8'),
    readBytes: async (path) => convertToBytes(fs.readFileSync(resolvePath(path))),
    async readRange(path, offset, byteCount) {
      const descriptor = fs.openSync(resolvePath(path), 'r');
      try {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
      } finally {
        fs.closeSync(descriptor);
      }
    },
    getByteCount: async (path) => fs.statSync(resolvePath(path)).size,
    writeFile: async (path, contents) => fs.writeFileSync(createParents(path), contents),
    appendBytes: async (path, bytes) => fs.appendFileSync(createParents(path), bytes),
    listDirectory: async (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFileSync(resolvePath(sourcePath), prepareDestination(destinationPath)),
    moveEntry: async (sourcePath, destinationPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareDestination(destinationPath)),
    deleteEntry: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
  };
}
