import { QR_KINDS, readQr } from '@bus-ticket-running/contract';
import { Refusal } from '../../platform/refusal.js';

/** Hands a scanned QR to the feature whose `qrCheckers` has its kind: `{access, check(call, qr)}`. */
export function checkCode(call, { qr: text }) {
  const qr = readQr(text);
  const checker = call.qrCheckers[qr?.kind];
  if (!checker) {
    return {
      subject: qr?.kind === QR_KINDS.validator ? 'validator' : 'unknown',
      verdict: 'not_valid',
      reason: 'not_ours',
    };
  }
  if (!checker.access.includes(call.caller.role)) throw new Refusal('forbidden');
  return checker.check(call, qr);
}
