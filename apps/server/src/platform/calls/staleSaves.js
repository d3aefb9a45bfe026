import { invalidField, Refusal } from '../errors/refusal.js';

const isObject = (value) => typeof value === 'object' && value !== null;

/** Only what `seen` names counts, at any depth, so a figure that riders change does not outdate a form. */
function stillHolds(seen, current) {
  if (!isObject(seen) || !isObject(current)) return seen === (current ?? null);
  if (Array.isArray(current) && seen.length !== current.length) return false;
  return Object.entries(seen).every(([field, value]) => stillHolds(value, current[field]));
}

/**
 * Refuses an edit whose `basedOn` is out of date. Call it under the record's lock, before writing.
 *
 * @param read gives the record as the endpoint would reply with it
 */
export async function refuseStaleSave({ edit }, read) {
  if (!edit) return;
  const record = edit.reply.parse(await read());
  const fields = Object.keys(edit.basedOn);
  if (!fields.every((field) => Object.hasOwn(record, field))) {
    throw invalidField('basedOn', 'Name only fields that this call replies with.');
  }
  const changed = fields.filter((field) => !stillHolds(edit.basedOn[field], record[field]));
  if (changed.length === 0) return;
  const current = Object.fromEntries(changed.map((field) => [field, record[field]]));
  throw new Refusal('changed_meanwhile', { details: { current } });
}
