/**
 * Serves what the preview's stand-ins read: the built pack as the phone would store it (/pack/),
 * SQLite's WebAssembly (/sql.js/) and, with --site, an exported preview.
 */
import { createReadStream, readFileSync, realpathSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';

import sirv from 'sirv';
import {
  getIndexFileName,
  getMemberFileName,
  MANIFEST_FILE_NAME,
  type PackIndex,
  type PackManifest,
} from '~/services/content/packLayout';

interface FileRange {
  filePath: string;
  start?: number;
  end?: number;
}

const { values: options } = parseArgs({
  options: { port: { type: 'string' }, site: { type: 'string' } },
});
const packDirectory = process.env.PACK_DIRECTORY || 'build/pack';
const serveSqlJs = sirv('node_modules/sql.js/dist');
const serveSite = options.site ? sirv(options.site) : undefined;
let rangesByFileName = new Map<string, FileRange>();

function readPackRanges(): Map<string, FileRange> {
  const directory = realpathSync(packDirectory);
  const manifestPath = path.join(directory, 'manifest.json');
  const indexPath = path.join(directory, 'index.json');
  const manifest: PackManifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  const index: PackIndex = JSON.parse(readFileSync(indexPath, 'utf8'));
  const ranges = new Map<string, FileRange>([
    [MANIFEST_FILE_NAME, { filePath: manifestPath }],
    [getIndexFileName(manifest), { filePath: indexPath }],
  ]);
  for (const member of index.files) {
    ranges.set(getMemberFileName(member), {
      filePath: path.join(directory, 'pack.zip'),
      start: member.offset,
      end: member.offset + member.sizeBytes - 1,
    });
  }
  return ranges;
}

function servePackFile(fileName: string, response: ServerResponse): void {
  if (fileName === '') {
    // Each page load starts with the listing, so a reload picks up a rebuilt pack.
    rangesByFileName = readPackRanges();
    response.end(JSON.stringify([...rangesByFileName.keys()]));
    return;
  }
  const range = rangesByFileName.get(fileName);
  if (!range) {
    response.writeHead(404).end();
    return;
  }
  createReadStream(range.filePath, { start: range.start, end: range.end })
    .on('error', () => response.destroy())
    .pipe(response);
}

createServer((request, response) => {
  const [, directoryName, fileName = ''] = request.url!.split('/');
  if (/^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(request.headers.origin ?? '')) {
    response.setHeader('Access-Control-Allow-Origin', request.headers.origin!);
  }
  if (directoryName === 'pack') {
    servePackFile(fileName, response);
  } else if (directoryName === 'sql.js') {
    request.url = `/${fileName}`;
    serveSqlJs(request, response);
  } else if (serveSite) {
    serveSite(request, response);
  } else {
    response.writeHead(404).end();
  }
}).listen(Number(options.port), '127.0.0.1');
