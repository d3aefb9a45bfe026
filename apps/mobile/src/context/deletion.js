import { create } from 'zustand';
import { api } from '../services/server/api';
import { session } from '../services/server/session';
import { eraseEverythingOf } from '../services/storage/storage';
import { eraseSharedFiles } from '../services/files/textFiles';
import { vault } from '../services/storage/vault';
import { forgetUnusedPhotos } from './drafts';
import { dismissToast } from './overlays';
import { eraseRunsOf } from './runs';

/**
 * The refund claims of accounts deleted on this phone: `{ claimCode, userId?, amountIdr?, openRefundsIdr?, isSeen? }`.
 * Until the server has said that the deletion happened, a claim has its `userId` and no amount.
 */
export const useClaims = create(() => ({ claims: [] }));

const isConfirmed = (claim) => claim.amountIdr !== undefined;

/** Its code also collects a refund that the gateway turns out not to make. */
export const isWorthKeeping = (claim) => claim?.amountIdr > 0 || claim?.openRefundsIdr > 0;

/** A deletion whose outcome has yet to be shown. */
export const useUnseenClaim = () =>
  useClaims(({ claims }) => claims.find((claim) => isConfirmed(claim) && !claim.isSeen));

const othersThan = (claimCode) =>
  useClaims.getState().claims.filter((claim) => claim.claimCode !== claimCode);
const store = (claims) => (claims.length > 0 ? vault.write('claims', claims) : vault.erase('claims'));

async function replaceClaim(claimCode, ...replacements) {
  const claims = [...replacements, ...othersThan(claimCode)];
  await store(claims);
  useClaims.setState({ claims });
}

export const forgetClaim = ({ claimCode }) => replaceClaim(claimCode);

export const markSeen = (claim) =>
  isWorthKeeping(claim) ? replaceClaim(claim.claimCode, { ...claim, isSeen: true }) : forgetClaim(claim);

async function clearPhone({ claimCode, userId }, amounts) {
  const confirmed = { claimCode, ...amounts };
  // Shown at once but stored last, so that an interrupted clearing is done again.
  useClaims.setState({ claims: [confirmed, ...othersThan(claimCode)] });
  if (session.read()?.userId === userId) await session.clear();
  dismissToast();
  // After a lost reply the server ended the sign-in, which leaves runs and drafts waiting for their owner.
  await eraseRunsOf(userId);
  await eraseEverythingOf(userId);
  await forgetUnusedPhotos();
  eraseSharedFiles();
  await store(useClaims.getState().claims);
}

/** The code is in the keychain before the request leaves, so a lost reply or a dead battery cannot lose it. */
export async function deleteAccount(claimCode) {
  const claim = { claimCode, userId: session.read().userId };
  await replaceClaim(claimCode, claim);
  const { refund, openRefundsIdr } = await api.deleteMe();
  await clearPhone(claim, { amountIdr: refund?.amountIdr ?? 0, openRefundsIdr });
}

async function checkClaim(claim) {
  try {
    const { amountIdr, paidAt, openRefundsIdr } = await api.getClaimStatus({ claimCode: claim.claimCode });
    const amounts = { amountIdr: paidAt ? 0 : amountIdr, openRefundsIdr };
    if (!isConfirmed(claim)) await clearPhone(claim, amounts);
    else if (claim.isSeen) await markSeen({ ...claim, ...amounts });
  } catch (error) {
    // With no answer the claim is kept, and asked about again.
    const neverDeleted = error.code === 'not_found' && !isConfirmed(claim) && !session.read();
    if (neverDeleted) await forgetClaim(claim);
  }
}

/** Finishes a deletion whose reply was lost, and drops claims that have been paid. */
export async function checkClaims() {
  for (const claim of useClaims.getState().claims) await checkClaim(claim);
}

export async function restoreClaims() {
  useClaims.setState({ claims: (await vault.read('claims').catch(() => null)) ?? [] });
}
