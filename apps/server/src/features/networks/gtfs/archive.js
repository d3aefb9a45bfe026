import path from 'node:path';
import { promisify } from 'node:util';
import { constants, inflateRaw } from 'node:zlib';
import yauzl from 'yauzl';
import { readCsv } from '../../../platform/csvReader.js';
import { Refusal } from '../../../platform/refusal.js';

const MEGABYTE = 2 ** 20;
const MAX_UNPACKED_MB = 100;
const MAX_RATIO = 100;
const MAX_ENTRIES = 1000;
const STORED = 0;

export const badFeed = (problem, file, line) =>
  new Refusal('bad_feed', {
    message: [[file, line && `line ${line}`].filter(Boolean).join(' '), problem].filter(Boolean).join(': '),
    details: { file, line },
  });

/** The entries of the named files, wherever they lie: people often zip the folder rather than its contents. */
async function findEntries(archive, wanted) {
  if (archive.entryCount > MAX_ENTRIES) throw badFeed(`The ZIP holds more than ${MAX_ENTRIES} files.`);
  const entries = new Map();
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    const name = path.posix.basename(entry.fileName).toLowerCase();
    if (!wanted.includes(name)) continue;
    if (entries.has(name)) throw badFeed('The ZIP holds this file twice. Upload one feed at a time.', name);
    entries.set(name, entry);
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_MB * MEGABYTE)
      throw badFeed(`The feed unpacks to more than ${MAX_UNPACKED_MB} MB.`);
    if (entry.uncompressedSize > Math.max(MEGABYTE, entry.compressedSize * MAX_RATIO))
      throw badFeed(`It unpacks to more than ${MAX_RATIO} times its size, which no timetable does.`, name);
  }
  return entries;
}

/** Inflates in one piece, and fails just past the size that the entry claims. */
async function unpackEntry(zip, archive, entry) {
  const { compressedSize, uncompressedSize } = entry;
  if (!entry.canDecodeFileData()) throw badFeed('The ZIP has a password, or an unusual compression.');
  const { fileDataStart } = await archive.readLocalFileHeaderPromise(entry, { minimal: true });
  const packed = zip.subarray(fileDataStart, fileDataStart + compressedSize);
  if (entry.compressionMethod === STORED) return packed;
  const room = uncompressedSize + constants.Z_MIN_CHUNK;
  return promisify(inflateRaw)(packed, { chunkSize: room, maxOutputLength: room - 1 });
}

async function unpack(zip, wanted) {
  try {
    const archive = await yauzl.fromBufferPromise(zip);
    const files = new Map();
    for (const [name, entry] of await findEntries(archive, wanted))
      files.set(name, await unpackEntry(zip, archive, entry));
    return files;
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
export async function openArchive(zip, wanted) {
  const files = await unpack(zip, wanted);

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
