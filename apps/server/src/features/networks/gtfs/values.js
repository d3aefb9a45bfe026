const MAX_NAME_LENGTH = 120;

export const asName = (text = '') => text.replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH).toWellFormed();

/** For a column of 0 and 1, which a spreadsheet may write as 1.0. */
export const isOne = (text) => Number(text) === 1;

export function readDegrees({ values, fail }, column, limit) {
  const text = values[column] ?? '';
  if (/^[-+]?[\d.]+(e[-+]?\d+)?$/i.test(text) && Math.abs(text) <= limit) return Number(text);
  throw fail(`${column} must be a number up to ${limit}, with a dot for decimals, not "${text}".`);
}

export function readSequence({ values, fail }, column) {
  // A spreadsheet may write 2 as 2.0, but its 1.000 is a thousand.
  if (/^\d+(\.00?)?$/.test(values[column])) return Number(values[column]);
  throw fail(`${column} must be a whole number with no thousands mark, not "${values[column]}".`);
}

export function addOnce(known, { values, fail }, idColumn, item) {
  const id = values[idColumn];
  if (known.has(id)) throw fail(`${idColumn} "${id}" stands on an earlier line too.`);
  known.set(id, item);
}

export function lookUp(known, { values, fail }, idColumn, file) {
  if (known.has(values[idColumn])) return known.get(values[idColumn]);
  throw fail(`${idColumn} "${values[idColumn]}" is not in ${file}.`);
}
