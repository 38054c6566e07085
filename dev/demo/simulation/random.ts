import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator. The same `seed` gives the same sequence. */
export function createRandom(seed: string) {
  const hash = createHash('sha256').update(seed).digest().readUInt32BE();
  let state = (hash % (MODULUS - 1)) + 1;

  function getNumber(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + ((maximum - minimum) * state) / MODULUS;
  }

  return {
    getNumber,
    getBoolean: (probability: number) => getNumber(0, 1) < probability,
    getItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(getNumber(0, items.length))] as Item,
  };
}
