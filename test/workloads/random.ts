export type Random = () => number

const MODULUS = 2 ** 31 - 1

/** Returns a seeded Park–Miller generator of numbers in 0–1. */
export const createRandom = (seed: number): Random => {
  let state = ((Math.abs(seed) * 7919 + 104_729) % (MODULUS - 1)) + 1
  const generateNumber = () => {
    state = (state * 48_271) % MODULUS
    return state / MODULUS
  }
  // The first outputs of neighbouring seeds are correlated.
  for (let index = 0; index < 4; index++) generateNumber()
  return generateNumber
}

export const pickItem = <Item>(random: Random, items: readonly Item[]): Item =>
  items[Math.floor(random() * items.length)]
