import { openInstalledPack } from '~/services/content/installedPack';
import { installPack } from '~/services/content/installPack';
import { getMemberFileName } from '~/services/content/packLayout';

import { createFakeContentServer } from '../fakes/fakeContentServer';
import { createMemoryPackStorage } from '../fakes/memoryPackStorage';
import { createPack, encodeText, getInstalledFiles, hashBytes } from '../packs';

const MEMBER_BYTES = 1000;
const CHUNK_BYTES = 300;

export function createMemberBytes(label: string) {
  return encodeText(label.padEnd(MEMBER_BYTES, `${label}.`));
}

/** Ten members: content.db, then images/2.webp to images/10.webp. */
export function createSmallPack(label = 'first') {
  const paths = ['content.db', ...[2, 3, 4, 5, 6, 7, 8, 9, 10].map((id) => `images/${id}.webp`)];
  return createPack(new Map(paths.map((path) => [path, createMemberBytes(`${label} ${path}`)])));
}

export function getMember(pack, path: string) {
  return pack.index.files.find((member) => member.path === path);
}

export function getFileName(pack, path: string) {
  return getMemberFileName(getMember(pack, path));
}

/** Returns a server for `serverPack`, and adapters on which any file opens as an empty database. */
export function createInstallSetup(serverPack, installedPack?) {
  const server = createFakeContentServer(serverPack, CHUNK_BYTES);
  const packStorage = createMemoryPackStorage(installedPack && getInstalledFiles(installedPack));
  packStorage.openDatabase = async () => ({
    execute: async () => {},
    getRows: async () => [],
    close: async () => {},
  });
  const adapters = {
    apiUrl: 'https://api.florula.test',
    fetch: server.fetch,
    packStorage,
    computeSha256: async (bytes) => hashBytes(bytes),
  };
  return { server, adapters, files: packStorage.files };
}

export function stagePack(adapters, options = {}) {
  return installPack(adapters, {
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });
}

export async function installAndOpen(adapters, options = {}) {
  await stagePack(adapters, options);
  return openInstalledPack(adapters);
}
