export type Random = ReturnType<typeof seededRandom>;

/** A Lehmer generator: the same seed lives the same life. */
export function seededRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = 1 + ((seed * 2654435761) % (MODULUS - 1));
  const next = () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    below,
    chance: (probability: number) => next() < probability,
    pick: <T>(options: readonly T[]) => options[below(options.length)],
  };
}
