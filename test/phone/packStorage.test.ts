import { File, Paths } from 'expo-file-system';

import { createPackStorage } from '~/platform/expo/packStorage';
import { isStorageFullError } from '~/platform/isStorageFullError';

jest.mock('expo-sqlite', () => ({}));

const BYTES = Uint8Array.of(1, 2, 3, 4);

const storage = createPackStorage();

function throwOnNextWrite(message) {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error(message);
  });
}

function getWriteError(fileName) {
  return storage.writeFile(fileName, BYTES).catch((error) => error);
}

afterEach(() => jest.restoreAllMocks());

it('replaces an existing file', async () => {
  await storage.writeFile('replaced.webp', Uint8Array.of(9));

  await storage.writeFile('replaced.webp', BYTES);

  expect(await storage.readFile('replaced.webp')).toEqual(BYTES);
});

it('stores no truncated file when Android writes only a part without an error', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.subarray(0, 2));
  });

  const error = await getWriteError('truncated.webp');

  expect(isStorageFullError(error)).toBe(true);
  expect(await storage.readFile('truncated.webp')).toBeNull();
});

it('recognises a full volume when iOS describes it in German', async () => {
  throwOnNextWrite('Die Datei konnte nicht gesichert werden.');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);

  expect(isStorageFullError(await getWriteError('full.webp'))).toBe(true);
});

it('passes on a write error while the volume has space', async () => {
  throwOnNextWrite('Permission denied');

  expect(await getWriteError('denied.webp')).toMatchObject({ message: 'Permission denied' });
});

it('refuses to open a missing database, which expo-sqlite would create', async () => {
  await expect(storage.openDatabase('missing.db')).rejects.toThrow('does not exist');
});
