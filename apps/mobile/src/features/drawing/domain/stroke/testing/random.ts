export type Random = ReturnType<typeof createRandom>;

/** A seeded source of numbers: the same seed gives the same stroke. */
export function createRandom(seed: number) {
  let state = seed;
  function unit() {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  }
  return {
    between: (low: number, high: number) => low + (high - low) * unit(),
    chance: (probability: number) => unit() < probability,
    pick: <T>(choices: readonly T[]) =>
      choices[Math.floor(unit() * choices.length)]!,
    normal: () =>
      Math.sqrt(-2 * Math.log(1 - unit())) * Math.cos(2 * Math.PI * unit()),
  };
}
