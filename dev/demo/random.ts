const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type Random = () => number;

/** A Lehmer generator: the same seed gives the same numbers, from 0 up to 1. */
export function createRandom(seed: number): Random {
  let state =
    ((Math.abs(Math.trunc(seed)) * 1_000_003 + 12_345) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export const between = (random: Random, min: number, max: number) =>
  min + Math.floor(random() * (max - min + 1));

export const oneOf = <T>(random: Random, items: readonly T[]) =>
  items[between(random, 0, items.length - 1)] as T;
