import type { components } from '~/api/schema';

export type PackManifest = components['schemas']['Manifest'];
export type PackIndex = components['schemas']['PackIndex'];
export type PackMember = components['schemas']['PackIndexEntry'];

/** Written last: the pack that this file names is the installed one. */
export const MANIFEST_FILE_NAME = 'manifest.json';
export const CONTENT_DATABASE_PATH = 'content.db';

export function getIndexFileName(manifest: PackManifest): string {
  return `${manifest.sha256}.json`;
}

/** Members are stored under their checksum, so two versions of a pack can share the directory. */
export function getMemberFileName(member: PackMember): string {
  return member.sha256 + member.path.slice(member.path.lastIndexOf('.'));
}
