import { sql } from 'kysely';

// A list travels as one parameter, so a statement's text and cost to plan do not grow with it.

export const isAnyOf = (column, values) => sql`${sql.ref(column)} = any(${values})`;

const toColumn = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function recordset(table, rows) {
  const names = Object.keys(rows[0]);
  const columns = names.map(toColumn);
  const records = rows.map((row) => {
    const record = {};
    names.forEach((name, index) => (record[columns[index]] = row[name]));
    return record;
  });
  const source = sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
  return { columns: columns.map((column) => `"${column}"`), source };
}

/** Inserts rows that all have the first one's fields, in order. `suffix` is for `on conflict`. */
export async function insertMany(db, table, rows, suffix = sql``) {
  if (rows.length === 0) return [];
  const { columns, source } = recordset(table, rows);
  const list = sql.raw(columns.join(', '));
  const statement = sql`insert into ${sql.table(table)} (${list}) select ${list} from ${source} ${suffix}`;
  return (await statement.execute(db)).rows;
}

/** Sets the other fields of rows that all have the first one's fields, found by `keys`. */
export async function updateMany(db, table, rows, keys = ['id']) {
  if (rows.length === 0) return;
  const { columns, source } = recordset(table, rows);
  const keyColumns = keys.map((key) => `"${toColumn(key)}"`);
  const changes = columns.filter((column) => !keyColumns.includes(column));
  const assignments = sql.raw(changes.map((column) => `${column} = fresh.${column}`).join(', '));
  const match = sql.raw(keyColumns.map((column) => `stored.${column} = fresh.${column}`).join(' and '));
  const statement = sql`update ${sql.table(table)} stored set ${assignments} from ${source} fresh where ${match}`;
  await statement.execute(db);
}
