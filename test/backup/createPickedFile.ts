export function createPickedFile(text: string, overrides = {}) {
  return {
    name: 'florula-backup.json',
    sizeBytes: Buffer.byteLength(text),
    readText: async () => text,
    ...overrides,
  };
}
