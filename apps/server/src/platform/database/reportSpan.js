import { dateSpan, DAY_MS, toIso } from '@bus-ticket-running/rules';
import { invalidField } from '../errors/refusal.js';

const MAX_REPORT_DAYS = 366;

/** The instants `[from, until)` of a report over two dates in a zone, as ISO text. */
export function reportSpan(firstDate, lastDate, zone) {
  const { from, until } = dateSpan(firstDate, lastDate, zone);
  if (until <= from || until - from > MAX_REPORT_DAYS * DAY_MS) throw invalidField('to', 'date_range');
  return { from: toIso(from), until: toIso(until) };
}
