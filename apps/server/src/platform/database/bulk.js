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

function recordset(table, rows) {
  const names = Object.keys(rows[0]);
  const columns = names.map(toSqlName);
  const records = rows.map((row) => {
    const record = {};
    names.forEach((name, index) => (record[columns[index]] = row[name]));
    return record;
  });
  return {
    names,
    source: `json_populate_recordset(null::${quoted(table)}, $1)`,
    values: [JSON.stringify(records)],
  };
}

function insertion(table, rows, suffix) {
  const { names, source, values } = recordset(table, rows);
  const list = names.map(quoted).join(', ');
  return [`insert into ${quoted(table)} (${list}) select ${list} from ${source} ${suffix}`, values];
}

/** Inserts rows that all have the first one's fields, in order. `suffix` is SQL text for `on conflict`. */
export async function insertMany(db, table, rows, suffix = '') {
  if (rows.length > 0) await db.send(...insertion(table, rows, suffix));
}

/** `insertMany` for a suffix that ends in `returning`. */
export const insertManyReturning = async (db, table, rows, suffix) =>
  rows.length > 0 ? db.fetch(...insertion(table, rows, suffix)) : [];

/** Sets the other fields of rows that all have the first one's fields, found by `keys`. */
export async function updateMany(db, table, rows, keys = ['id']) {
  if (rows.length === 0) return;
  const { names, source, values } = recordset(table, rows);
  const changes = names.filter((name) => !keys.includes(name)).map(quoted);
  const assignments = changes.map((column) => `${column} = fresh.${column}`).join(', ');
  const match = keys.map((key) => `stored.${quoted(key)} = fresh.${quoted(key)}`).join(' and ');
  // The second test makes every plan go straight to these rows, however it joins.
  const where = `${match} and stored.${quoted(keys[0])} = any($2)`;
  await db.send(`update ${quoted(table)} stored set ${assignments} from ${source} fresh where ${where}`, [
    ...values,
    rows.map((row) => row[keys[0]]),
  ]);
}
