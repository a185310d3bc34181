/** Numbers in [0, 1) that repeat for a seed: a Lehmer generator. */
export function seededRandom(seed: number): () => number {
  const MODULUS = 2 ** 31 - 1;
  let state = ((Math.abs(Math.trunc(seed)) * 7919 + 104_729) % (MODULUS - 1)) + 1;
  return () => (state = (state * 48_271) % MODULUS) / MODULUS;
}
