import { sql } from 'kysely';

// A list travels as one parameter, so a statement's text and cost to plan do not grow with it.

export const isAnyOf = (column, values) => sql`${sql.ref(column)} = any(${values})`;

const sqlNames = new Map();
function toSqlName(name) {
  if (!sqlNames.has(name))
    sqlNames.set(
      name,
      name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
    );
  return sqlNames.get(name);
}
const quoted = (name) => `"${toSqlName(name)}"`;

/** Gives a function that names a row's fields as their columns, keeping only `names`. */
function asRecord(names) {
  const columns = names.map(toSqlName);
  const shape = { ...Object.fromEntries(columns.map((column) => [column, null])) };
  return (row) => {
    const record = { ...shape };
    for (let index = 0; index < names.length; index += 1) record[columns[index]] = row[names[index]];
    return record;
  };
}

const writers = new Map();

/** The `{text, toRecord}` that writes these fields, made once. */
function writerFor(purpose, names, writeText) {
  const key = `${purpose} ${names}`;
  if (!writers.has(key)) writers.set(key, { text: writeText(), toRecord: asRecord(names) });
  return writers.get(key);
}

function insertion(table, rows, suffix) {
  const names = Object.keys(rows[0]);
  const { text, toRecord } = writerFor(`insert ${table} ${suffix}`, names, () => {
    const list = names.map(quoted).join(', ');
    const source = `json_populate_recordset(null::${quoted(table)}, $1)`;
    return `insert into ${quoted(table)} (${list}) select ${list} from ${source} ${suffix}`;
  });
  return [text, [JSON.stringify(rows.map(toRecord))]];
}

/** Cuts a list wherever a row has other fields than the one before it. */
function splitByFields(rows) {
  const lists = [];
  let names;
  for (const row of rows) {
    const own = Object.keys(row);
    if (
      own.length !== names?.length ||
      !own.every((name, at) => name === names[at] || names.includes(name))
    ) {
      names = own;
      lists.push([]);
    }
    lists.at(-1).push(row);
  }
  return lists;
}

/**
 * Inserts rows in order, with one statement for each stretch that has the same fields. A field that a row
 * lacks gets its column's default. `suffix` is SQL text for `on conflict`.
 */
export async function insertMany(db, table, rows, suffix = '') {
  await Promise.all(splitByFields(rows).map((alike) => db.send(...insertion(table, alike, suffix))));
}

/** `insertMany` for a suffix that ends in `returning`. */
export async function insertManyReturning(db, table, rows, suffix) {
  const inserting = splitByFields(rows).map((alike) => db.fetch(...insertion(table, alike, suffix)));
  return (await Promise.all(inserting)).flat();
}

function update(table, rows, keys) {
  const names = Object.keys(rows[0]).filter((name) => !keys.includes(name));
  // Each stored row looks its changes up. A join would be planned badly for a table that was once small.
  const { text, toRecord } = writerFor(`update ${table} ${keys}`, names, () => {
    const list = names.map(quoted).join(', ');
    const key = `concat_ws(' ', ${keys.map((name) => `stored.${quoted(name)}`).join(', ')})`;
    return `update ${quoted(table)} stored
      set (${list}) = (select ${list} from jsonb_populate_record(null::${quoted(table)}, $1::jsonb -> ${key}))
      where ${quoted(keys[0])} = any($2) and $1::jsonb ? ${key}`;
  });
  // With no prototype it is a plain table, so V8 builds no new class for each id.
  const changes = Object.create(null);
  for (const row of rows) changes[keys.map((name) => row[name]).join(' ')] = toRecord(row);
  return [text, [JSON.stringify(changes), rows.map((row) => row[keys[0]])]];
}

/** Sets each row's other fields on the stored row that has its `keys`: ids or text. */
export async function updateMany(db, table, rows, keys = ['id']) {
  await Promise.all(splitByFields(rows).map((alike) => db.send(...update(table, alike, keys))));
}
