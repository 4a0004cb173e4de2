/** Whether one inserted, missing or replaced letter, or one swap of neighbours, turns `a` into `b`. */
export function isOneTypoApart(a: string, b: string): boolean {
  if (a === b) return false;
  let index = 0;
  while (a[index] === b[index]) index++;
  const hasEqualRest = (aOffset: number, bOffset: number) =>
    a.slice(index + aOffset) === b.slice(index + bOffset);
  const isSwap = a[index] === b[index + 1] && a[index + 1] === b[index] && hasEqualRest(2, 2);
  return isSwap || hasEqualRest(1, 1) || hasEqualRest(1, 0) || hasEqualRest(0, 1);
}
