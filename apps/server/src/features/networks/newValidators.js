import { randomInt } from 'node:crypto';
import { readShortCode, SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH } from '@bus-ticket-running/contract';
import { insertMany } from '../../platform/database/index.js';
import { newToken } from '../../platform/ids.js';

export function newValidator({ networkCode, routeCode, label }) {
  const letters = Array.from({ length: SHORT_CODE_LENGTH }, () => SHORT_CODE_ALPHABET[randomInt(32)]);
  return { id: newToken(), networkCode, routeCode, label, shortCode: readShortCode(letters.join('')) };
}

export async function withoutValidators(db, networkCode, routeCodes) {
  const served = await db
    .selectFrom('validators')
    .select('routeCode')
    .distinct()
    .where('networkCode', '=', networkCode)
    .execute();
  const servedCodes = new Set(served.map((validator) => validator.routeCode));
  return routeCodes.filter((routeCode) => !servedCodes.has(routeCode));
}

/** Makes each of these routes that has never had a validator boardable. */
export async function giveFirstValidators(db, networkCode, routeCodes) {
  const validators = (await withoutValidators(db, networkCode, routeCodes)).map((routeCode) =>
    newValidator({ networkCode, routeCode, label: `Bus ${routeCode}-01` }),
  );
  await insertMany(db, 'validators', validators);
}
