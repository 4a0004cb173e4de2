/** Compares by UTF-16 code units, which is much faster on Hermes than a collator. */
export function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
