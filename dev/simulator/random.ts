import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Both bounds are included. */
  nextInteger: (minimum: number, maximum: number) => number;
  nextFloat: (minimum: number, maximum: number) => number;
  nextBoolean: (probability: number) => boolean;
  nextHex: (byteLength: number) => string;
  /** Throws on an empty list. */
  pickItem: <Item>(items: readonly Item[]) => Item;
}

const FLOAT_STEP_COUNT = 2 ** 24;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds give correlated first values until the generator has jumped.
  generator.unsafeJump?.();
  const nextInteger = (minimum: number, maximum: number): number =>
    unsafeUniformIntDistribution(minimum, maximum, generator);
  const nextFloat = (minimum: number, maximum: number): number =>
    minimum + ((maximum - minimum) * nextInteger(0, FLOAT_STEP_COUNT - 1)) / FLOAT_STEP_COUNT;
  return {
    nextInteger,
    nextFloat,
    nextBoolean: (probability) => nextFloat(0, 1) < probability,
    nextHex: (byteLength) =>
      Array.from({ length: byteLength }, () =>
        nextInteger(1, 255).toString(16).padStart(2, '0'),
      ).join(''),
    pickItem: (items) => {
      const item = items[nextInteger(0, Math.max(0, items.length - 1))];
      if (item === undefined) throw new RangeError('pickItem needs at least one item');
      return item;
    },
  };
}
