import { createHmac } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import { createSigner, createVerifier } from 'fast-jwt';
import { isSameSecret } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;

export function createTokens(secret) {
  const sign = createSigner({ key: secret, algorithm: 'HS256' });
  // Expiry is checked by our own clock.
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });
  const seal = (...parts) => createHmac('sha256', secret).update(parts.join(' ')).digest('base64url');

  return {
    seal,

    /** A refresh token follows from its sign-in and its count, so a lost reply can be given again. */
    issue({ id: deviceId, userId, signInId, refreshCount }, now) {
      const [iat, exp] = [now, now + ACCESS_LIFE_MS].map((ms) => Math.floor(ms / SECOND_MS));
      return {
        accessToken: sign({ sub: userId, did: deviceId, sid: signInId, iat, exp }),
        refreshToken: [signInId, refreshCount, seal('refresh', signInId, refreshCount)].join('.'),
      };
    },

    /** Who the token says is calling. Whether that sign-in still stands is for the database to say. */
    readAccessToken(token, now) {
      try {
        const { sub, did, sid, exp } = verify(token);
        if (now < exp * SECOND_MS)
          return { id: sub, deviceId: did, signInId: sid, expiresAt: exp * SECOND_MS };
      } catch {
        // Refused below.
      }
      throw new Refusal('sign_in_needed');
    },

    readRefreshToken(token) {
      const [signInId, count, givenSeal = ''] = token.split('.');
      return isSameSecret(givenSeal, seal('refresh', signInId, count))
        ? { signInId, refreshCount: Number(count) }
        : null;
    },
  };
}
