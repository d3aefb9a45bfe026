import path from 'node:path';
import { promisify } from 'node:util';
import { constants, inflateRaw } from 'node:zlib';
import { endpoints } from '@bus-ticket-running/contract';
import yauzl from 'yauzl';
import { readCsv } from '../../../platform/csv/csvReader.js';
import { Refusal } from '../../../platform/errors/refusal.js';
import { someOf } from './notes.js';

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

const nameOf = (entry) => path.posix.basename(entry.fileName).toLowerCase();

async function listEntries(archive) {
  if (archive.entryCount > MAX_ENTRIES) throw badFeed(`The ZIP holds more than ${MAX_ENTRIES} files.`);
  const entries = [];
  for await (const entry of archive.eachEntry()) if (!nameOf(entry).startsWith('.')) entries.push(entry);
  return entries;
}

function checkEntries(entries) {
  const names = new Set();
  let unpackedBytes = 0;
  for (const entry of entries) {
    const name = nameOf(entry);
    if (names.has(name)) throw badFeed('The ZIP holds this file twice. Upload one feed at a time.', name);
    names.add(name);
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_MB * MEGABYTE)
      throw badFeed(`The feed unpacks to more than ${MAX_UNPACKED_MB} MB.`);
    if (entry.uncompressedSize > Math.max(MEGABYTE, entry.compressedSize * MAX_RATIO))
      throw badFeed(`It unpacks to more than ${MAX_RATIO} times its size, which no timetable does.`, name);
  }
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

/** The named files, wherever they lie: people often zip the feed's folder, or its ZIP once more. */
async function unpack(zip, wanted, { isInner = false } = {}) {
  try {
    const archive = await yauzl.fromBufferPromise(zip);
    const entries = await listEntries(archive);
    const tables = entries.filter((entry) => wanted.includes(nameOf(entry)));
    const zips = entries.filter((entry) => nameOf(entry).endsWith('.zip'));
    if (tables.length === 0 && zips.length > 0) {
      if (isInner || zips.length > 1 || zips[0].uncompressedSize > endpoints.importGtfs.upload)
        throw badFeed(
          `The ZIP holds other ZIPs: ${someOf(zips.map(nameOf))}. Unpack it and upload one feed.`,
        );
      return await unpack(await unpackEntry(zip, archive, zips[0]), wanted, { isInner: true });
    }
    checkEntries(tables);
    const files = new Map();
    for (const entry of tables) files.set(nameOf(entry), await unpackEntry(zip, archive, entry));
    return files;
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : badFeed('This is not a ZIP file that can be opened. If it opens for you, zip its files again.');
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
