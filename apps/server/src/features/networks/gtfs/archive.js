import path from 'node:path';
import { unzipSync } from 'fflate';
import { readCsv } from '../../../platform/csvReader.js';
import { Refusal } from '../../../platform/refusal.js';

const MAX_UNPACKED_MB = 100;

export const badFeed = (problem, file, line) =>
  new Refusal('bad_feed', {
    message: [[file, line && `line ${line}`].filter(Boolean).join(' '), problem].filter(Boolean).join(': '),
    details: { file, line },
  });

/** Unpacks the named files, wherever they lie: people often zip the folder rather than its contents. */
function unpack(zip, wanted) {
  const nameOf = (entry) => path.posix.basename(entry.replaceAll('\\', '/')).toLowerCase();
  const found = new Set();
  let unpackedBytes = 0;
  function filter({ name, originalSize }) {
    if (!wanted.includes(nameOf(name))) return false;
    if (found.has(nameOf(name)))
      throw badFeed('The ZIP holds this file twice. Upload one feed at a time.', nameOf(name));
    found.add(nameOf(name));
    unpackedBytes += originalSize;
    if (unpackedBytes > MAX_UNPACKED_MB * 2 ** 20)
      throw badFeed(`The feed unpacks to more than ${MAX_UNPACKED_MB} MB.`);
    return true;
  }
  try {
    return new Map(
      Object.entries(unzipSync(zip, { filter })).map(([entry, bytes]) => [nameOf(entry), bytes]),
    );
  } catch (error) {
    throw error instanceof Refusal ? error : badFeed('This is not a ZIP file that can be opened.');
  }
}

const toColumn = (heading) => heading.toLowerCase().replaceAll(' ', '_');

function readHeader(names, needed, fail) {
  const columns = names.map(toColumn);
  const missing = needed.find((name) => !columns.includes(name));
  if (missing) throw fail(`There is no ${missing} column.`);
  return columns;
}

function readValues(cells, columns, needed, fail) {
  if (cells.slice(columns.length).some(Boolean))
    throw fail('More values than columns. Quote any text that holds a comma.');
  const values = Object.fromEntries(columns.map((name, index) => [name, cells[index]]));
  const empty = needed.find((name) => !values[name]);
  if (empty) throw fail(`${empty} is empty.`);
  return values;
}

/**
 * Gives `rowsOf(file, {needs, optional})`, which yields each row as `{values, fail}`.
 * `fail(problem)` makes a refusal that names the row's file and line.
 */
export function openArchive(zip, wanted) {
  const files = unpack(zip, wanted);

  return async function* rowsOf(file, { needs, optional = false }) {
    const bytes = files.get(file);
    if (!bytes && optional) return;
    if (!bytes) throw badFeed('The feed has no such file.', file);

    const scoreOf = (cells) => cells.filter((cell) => needs.includes(toColumn(cell))).length;
    let columns;
    for await (const { line, cells, isBroken } of readCsv(bytes, { scoreOf })) {
      const fail = (problem) => badFeed(problem, file, line);
      if (isBroken) throw fail('A quote is never closed, or the line is too long.');
      if (cells.some((cell) => /[\0\ufffd]/.test(cell))) throw fail('Save this file as UTF-8.');
      if (columns) yield { values: readValues(cells, columns, needs, fail), fail };
      else columns = readHeader(cells, needs, fail);
    }
  };
}
