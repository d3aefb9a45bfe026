import { INVITATION_HOURS } from '@bus-ticket-running/contract';
import { HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { isSameSecret, newToken } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';

// Until an admin has an authenticator, an invitation stands in for it. So it lives in the same row.

export const NO_INVITATION = { invitationSeed: null, invitationExpiresAt: null };

export const newInvitation = ({ now }) => ({
  invitationSeed: newToken(),
  invitationExpiresAt: toIso(now + INVITATION_HOURS * HOUR_MS),
});

/** `{token, expiresAt}` while a second factor's invitation is unused and in date. */
export function invitationOf({ tokens, now }, factor) {
  if (!factor?.invitationSeed || Date.parse(factor.invitationExpiresAt) <= now) return undefined;
  const token = tokens.seal('invitation', factor.userId, factor.invitationSeed);
  return { token, expiresAt: factor.invitationExpiresAt };
}

export function checkInvitation(call, factor, token = '') {
  const invitation = invitationOf(call, factor);
  if (!invitation || !isSameSecret(token, invitation.token)) throw new Refusal('invitation_needed');
}
