import { STALL_TIMEOUT_MS } from '~/services/content/contentRequests';
import { openInstalledPack } from '~/services/content/installedPack';
import { verifyPackFiles } from '~/services/content/packFiles';

import { changePack, encodeText, getInstalledFiles, hashFiles } from '../packs';
import {
  createInstallSetup,
  createMemberBytes,
  createSmallPack,
  getFileName,
  getMember,
  installAndOpen,
  stagePack,
} from './smallPacks';

jest.mock('~/db/content/readCatalog', () => ({ readCatalog: jest.fn(async () => ({})) }));

const pack = createSmallPack();
const update = changePack(pack, {
  'content.db': createMemberBytes('new database'),
  'images/5.webp': null,
  'images/11.webp': createMemberBytes('new image'),
});
const LOGIN_PAGE = encodeText('<html>Sign in to this network</html>');

function expectInstalled(files, expectedPack) {
  expect(hashFiles(files)).toEqual(hashFiles(getInstalledFiles(expectedPack)));
}

async function cutConnectionInFile7({ server, adapters }) {
  server.beforeChunk = (offset) => {
    if (offset > getMember(pack, 'images/7.webp').offset) throw new Error('Connection reset');
  };
  await expect(stagePack(adapters)).rejects.toMatchObject({ reason: 'unreachable' });
  server.beforeChunk = null;
  server.ranges = [];
}

afterEach(() => jest.useRealTimers());

describe('a first install', () => {
  it.each([1, 7, 1030, 50_000])('stores every member from chunks of %d bytes', async (size) => {
    const { server, adapters, files } = createInstallSetup(pack);
    server.chunkBytes = size;

    await installAndOpen(adapters);

    expectInstalled(files, pack);
  });

  it('fetches adjacent members with one request', async () => {
    const { server, adapters } = createInstallSetup(pack);

    await stagePack(adapters);

    expect(server.ranges).toHaveLength(1);
  });

  it('fetches members with the same bytes once', async () => {
    const copy = pack.bytesByPath.get('images/2.webp');
    const { server, adapters } = createInstallSetup(changePack(pack, { 'images/3.webp': copy }));

    await stagePack(adapters);

    expect(server.getRequestedPaths()).toHaveLength(9);
  });

  it('edge case 8: does not request files 1 to 6 again after an interruption in file 7', async () => {
    const setup = createInstallSetup(pack);
    await cutConnectionInFile7(setup);

    await stagePack(setup.adapters);

    expect(setup.server.getRequestedPaths()).toEqual(
      [7, 8, 9, 10].map((id) => `images/${id}.webp`),
    );
  });

  it('resumes the progress at the stored bytes', async () => {
    const setup = createInstallSetup(pack);
    await cutConnectionInFile7(setup);
    const onProgress = jest.fn();

    await stagePack(setup.adapters, { onProgress });

    expect(onProgress).toHaveBeenNthCalledWith(1, 6000, 10_000);
    expect(onProgress).toHaveBeenLastCalledWith(10_000, 10_000);
  });

  it('edge case 10: ends on the new version if the pack is replaced midway', async () => {
    const { server, adapters, files } = createInstallSetup(pack);
    const replacement = createSmallPack('second');
    // Two stored members split the download into three requests.
    for (const path of ['images/3.webp', 'images/6.webp']) {
      files.set(getFileName(pack, path), pack.bytesByPath.get(path));
    }
    adapters.fetch = (url, options) => {
      if (server.ranges.length === 1) server.pack = replacement;
      return server.fetch(url, options);
    };

    await installAndOpen(adapters);

    expectInstalled(files, replacement);
  });
});

describe('edge case 9: a wrong response to a Range request', () => {
  const getRangeHeaders = ({ start, end }) => ({ 'Content-Range': `bytes ${start}-${end}/99999` });

  it.each([
    ['200 with the whole pack', () => ({ bytes: pack.zipBytes }), 'invalidResponse'],
    ['416', () => ({ status: 416 }), 'refused'],
    ['503', () => ({ status: 503 }), 'refused'],
    ['a login page', () => ({ bytes: LOGIN_PAGE }), 'invalidResponse'],
    [
      'another range',
      () => ({ status: 206, headers: getRangeHeaders({ start: 0, end: 9 }), bytes: pack.zipBytes }),
      'invalidResponse',
    ],
    [
      'other bytes',
      (range) => ({ status: 206, headers: getRangeHeaders(range), bytes: pack.zipBytes }),
      'invalidResponse',
    ],
    [
      'a short body',
      (range) => ({ status: 206, headers: getRangeHeaders(range), bytes: LOGIN_PAGE }),
      'unreachable',
    ],
  ])('keeps the verified files and stores nothing on %s', async (_name, answerRange, reason) => {
    const setup = createInstallSetup(pack);
    await cutConnectionInFile7(setup);
    const filesBefore = hashFiles(setup.files);
    setup.server.answerRange = answerRange;

    await expect(stagePack(setup.adapters)).rejects.toMatchObject({ reason });

    expect(hashFiles(setup.files)).toEqual(filesBefore);
  });

  it('aborts the request instead of receiving the whole pack', async () => {
    const { server, adapters } = createInstallSetup(pack);
    server.answerRange = () => ({ bytes: pack.zipBytes });

    await stagePack(adapters).catch(() => {});

    const [, { signal }] = server.fetch.mock.calls.find(([url]) => url.includes('pack.zip'));
    expect(signal.aborted).toBe(true);
  });
});

