const MODULUS = 2 ** 31 - 1;

/** Numbers from 0 up to 1 that are the same on every run (Lehmer's generator). */
export function seededRandom(seed: number): () => number {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * 48271) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
}
