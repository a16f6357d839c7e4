import { randomLcg } from 'd3-random';

export interface Random {
  /** Includes both ends. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  const getFraction = randomLcg(seed);
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
