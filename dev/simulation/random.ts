import { createRandom } from '../createRandom';

export interface Random {
  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  /** Undefined for an empty array. */
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

export function createSimulationRandom(seed: number): Random {
  // Consecutive seeds would give the generator similar first values.
  const nextNumber = createRandom(Math.imul(seed, 0x9e3779b1) ^ (seed << 16));
  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextNumber() * (max - min + 1));
  return {
    nextInteger,
    nextBoolean: (probability) => nextNumber() < probability,
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
  };
}
