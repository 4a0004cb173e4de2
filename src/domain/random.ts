/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** A Lehmer generator: the same `seed` gives the same sequence on every engine. */
export function createSeededRandom(seed: number): RandomSource {
  const MODULUS = 2_147_483_647;
  const MULTIPLIER = 48_271;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
}

export function pickRandom<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)];
}

/** Returns up to `count` different items in random order. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: RandomSource,
): Item[] {
  const pool = [...items];
  const sampleSize = Math.min(count, pool.length);
  for (let index = 0; index < sampleSize; index++) {
    const pickedIndex = index + Math.floor(random() * (pool.length - index));
    const picked = pool[pickedIndex];
    pool[pickedIndex] = pool[index];
    pool[index] = picked;
  }
  return pool.slice(0, sampleSize);
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sampleItems(items, items.length, random);
}
