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

const asGiven = () => (value) => value;

/** Gives a function from a row's values, as an array, to an object with camel-case fields. */
export function createRowReader(fields, parserOf = asGiven) {
  const [names, parse] = [fields.map(toFieldName), fields.map(parserOf)];
  const shape = { ...Object.fromEntries(names.map((name) => [name, null])) };
  return (values) => {
    const row = { ...shape };
    for (let index = 0; index < names.length; index += 1)
      row[names[index]] = values[index] === null ? null : parse[index](values[index]);
    return row;
  };
}

export const toObjects = ({ fields, rows }) => (rows?.length > 0 ? rows.map(createRowReader(fields)) : []);
