const MOST_NAMED = 12;

export function someOf(names) {
  const named = names.slice(0, MOST_NAMED).join(', ');
  return names.length > MOST_NAMED ? `${named} and ${names.length - MOST_NAMED} more` : named;
}

/** A sentence that ends in these names, in a list to spread. With no names, the list is empty. */
export const noteOn = (names, opening) => (names.length > 0 ? [`${opening}: ${someOf(names)}.`] : []);
