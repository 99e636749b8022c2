const MODULUS = 2 ** 31 - 1;

/** Returns a Park–Miller generator of numbers in (0, 1), identical on the phone and the server. */
export function createRandomGenerator(seed: number): () => number {
  let state = (Math.abs(Math.round(seed)) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
