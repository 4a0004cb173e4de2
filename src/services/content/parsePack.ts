import { number, object, string } from 'yup';

import { ContentError } from './ContentError';
import {
  CONTENT_DATABASE_PATH,
  type PackIndex,
  type PackManifest,
  type PackMember,
} from './packLayout';

const SUPPORTED_FORMAT_VERSION = 1;
/** A member is held in memory while it is verified. */
const MAX_MEMBER_BYTES = 64e6;
const SHA256_PATTERN = /^[0-9a-f]{64}$/;
/** Relative, with an extension, and no segment starts with a dot. */
const MEMBER_PATH_PATTERN = /^([\w-][\w.-]*\/)*[\w-][\w.-]*\.[a-z0-9]+$/;

const formatSchema = object({ formatVersion: number().integer().min(1).required() }).required();
const manifestSchema = formatSchema.shape({
  version: string().required(),
  fileCount: number().integer().min(1).required(),
  totalBytes: number().integer().min(1).required(),
  sha256: string().matches(SHA256_PATTERN).required(),
});

export function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new ContentError('invalidResponse', `Expected JSON: ${error}`);
  }
}

export function parseManifest(bytes: Uint8Array): PackManifest {
  const value = decodeJson(bytes);
  // Checked first, because a later format may have other fields.
  if (formatSchema.isValidSync(value) && value.formatVersion > SUPPORTED_FORMAT_VERSION) {
    throw new ContentError(
      'appOutdated',
      `formatVersion is ${value.formatVersion}; expected ${SUPPORTED_FORMAT_VERSION}`,
    );
  }
  try {
    return manifestSchema.validateSync(value, { strict: true });
  } catch (error) {
    throw new ContentError('invalidResponse', `Invalid manifest: ${error}`);
  }
}

// Not a yup schema, which is too slow for thousands of entries on Hermes.
function isValidMember(member: PackMember | null): boolean {
  return (
    typeof member?.path === 'string' &&
    MEMBER_PATH_PATTERN.test(member.path) &&
    typeof member.sha256 === 'string' &&
    SHA256_PATTERN.test(member.sha256) &&
    Number.isSafeInteger(member.offset) &&
    member.offset >= 0 &&
    Number.isInteger(member.sizeBytes) &&
    member.sizeBytes > 0 &&
    member.sizeBytes <= MAX_MEMBER_BYTES
  );
}

export function parseIndex(bytes: Uint8Array, manifest: PackManifest): PackIndex {
  const files = (decodeJson(bytes) as Partial<PackIndex> | null)?.files;
  if (!Array.isArray(files) || files.length !== manifest.fileCount) {
    throw new ContentError('invalidPack', `Expected ${manifest.fileCount} files in the index`);
  }
  for (const member of files) {
    if (!isValidMember(member)) {
      throw new ContentError('invalidPack', `Invalid index entry ${JSON.stringify(member)}`);
    }
  }
  if (!files.some((member) => member.path === CONTENT_DATABASE_PATH)) {
    throw new ContentError('invalidPack', `The index lacks ${CONTENT_DATABASE_PATH}`);
  }
  return { files };
}
