import { Directory, File, Paths } from 'expo-file-system';
import { createDeviceFileStore } from '@/services/files/createDeviceFileStore';

// jest-expo replaces the native side with the in-memory file system that expo-file-system ships.
const rootDirectory = new Directory(Paths.document, 'store/');
const store = createDeviceFileStore(rootDirectory);

beforeEach(() => rootDirectory.create());

afterEach(() => {
  rootDirectory.delete();
  jest.restoreAllMocks();
});

describe('writing', () => {
  it('creates missing parent directories', async () => {
    await store.writeFile('a/b/plan.json', '{}');

    expect(await store.readText('a/b/plan.json')).toBe('{}');
  });

  it('encodes text as UTF-8', async () => {
    await store.writeFile('name.txt', 'é');

    expect([...(await store.readBytes('name.txt'))]).toEqual([0xc3, 0xa9]);
  });

  it('truncates a longer file', async () => {
    await store.writeFile('name.txt', 'Living room');
    await store.writeFile('name.txt', 'Hall');

    expect(await store.readText('name.txt')).toBe('Hall');
  });

  it('appends to a file that it creates', async () => {
    await store.appendBytes('backup.zip', Uint8Array.of(1, 2));
    await store.appendBytes('backup.zip', Uint8Array.of(3));

    expect([...(await store.readBytes('backup.zip'))]).toEqual([1, 2, 3]);
  });

  it('closes the handle when a write fails', async () => {
    const close = jest.fn();
    const writeBytes = () => {
      throw new Error('No space left on device');
    };
    jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close } as never);

    await expect(store.writeFile('plan.json', '{}')).rejects.toThrow('No space left on device');
    expect(close).toHaveBeenCalledTimes(1);
  });
});

describe('reading', () => {
  it('returns a short range at the end of the file', async () => {
    await store.writeFile('backup.zip', Uint8Array.of(1, 2, 3, 4));

    expect([...(await store.readRange('backup.zip', 2, 10))]).toEqual([3, 4]);
  });

  it('rejects getByteCount for a missing file', async () => {
    await expect(store.getByteCount('missing.zip')).rejects.toThrow('"missing.zip" is not a file');
  });

  it('lists files and subdirectories', async () => {
    await store.writeFile('project/1.json', '{}');
    await store.writeFile('project/photos/a.jpg', 'photo');

    expect((await store.listDirectory('project')).sort()).toEqual(['1.json', 'photos']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await store.listDirectory('missing')).toEqual([]);
  });
});

describe('copying, moving and deleting', () => {
  beforeEach(() => store.writeFile('source/1.json', 'one'));

  it('copies a file into a new directory', async () => {
    await store.copyFile('source/1.json', 'copy/1.json');

    expect(await store.readText('copy/1.json')).toBe('one');
  });

  it('moves a file', async () => {
    await store.moveEntry('source/1.json', 'source/2.json');

    expect(await store.listDirectory('source')).toEqual(['2.json']);
  });

  // The in-memory move always nests a directory in its destination; iOS and Android rename it.
  it('moves a directory to a Directory, because a File destination is rejected', async () => {
    const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();

    await store.moveEntry('source', 'trash/deleted');

    expect(move).toHaveBeenCalledWith(expect.any(Directory));
    expect(move.mock.calls[0][0].uri).toBe('file:///mock/document/store/trash/deleted');
  });

  it('rejects a move onto an existing directory', async () => {
    await store.writeFile('destination/2.json', 'two');

    await expect(store.moveEntry('source', 'destination')).rejects.toThrow('already exists');
  });

  it('deletes a directory recursively', async () => {
    await store.deleteEntry('source');

    expect(await store.listDirectory('')).toEqual([]);
  });

  it('ignores the deletion of a missing entry', async () => {
    await expect(store.deleteEntry('missing')).resolves.toBeUndefined();
  });
});

describe('file names', () => {
  it('percent-encodes the characters that Android rejects in a URI', () => {
    expect(new File(store.getUri("exports/Jo's [2] ^50%!.png")).uri).toBe(
      'file:///mock/document/store/exports/Jo%27s%20%5B2%5D%20%5E50%25%21.png',
    );
  });

  it('lists a name as it was written', async () => {
    await store.writeFile('exports/厨房 #1 [100%].pdf', 'page');

    expect(await store.listDirectory('exports')).toEqual(['厨房 #1 [100%].pdf']);
  });
});
