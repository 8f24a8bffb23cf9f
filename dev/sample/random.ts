export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A Park–Miller generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = ((Math.abs(seed) * 7919) % (modulus - 1)) + 1;

  function pickInteger(minimum: number, maximum: number): number {
    state = (state * 48_271) % modulus;
    return minimum + (state % (maximum - minimum + 1));
  }

  return {
    pickInteger,
    pickItem<Item>(items: readonly Item[]) {
      return items[pickInteger(0, items.length - 1)] as Item;
    },
  };
}
