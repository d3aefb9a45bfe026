const [BIGINT, DATE, TIMESTAMPTZ, NUMERIC] = [20, 1082, 1184, 1700];

/** Both engines give rows as the API sends them: plain numbers, dates as written, instants as ISO text. */
export const parsers = {
  [BIGINT]: Number,
  [NUMERIC]: Number,
  [DATE]: (text) => text,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
};

const fieldNames = new Map();
function toFieldName({ name }) {
  if (!fieldNames.has(name))
    fieldNames.set(
      name,
      name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
    );
  return fieldNames.get(name);
}

/** Objects with camel-case fields, from a result whose rows are arrays. */
export function toObjects({ fields = [], rows = [] }) {
  const names = rows.length > 0 ? fields.map(toFieldName) : [];
  const shape = Object.fromEntries(names.map((name) => [name, null]));
  return rows.map((values) => {
    const row = { ...shape };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  });
}
