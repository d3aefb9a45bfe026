import pLimit from 'p-limit';
import pg from 'pg';
import { parsers, toObjects } from './parsers.js';

// Fixed statements find rows by key. Reports and migrations may take as long as they need.
const FIXED_STATEMENTS_MS = 15_000;

export const getTypeParser = (oid) => parsers[oid] ?? pg.types.getTypeParser(oid);

/** Gives a function from SQL text to the name that it is prepared under. */
export function createNamer(prefix) {
  const names = new Map();
  return (text) => {
    if (!names.has(text)) names.set(text, `${prefix}${names.size}`);
    return names.get(text);
  };
}

/** Cuts the connection if the answer to fixed statements does not come. */
export function withinTimeLimit(client, answer) {
  const timer = setTimeout(() => client.connection.stream.destroy(), FIXED_STATEMENTS_MS);
  return answer.finally(() => clearTimeout(timer));
}

const nameOf = createNamer('ordinary');

export async function runStatement(client, { text, values, isFixed }) {
  const answer = client.query({ text, values, rowMode: 'array', name: isFixed ? nameOf(text) : undefined });
  const last = [await (isFixed ? withinTimeLimit(client, answer) : answer)].flat().at(-1);
  return { rows: toObjects(last), count: last.rowCount ?? 0 };
}

/** Gives `run(statement)` for one connection. Each is sent when the one before it has been answered. */
export function createRunner(client) {
  const oneAtATime = pLimit(1);
  return (statement) => oneAtATime(() => runStatement(client, statement));
}
