import pg from 'pg';
import { createRowReader } from './parsers.js';
import { createNamer, getTypeParser, runStatement, withinTimeLimit } from './statements.js';

// Prepared apart from the ordinary statements, so that neither is handed a plan made for the other.
const nameOf = createNamer('pipelined');

/**
 * A custom query, as pg-cursor is. Its statements go in one packet, come back in one, and succeed or fail
 * together. With pg's own pipeline the database describes and flushes each, which costs more than the statement.
 *
 * @param readers how to read the rows of each statement that this connection has prepared
 */
class RoundTrip {
  #results = [];
  #rows = [];

  constructor(statements, readers, resolve, reject) {
    Object.assign(this, { statements, readers, resolve, handleError: reject });
  }

  get #current() {
    return this.statements[this.#results.length];
  }

  submit(connection) {
    connection.stream.cork();
    for (const statement of this.statements) {
      const { text, values, isFixed } = statement;
      const name = isFixed ? nameOf(text) : '';
      const isPrepared = isFixed && this.readers.has(text);
      if (isPrepared) {
        statement.readRow = this.readers.get(text);
      } else {
        // A round trip that failed may have got as far as preparing it.
        if (isFixed) connection.close({ type: 'S', name });
        connection.parse({ name, text });
      }
      connection.bind({ statement: name, values });
      if (!isPrepared) connection.describe({ type: 'P' });
      connection.execute();
    }
    connection.sync();
    connection.stream.uncork();
  }

  handleRowDescription({ fields }) {
    this.#current.readRow = createRowReader(fields, ({ dataTypeID }) => getTypeParser(dataTypeID));
  }

  handleDataRow({ fields }) {
    this.#rows.push(fields);
  }

  handleCommandComplete({ text: tag }) {
    const { text, isFixed, readRow } = this.#current;
    if (isFixed) this.readers.set(text, readRow);
    this.#results.push({ rows: this.#rows, readRow, count: Number(tag.slice(tag.lastIndexOf(' '))) || 0 });
    this.#rows = [];
  }

  handleReadyForQuery() {
    this.resolve(this.#results);
  }
}

/** Text with no values may be several statements, which only the simple protocol takes. */
const isScript = ({ values, isFixed }) => !isFixed && values.length === 0;

/** Gives `run(statement)` for a pipelined transaction. Statements run in order, and those of one turn together. */
export function createPipelinedRunner(client) {
  const readers = new Map();
  const waiting = [];
  let isSending = false;

  const sendScript = async ([script]) => [await runStatement(client, script)];

  async function sendTogether(statements) {
    const answer = new Promise((resolve, reject) => {
      client.query(new RoundTrip(statements, readers, resolve, reject));
    });
    const areFixed = statements.every(({ isFixed }) => isFixed);
    const results = await (areFixed ? withinTimeLimit(client, answer) : answer);
    return results.map(({ rows, readRow, count }) => ({ rows: readRow ? rows.map(readRow) : rows, count }));
  }

  async function sendWaiting() {
    while (waiting.length > 0) {
      const scriptAt = waiting.findIndex(isScript);
      const statements = waiting.splice(0, scriptAt === -1 ? waiting.length : Math.max(1, scriptAt));
      await (scriptAt === 0 ? sendScript : sendTogether)(statements).then(
        (results) => statements.forEach(({ resolve }, index) => resolve(results[index])),
        (error) => statements.forEach(({ reject }) => reject(error)),
      );
      await endOfTurn();
    }
    isSending = false;
  }

  return ({ text, values: given, isFixed }) =>
    new Promise((resolve, reject) => {
      const values = given.map(pg.utils.prepareValue);
      waiting.push({ text, values, isFixed, resolve, reject, readRow: undefined });
      if (isSending) return;
      isSending = true;
      endOfTurn().then(sendWaiting);
    });
}

// A tick queued from a promise runs once every pending promise has.
const endOfTurn = () => new Promise((resolve) => queueMicrotask(() => process.nextTick(resolve)));
