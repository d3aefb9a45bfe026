export const indexBy = (items, keyOf) => new Map(items.map((item) => [keyOf(item), item]));

/** A function from a key to its items; a key with none gives an empty list. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return (key) => groups.get(key) ?? [];
}

export const distinct = (items) => [...new Set(items)];

export const slicesOf = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) => items.slice(n * size, (n + 1) * size));