describe('the stall timeout', () => {
  it('fails after 30 s without data', async () => {
    jest.useFakeTimers();
    const { server, adapters } = createInstallSetup(pack);
    server.holdAt(2000);
    const onError = jest.fn();
    stagePack(adapters).catch(onError);

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'stalled' }));
  });

  it('does not fail a slow download that keeps receiving data', async () => {
    jest.useFakeTimers();
    const { server, adapters } = createInstallSetup(pack);
    server.beforeChunk = () => new Promise((resolve) => setTimeout(resolve, STALL_TIMEOUT_MS - 1));

    const result = stagePack(adapters);
    await jest.runAllTimersAsync();

    await expect(result).resolves.toEqual(pack.manifest);
  });
});

describe('the storage check', () => {
  it('requests no member without room for the missing bytes and 0.2 GB', async () => {
    const { server, adapters } = createInstallSetup(pack);
    adapters.packStorage.freeBytes = 0.2e9 + 9999;

    await expect(stagePack(adapters)).rejects.toMatchObject({ reason: 'storageFull' });

    expect(server.ranges).toEqual([]);
  });

  it('counts only the remaining bytes on a retry', async () => {
    const setup = createInstallSetup(pack);
    await cutConnectionInFile7(setup);
    setup.adapters.packStorage.freeBytes = 0.2e9 + 4000;

    await expect(stagePack(setup.adapters)).resolves.toEqual(pack.manifest);
  });
});

describe('edge case 13: an unacceptable pack', () => {
  it.each(['../user.db', '/etc/passwd.txt', 'images/../../a.webp', 'a.b/../c', 'images\\a.webp'])(
    'refuses the index path %s and leaves the installed pack',
    async (path) => {
      const serverPack = changePack(pack, { [path]: createMemberBytes('intruder') });
      const { adapters, files } = createInstallSetup(serverPack, pack);

      await expect(stagePack(adapters)).rejects.toMatchObject({ reason: 'invalidPack' });

      expectInstalled(files, pack);
    },
  );

  it.each([
    [{ formatVersion: 2, sha256: undefined }, 'appOutdated'],
    [{ sha256: '../user' }, 'invalidResponse'],
    [{ sha256: 'a'.repeat(64) }, 'invalidResponse'],
    [{ fileCount: 3 }, 'invalidPack'],
  ])('refuses a manifest with %j as %s', async (overrides, reason) => {
    const { adapters, files } = createInstallSetup(changePack(update, {}, overrides), pack);

    await expect(stagePack(adapters)).rejects.toMatchObject({ reason });

    expectInstalled(files, pack);
  });

  it('refuses a pack without content.db', async () => {
    const { adapters } = createInstallSetup(changePack(pack, { 'content.db': null }));

    await expect(stagePack(adapters)).rejects.toMatchObject({ reason: 'invalidPack' });
  });
});

describe('an update', () => {
  it('fetches only the differing files', async () => {
    const { server, adapters } = createInstallSetup(update, pack);

    await stagePack(adapters);

    expect(server.getRequestedPaths()).toEqual(['content.db', 'images/11.webp']);
  });

  it('leaves every file of the pack in use until the next opening', async () => {
    const { adapters, files } = createInstallSetup(update, pack);

    await stagePack(adapters);

    expect(hashFiles(files)).toMatchObject(hashFiles(getInstalledFiles(pack)));
  });

  it('removes the old files when it is opened', async () => {
    const { adapters, files } = createInstallSetup(update, pack);

    await installAndOpen(adapters);

    expectInstalled(files, update);
  });

  it('falls back to the pack in use if its database cannot be read', async () => {
    const { adapters } = createInstallSetup(update, pack);
    await stagePack(adapters);
    jest
      .requireMock('~/db/content/readCatalog')
      .readCatalog.mockRejectedValueOnce(new Error('no such table'));

    const { manifest } = await openInstalledPack(adapters);

    expect(manifest).toEqual(pack.manifest);
  });
});

describe('a repair', () => {
  it('fetches only the deleted, the altered and the truncated file', async () => {
    const { server, adapters, files } = createInstallSetup(pack, pack);
    files.delete(getFileName(pack, 'images/3.webp'));
    files.set(getFileName(pack, 'images/6.webp'), createMemberBytes('altered'));
    files.set(getFileName(pack, 'content.db'), pack.bytesByPath.get('content.db').slice(0, 10));

    await verifyPackFiles(adapters, pack, new AbortController().signal, () => {});
    await installAndOpen(adapters);

    expect(server.getRequestedPaths()).toEqual(['content.db', 'images/3.webp', 'images/6.webp']);
    expectInstalled(files, pack);
  });
});
