import { randomId } from '../device/randomId';
import { vault } from '../storage/vault';

let current = null;
let onAccountChange = () => {};

async function adopt(next, cause = {}) {
  const changed = next?.userId !== current?.userId;
  current = next;
  if (changed) await onAccountChange(next?.userId ?? null, cause);
}

/** The sign-in: { userId, deviceId, scanKey, accessToken, refreshToken }, kept in the keychain. */
export const session = {
  read: () => current,
  async write(next) {
    await vault.write('session', next);
    await adopt(next);
  },
  /** `refused` says that the server ended it, not the user. */
  async clear({ refused = false } = {}) {
    await vault.erase('session');
    await adopt(null, { refused, chosen: !refused });
  },
};

/** Loads the stored sign-in. `listener` hears whose it is, now and whenever that changes. */
export async function restoreSession(listener) {
  onAccountChange = listener;
  vault.watch('session', adopt);
  // A keychain entry that cannot be read any more means signing in again.
  await adopt(await vault.read('session').catch(() => null));
}

/** Made once and kept through sign-outs, so that a day ticket still knows this phone. */
export async function readInstallId() {
  const known = await vault.read('install').catch(() => null);
  if (known) return known;
  const installId = randomId();
  await vault.write('install', installId);
  return installId;
}
