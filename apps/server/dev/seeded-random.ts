export type Random = () => number;

/** A Lehmer generator: the same seed gives the same sequence of numbers from 0 up to 1. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((seed * 2_654_435) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
