import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import { createRandomSource } from '@/dev/samples/random';
import { BackupError } from '@/services/backup/backupFormat';
import { createTestServices } from '@/test/fakes/createTestServices';
import fixture from '@/test/fixtures/projectFormat1.json';
import { getImportedFixture, importBackupBytes, readStoredProjects } from '@/test/support/storage';

const FIXTURE_DIRECTORY = 'test/fixtures/backups';
const PROJECT_ENTRY = 'project-1/project.json';
const PHOTO_ENTRY = 'project-1/photos/photo-2.jpg';

const readArchive = (path) => new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/${path}`));
const encodeJson = (value) => strToU8(JSON.stringify(value));

const BACKUP_BYTES = readArchive('readable/version1.zip');
const ENTRIES = unzipSync(BACKUP_BYTES);

/** An entry whose value is null is omitted. */
function zipWithChanges(changes) {
  const entries = Object.entries<Uint8Array>({ ...ENTRIES, ...changes });
  return zipSync(Object.fromEntries(entries.filter(([, bytes]) => bytes !== null)));
}

function zipWithNames(mapName) {
  return zipSync(
    Object.fromEntries(Object.entries(ENTRIES).map(([name, bytes]) => [mapName(name), bytes])),
  );
}

/** Overwrites the uncompressed size, which is 22 bytes before the name in the central directory. */
function setDeclaredSize(archiveBytes, entryName, byteCount) {
  const buffer = Buffer.from(archiveBytes);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf(entryName) - 22);
  return buffer;
}

/** Resolves with the stored projects or the reason of a rejection, which must leave no file. */
async function importArchive(bytes, services = createTestServices()) {
  try {
    await importBackupBytes(services, bytes);
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    expect(await services.documentStore.listDirectory('projects')).toEqual([]);
    return error.reason;
  }
  return readStoredProjects(services);
}

describe('an archive that was zipped again', () => {
  it.each(readdirSync(`${FIXTURE_DIRECTORY}/readable`))('imports from %s', async (fileName) => {
    expect(await importArchive(readArchive(`readable/${fileName}`))).toEqual([
      getImportedFixture(),
    ]);
  });

  it.each([
    ['backslashes', zipWithNames((name) => `Backup\\${name.replaceAll('/', '\\')}`)],
    ['two extra directories', zipWithNames((name) => `Desktop/Café/${name}`)],
    ['the reverse order', zipSync(Object.fromEntries(Object.entries(ENTRIES).reverse()))],
    [
      'macOS metadata',
      zipWithChanges({
        '__MACOSX/._cornerwise-backup.json': strToU8('x'),
        '.DS_Store': strToU8('x'),
      }),
    ],
    [
      'a BOM and reformatted JSON',
      zipWithChanges({
        [PROJECT_ENTRY]: strToU8(
          `\uFEFF${JSON.stringify(fixture, null, '\t').replaceAll('\n', '\r\n')}`,
        ),
      }),
    ],
    [
      'a large unrelated entry',
      setDeclaredSize(zipWithChanges({ 'tour.mp4': strToU8('x') }), 'tour.mp4', 2e9),
    ],
  ])('imports with %s', async (_, bytes) => {
    expect(await importArchive(bytes)).toEqual([getImportedFixture()]);
  });

  it('imports two backups that were zipped together', async () => {
    expect(await importArchive(zipSync({ May: ENTRIES, June: ENTRIES }))).toHaveLength(2);
  });

  it.each([0, 6] as const)(
    'imports a photo of several chunks at compression level %d',
    async (level) => {
      const getRandom = createRandomSource(1);
      const photo = Uint8Array.from({ length: 600_001 }, () => getRandom() * 200);
      const services = createTestServices();

      await importArchive(zipSync({ ...ENTRIES, [PHOTO_ENTRY]: photo }, { level }), services);

      const storedPhoto = await services.documentStore.readBytes(
        'projects/id-1/photos/photo-2.jpg',
      );
      expect(Buffer.compare(storedPhoto, photo)).toBe(0);
    },
  );

  it('writes no entry that the plan does not refer to', async () => {
    const services = createTestServices();
    const appendBytes = jest.spyOn(services.documentStore, 'appendBytes');
    const extraEntries = {
      'project-1/photos/extra.jpg': strToU8('x'),
      '../outside.jpg': strToU8('x'),
    };

    await importArchive(zipWithChanges(extraEntries), services);

    expect(appendBytes.mock.calls.map(([path]) => path.split('/').at(-1))).toEqual([
      'photo-1.jpg',
      'photo-2.jpg',
    ]);
  });
});

describe('a rejected archive', () => {
  it.each([
    ['an empty file', 'notBackup', new Uint8Array()],
    ['a PDF', 'notBackup', strToU8('%PDF-1.7'.repeat(10))],
    ['another zip file', 'notBackup', zipSync({ 'plan.dxf': strToU8('x') })],
    ['a truncated download', 'damaged', BACKUP_BYTES.subarray(0, 2000)],
    [
      'a changed byte in a photo',
      'damaged',
      BACKUP_BYTES.with(Buffer.from(BACKUP_BYTES).indexOf(PHOTO_ENTRY) + 100, 99),
    ],
    [
      'an invalid plan',
      'damaged',
      zipWithChanges({ [PROJECT_ENTRY]: encodeJson({ ...fixture, rooms: [] }) }),
    ],
    [
      'a plan in Latin-1',
      'damaged',
      zipWithChanges({ [PROJECT_ENTRY]: strToU8(JSON.stringify(fixture), true) }),
    ],
    ['a missing photo', 'incomplete', zipWithChanges({ [PHOTO_ENTRY]: null })],
    [
      'a missing second project',
      'incomplete',
      zipWithChanges({
        'cornerwise-backup.json': encodeJson({ backupVersion: 1, projectCount: 2 }),
      }),
    ],
    [
      'a newer manifest',
      'newerVersion',
      zipWithChanges({ 'cornerwise-backup.json': encodeJson({ backupVersion: 2 }) }),
    ],
    [
      'a newer plan',
      'newerVersion',
      zipWithChanges({ [PROJECT_ENTRY]: encodeJson({ formatVersion: 2 }) }),
    ],
    [
      '2001 rooms',
      'roomLimit',
      zipWithChanges({
        [PROJECT_ENTRY]: encodeJson({ ...fixture, rooms: Array(2001).fill(fixture.rooms[3]) }),
      }),
    ],
    [
      'more than 500 MB',
      'backupSizeLimit',
      setDeclaredSize(BACKUP_BYTES, PHOTO_ENTRY, 500_000_000),
    ],
    [
      'a plan of more than 50 MB',
      'jsonSizeLimit',
      setDeclaredSize(BACKUP_BYTES, PROJECT_ENTRY, 50_000_001),
    ],
    ['a password', 'encrypted', readArchive('infoZipPassword.zip')],
    ['LZMA compression', 'unsupportedCompression', readArchive('sevenZipLzma.zip')],
  ])('with %s is reported as %s', async (_, expectedReason, bytes) => {
    expect(await importArchive(bytes)).toBe(expectedReason);
  });

  it('expands to no more than its declared size', async () => {
    const services = createTestServices();
    const appendBytes = jest.spyOn(services.documentStore, 'appendBytes');
    const bytes = setDeclaredSize(
      zipWithChanges({ [PHOTO_ENTRY]: new Uint8Array(1_000_000) }),
      PHOTO_ENTRY,
      1000,
    );

    expect(await importArchive(bytes, services)).toBe('damaged');
    expect(appendBytes.mock.calls.filter(([path]) => path.endsWith('photo-2.jpg'))).toEqual([]);
  });
});

describe.each(['version1.zip', 'infoZip64.zip', 'jar.zip'])('random damage to %s', (fileName) => {
  const archiveBytes = readArchive(`readable/${fileName}`);
  const offsetArbitrary = fc.noBias(fc.nat(archiveBytes.length - 1));

  it('is rejected or changes nothing that is imported', async () => {
    const property = fc.asyncProperty(
      offsetArbitrary,
      fc.integer({ min: 1, max: 4 }),
      fc.nat(255),
      async (offset, byteCount, value) => {
        const result = await importArchive(
          archiveBytes.slice().fill(value, offset, offset + byteCount),
        );

        if (typeof result !== 'string') expect(result).toEqual([getImportedFixture()]);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('is rejected when it truncates the file', async () => {
    const property = fc.asyncProperty(offsetArbitrary, async (length) => {
      expect(await importArchive(archiveBytes.subarray(0, length))).toMatch(
        /^(damaged|notBackup)$/,
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
