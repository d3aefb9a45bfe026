import { hash } from 'node:crypto';

/** Random choices that follow from their labels alone, so that one rider's never shift another's. */
export function createDice(...labels) {
  let rolls = 0;
  const fraction = () => parseInt(hash('sha1', `${labels} ${rolls++}`).slice(0, 8), 16) / 2 ** 32;
  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  const pick = (items) => items[between(0, items.length - 1)];
  return {
    between,
    pick,
    chance: (share) => fraction() < share,
    /** A name of `{name: whole weight}`. */
    weighted: (weights) => pick(byWeight(weights)),
    shuffled: (items) =>
      items
        .map((item) => ({ item, place: fraction() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}

export const byWeight = (weights) =>
  Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
