import { writeValidatorQr } from '@bus-ticket-running/contract';
import { findValidators } from '../networks/index.js';

function reasonFor(validator) {
  if (!validator) return 'unknown_sign';
  if (validator.revokedAt) return 'sign_revoked';
  return validator.inService ? 'sign_only' : 'route_suspended';
}

/** A validator's own sign proves nothing about a rider, but staff learn whether anyone can board with it. */
export async function checkSign({ db }, { text }) {
  const [validator] = await findValidators(db, [text]);
  const sign = validator && { ...validator, qr: writeValidatorQr(validator) };
  return { subject: 'validator', verdict: 'not_valid', reason: reasonFor(validator), sign };
}
