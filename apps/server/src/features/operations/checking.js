import { QR_KINDS, readQr, readShortCode } from '@bus-ticket-running/contract';
import { Refusal } from '../../platform/errors/refusal.js';

const NOT_OURS = { subject: 'unknown', verdict: 'not_valid', reason: 'not_ours' };
const NOT_KNOWN = ['not_ours', 'forged', 'unknown_sign', 'unknown_bib', 'unknown_booking'];

/** What explains a code that was not known. A BIB's number opens no entry, because anyone can guess one. */
const TYPING_SLIPS = {
  caps_lock: /^(BTR:[^a-z]{16,}|btr:[^A-Z]{16,})$/,
  bib_number: /^([a-z\d.]{1,12}[\s-]+|[\d.]+k)?\d{1,6}$/i,
};

/** Hands a code to the feature whose `qrCheckers` has its kind: `{access, check(call, {kind, fields, text})}`. */
function checkWithFeature(call, text, qrCheckers) {
  const qr = readShortCode(text) ? { kind: QR_KINDS.validator } : readQr(text);
  if (!qr) return NOT_OURS;
  const checker = qrCheckers[qr.kind];
  if (!checker.access.includes(call.caller.role)) throw new Refusal('forbidden');
  return checker.check(call, { ...qr, text });
}

export async function checkCode(call, { qr: text }, qrCheckers) {
  const result = await checkWithFeature(call, text, qrCheckers);
  if (!NOT_KNOWN.includes(result.reason)) return result;
  const slip = Object.keys(TYPING_SLIPS).find((reason) => TYPING_SLIPS[reason].test(text));
  return slip ? { subject: 'unknown', verdict: 'not_checked', reason: slip } : result;
}
