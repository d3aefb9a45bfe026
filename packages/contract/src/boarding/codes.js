import { NETWORK_CODES, proofStep } from '@bus-ticket-running/rules';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// The text of every QR that we print or show: `BTR:<kind>:<field>:…`, each field URI-encoded.

export const QR_KINDS = {
  validator: 'V',
  ticket: 'T',
  proof: 'P',
  pendingProof: 'Q',
  bib: 'B',
  booking: 'A',
};

export const writeQr = (kind, ...fields) => ['BTR', kind, ...fields.map(encodeURIComponent)].join(':');

const swapCase = (text) =>
  text.replace(/([a-z]+)|[A-Z]+/g, (letters, small) => (small ? small.toUpperCase() : letters.toLowerCase()));

/** `{kind, fields}`, or null for a QR that is not ours. A scanner that types it may have Caps Lock on. */
export function readQr(text) {
  const typed = text.trim();
  const [mark, kind, ...encoded] = (typed.startsWith('btr:') ? swapCase(typed) : typed).split(':');
  if (mark !== 'BTR' || !Object.values(QR_KINDS).includes(kind)) return null;
  try {
    const fields = encoded.map(decodeURIComponent);
    return fields.some((field) => field.includes('\0')) ? null : { kind, fields };
  } catch {
    return null;
  }
}

/** Network, route and label are there for a phone with no signal; the server goes by the id alone. */
export const writeValidatorQr = ({ networkCode, routeCode, id, label }) =>
  writeQr(QR_KINDS.validator, networkCode, routeCode, id, label);

export function readValidatorQr(text) {
  const qr = readQr(text);
  if (qr?.kind !== QR_KINDS.validator) return null;
  const [networkCode, routeCode, validatorId, label = ''] = qr.fields;
  return NETWORK_CODES.includes(networkCode) && validatorId
    ? { networkCode, routeCode, validatorId, label }
    : null;
}

/** Crockford's base 32: nothing in it is mistaken for another character. */
export const SHORT_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHORT_CODE_LENGTH = 8;

/** A code of that alphabet in groups of four, from however it was typed; else null. */
export function readLetterCode(typed, length) {
  const code = typed.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  const isWellFormed =
    code.length === length && [...code].every((letter) => SHORT_CODE_ALPHABET.includes(letter));
  return isWellFormed ? code.match(/.{4}/g).join('-') : null;
}

/** The short code printed under a validator: `ABCD-1234`. */
export const readShortCode = (typed) => readLetterCode(typed, SHORT_CODE_LENGTH);

// 128 bits keep a proof's QR coarse enough to read from a scratched screen.
const mac = (scanKey, parts) =>
  bytesToHex(hmac(sha256, hexToBytes(scanKey), utf8ToBytes(JSON.stringify(parts)))).slice(0, 32);

/** Ties a scan's ride and time to its idempotency key and to the phone that made it. */
export const signScan = (scanKey, idempotencyKey, { qr, companions = 0, payFare = false, scannedAt }) =>
  mac(scanKey, ['scan', idempotencyKey, qr.trim(), companions, payFare, Date.parse(scannedAt)]);

export const sealProof = (scanKey, { tripId, idempotencyKey, step }) =>
  mac(scanKey, ['proof', tripId ?? idempotencyKey, step]).slice(0, 16);

/** The moving QR of a ride that the server knows. */
export function writeProofQr({ deviceId, scanKey }, tripId, at) {
  const step = proofStep(at);
  return writeQr(QR_KINDS.proof, deviceId, step, sealProof(scanKey, { tripId, step }), tripId);
}

/** The moving QR of a queued ride. It carries the whole signed scan, so that staff can settle it. */
export function writePendingProofQr({ deviceId, scanKey }, { idempotencyKey, body }, at) {
  const step = proofStep(at);
  const seal = sealProof(scanKey, { idempotencyKey, step });
  const { qr, companions = 0, payFare = false, scannedAt, signature, expectedFareIdr } = body;
  const scanFields = [qr, companions, Number(payFare), Date.parse(scannedAt), signature];
  if (expectedFareIdr !== undefined) scanFields.push(expectedFareIdr);
  return writeQr(QR_KINDS.pendingProof, deviceId, step, seal, idempotencyKey, ...scanFields);
}

/** The unchecked claims of either kind of proof: `tripId`, or `idempotencyKey` with the scan's `body`. */
export function readProof({ kind, fields: [deviceId, step, seal, subject, ...scanFields] }) {
  const proof = { deviceId, step: Number(step), seal };
  if (kind === QR_KINDS.proof) return { ...proof, tripId: subject };
  const [qr, companions, payFare, scannedAtMs, signature, expectedFareIdr] = scanFields;
  const scannedAt = new Date(Number(scannedAtMs)).toJSON();
  const body = { qr, companions: Number(companions), payFare: payFare === '1', scannedAt, signature };
  if (expectedFareIdr !== undefined) body.expectedFareIdr = Number(expectedFareIdr);
  return { ...proof, idempotencyKey: subject, body };
}
