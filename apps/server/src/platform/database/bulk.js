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

/** Inserts rows that all have the first one's fields, in order. `suffix` is SQL text for `on conflict`. */
export async function insertMany(db, table, rows, suffix = '') {
  if (rows.length > 0) await db.send(...insertion(table, rows, suffix));
}

/** `insertMany` for a suffix that ends in `returning`. */
export const insertManyReturning = async (db, table, rows, suffix) =>
  rows.length > 0 ? db.fetch(...insertion(table, rows, suffix)) : [];

/** Sets the other fields of rows that all have the first one's fields, found by `keys`: ids or text. */
export async function updateMany(db, table, rows, keys = ['id']) {
  if (rows.length === 0) return;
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
  await db.send(text, [JSON.stringify(changes), rows.map((row) => row[keys[0]])]);
}
