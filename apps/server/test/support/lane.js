import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { after, describe } from 'node:test';
import { pathToFileURL } from 'node:url';

/** Of several processes, only one can make a folder. */
function claim(folder) {
  try {
    mkdirSync(folder);
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
}

/** The inner suite takes the file's tests and hooks. The outer one ends even if one of those hooks fails. */
const runFile = (file) =>
  new Promise((resolve) => {
    describe(path.dirname(file), () => {
      describe(path.basename(file), () => import(pathToFileURL(file)));
      after(() => resolve());
    });
  });

/**
 * Runs in this process, one after another, those of the test `files` that no other lane has claimed.
 * In a process of its own, a file spends half its time loading and warming up the server's code.
 */
export async function runLane(files, claimsFolder) {
  for (const [index, file] of files.entries()) {
    if (claim(path.join(claimsFolder, String(index)))) await runFile(file);
  }
}
