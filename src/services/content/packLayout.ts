import type { components } from '~/api/schema';

export type PackManifest = components['schemas']['Manifest'];
export type PackIndex = components['schemas']['PackIndex'];
export type PackMember = components['schemas']['PackIndexEntry'];

/** Names the pack in use. */
export const MANIFEST_FILE_NAME = 'manifest.json';
/** Written last by a download: names a complete pack that is not in use yet. */
export const STAGED_MANIFEST_FILE_NAME = 'staged-manifest.json';
/** Exists from the start of a download until it is complete or the user pauses it. */
export const DOWNLOAD_MARKER_FILE_NAME = 'download-marker';
export const CONTENT_DATABASE_PATH = 'content.db';

export function getIndexFileName(manifest: PackManifest): string {
  return `${manifest.sha256}.json`;
}

/** Members are stored under their checksum, so two versions of a pack can share the directory. */
export function getMemberFileName(member: PackMember): string {
  return member.sha256 + member.path.slice(member.path.lastIndexOf('.'));
}

/** Returns one member for each stored file: members with the same bytes share a file. */
export function getMembersByFileName(index: PackIndex): Map<string, PackMember> {
  return new Map(index.files.map((member) => [getMemberFileName(member), member]));
}

export function sumMemberBytes(members: PackMember[]): number {
  return members.reduce((sum, member) => sum + member.sizeBytes, 0);
}
