import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  getIndexFileName,
  getMemberFileName,
  MANIFEST_FILE_NAME,
  type PackMember,
  sumMemberBytes,
} from '~/services/content/packLayout';

const PACK_DIRECTORY = process.env.PACK_DIRECTORY || 'build/pack';
const SYNTHETIC_MEMBER_BYTES = 4e6;
/** Beyond the end of the built pack. */
const SYNTHETIC_START_OFFSET = 1e10;

interface MockOptions {
  /** Whether the pack starts with the members of the built pack, which the preview has installed. */
  hasBuiltMembers?: boolean;
  /** The number of 4 MB members to add. */
  addedCount?: number;
  /** The number of added members that arrive. Requests for the others are never answered. */
  servedCount?: number;
  responseDelayMs?: number;
  formatVersion?: number;
}

const hashBytes = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');
const createMemberBytes = (index: number) => Buffer.alloc(SYNTHETIC_MEMBER_BYTES, index);

async function readBuiltRange(start: number, end: number) {
  const file = await open(path.join(PACK_DIRECTORY, 'pack.zip'));
  const { buffer } = await file.read({ buffer: Buffer.alloc(end - start + 1), position: start });
  await file.close();
  return buffer;
}

/** Answers the page's requests to /content/ in place of the API. */
export async function mockContentApi(page: Page, options: MockOptions) {
  const { hasBuiltMembers, addedCount = 0, servedCount = 0, formatVersion = 1 } = options;
  const builtIndexBytes = readFileSync(path.join(PACK_DIRECTORY, 'index.json'));
  const addedMembers: PackMember[] = Array.from({ length: addedCount }, (_, index) => ({
    path: index === 0 && !hasBuiltMembers ? 'content.db' : `added/${index}.webp`,
    offset: SYNTHETIC_START_OFFSET + index * SYNTHETIC_MEMBER_BYTES,
    sizeBytes: SYNTHETIC_MEMBER_BYTES,
    sha256: hashBytes(index < servedCount ? createMemberBytes(index) : Buffer.from(`${index}`)),
  }));
  const builtMembers = hasBuiltMembers ? JSON.parse(builtIndexBytes.toString()).files : [];
  const files = [...builtMembers, ...addedMembers];
  const indexBytes = addedCount > 0 ? Buffer.from(JSON.stringify({ files })) : builtIndexBytes;
  const sha256 = hashBytes(indexBytes);
  const manifest = {
    version: sha256.slice(0, 12),
    fileCount: files.length,
    totalBytes: sumMemberBytes(files),
    sha256,
    formatVersion,
  };

  await page.route('**/content/manifest.json', (route) => route.fulfill({ json: manifest }));
  await page.route('**/content/index.json*', (route) => route.fulfill({ body: indexBytes }));
  await page.route('**/content/pack.zip*', async (route) => {
    const [start, end] = route.request().headers().range.match(/\d+/g)!.map(Number);
    const addedIndex = addedMembers.findIndex(({ offset }) => offset === start);
    if (addedIndex >= servedCount) return;
    await new Promise((resolve) => setTimeout(resolve, options.responseDelayMs ?? 0));
    await route.fulfill({
      status: 206,
      headers: {
        'Content-Range': `bytes ${start}-${end}/*`,
        'Access-Control-Expose-Headers': 'Content-Range',
      },
      body: addedIndex < 0 ? await readBuiltRange(start, end) : createMemberBytes(addedIndex),
    });
  });
}

/** Points every image of the installed pack to one file, so that a full check is quick. */
export async function shrinkInstalledPack(page: Page) {
  const readJson = (name: string) =>
    JSON.parse(readFileSync(path.join(PACK_DIRECTORY, name), 'utf8'));
  const [database, ...images]: PackMember[] = readJson('index.json').files;
  const files = [database, ...images.map((image) => ({ ...images[0], path: image.path }))];
  const indexBytes = Buffer.from(JSON.stringify({ files }));
  const manifest = { ...readJson('manifest.json'), sha256: hashBytes(indexBytes) };
  const indexFileName = getIndexFileName(manifest);
  const fileNames = [
    MANIFEST_FILE_NAME,
    indexFileName,
    ...files.slice(0, 2).map(getMemberFileName),
  ];

  await page.route('**/pack/', (route) => route.fulfill({ json: fileNames }));
  await page.route('**/manifest.json', (route) => route.fulfill({ json: manifest }));
  await page.route(`**/pack/${indexFileName}`, (route) => route.fulfill({ body: indexBytes }));
}
