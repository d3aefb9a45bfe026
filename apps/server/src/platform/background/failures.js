import { MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import { Outage } from '../errors/outage.js';

// Work that fails is never dropped. The wait before its next attempt doubles from the first to the longest.
export const FIRST_WAIT_MS = 5 * SECOND_MS;
export const LONGEST_WAIT_MS = 2 * MINUTE_MS;

const MAX_ERROR_LENGTH = 500;

/** What is stored of an error. Its other fields may hold a request or a row, and so a person's data. */
export const describeError = (error) =>
  String(error?.message || error)
    .slice(0, MAX_ERROR_LENGTH)
    .replaceAll('\0', '')
    .toWellFormed();

/** The loss of the database is logged once, where it is noticed. */
export const logFailure = (log, err, about) =>
  log[err instanceof Outage ? 'info' : 'error'](
    { err, ...about },
    'Background work failed and will be tried again',
  );
