import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import {
  countAttempt,
  forgetAttempts,
  readAttempts,
  takeBackAttempt,
} from '../../platform/counting/attempts.js';

const BURST_OF_CODES = { limit: 5, windowMs: 15 * MINUTE_MS };
// With five tries each, this leaves a guesser one chance in 10,000 a day.
const DAY_OF_CODES = { limit: 20, windowMs: DAY_MS };
const PERIODS = { hour: HOUR_MS, day: DAY_MS };
// A sender may be a whole carrier, so its share is large. Real riders use their codes, and a flood does not.
const SENDER_SHARE = 1 / 2;
const CHANNELS = {
  phone: { name: 'sms', unusedShare: 1 / 20, other: 'email' },
  email: { name: 'mail', unusedShare: 1 / 5, other: 'phone' },
};
const WARN_AT = 0.8;

// A `request` is `{column, value, sender}`: where a code goes, and the sealed network that asked for it.

// Sealed, so that they name nobody and can outlast the deletion of an account.
const ofRecipient = ({ tokens }, { value }) => [
  { subject: tokens.seal('code burst', value), ...BURST_OF_CODES },
  { subject: tokens.seal('code day', value), ...DAY_OF_CODES },
];

const sharesOf = ({ settings, codeSenders }, column, holder, share) =>
  Object.entries(PERIODS).map(([period, windowMs]) => ({
    subject: `codes ${column} ${period} ${holder}`,
    limit: Math.ceil(settings.codeBudgets[column][period] * share),
    windowMs,
    refusal: codeSenders?.[CHANNELS[column].other] && `${column}_codes_paused`,
    labels: { channel: CHANNELS[column].name, period },
  }));

const ofEveryone = (call, { column }) => sharesOf(call, column, 'everyone', 1);
const ofSender = (call, { column, sender }) => sharesOf(call, column, sender, SENDER_SHARE);
const unusedOfSender = (call, { column, sender }) =>
  sharesOf(call, column, `unused ${sender}`, CHANNELS[column].unusedShare);

async function takeBack(db, allowances) {
  for (const { subject } of allowances) await takeBackAttempt(db, subject);
}

function alertOn({ log }, { labels, limit }, sent) {
  if (sent === limit) log.error({ ...labels, sent }, 'The budget for sign-in codes is spent');
  else if (sent === Math.ceil(limit * WARN_AT))
    log.warn({ ...labels, sent }, 'The budget for sign-in codes is nearly spent');
}

/** Counts a code that is only shown, as in a demo. */
export async function countShownCode(call, request) {
  for (const allowance of ofRecipient(call, request)) await countAttempt(call, allowance.subject, allowance);
}

/** Gives what `send()` gives, whether the message was accepted, or refuses. Only an accepted one is paid for. */
export async function sendWithinBudget(call, request, send) {
  const [recipient, everyone] = [ofRecipient(call, request), ofEveryone(call, request)];
  const sender = [...unusedOfSender(call, request), ...ofSender(call, request)];
  // A refusal undoes every count. The rows that all share come last, so a refused flood never locks them.
  await call.transact(async (work) => {
    const count = (allowance) => countAttempt(work, allowance.subject, allowance);
    for (const allowance of [...recipient, ...sender]) await count(allowance);
    for (const allowance of everyone.toReversed()) allowance.sent = await count(allowance);
  });
  for (const allowance of everyone) alertOn(call, allowance, allowance.sent);

  const isAccepted = await send().catch(async (error) => {
    await takeBack(call.db, [...recipient, ...sender, ...everyone]);
    throw error;
  });
  // Its sender still pays for a bad address, or they could try them without end.
  if (!isAccepted) await takeBack(call.db, [...recipient, ...everyone]);
  return isAccepted;
}

export async function noteCodeUsed(work, request) {
  const [burst] = ofRecipient(work, request);
  await forgetAttempts(work.db, burst.subject);
  if (request.sender) await takeBack(work.db, unusedOfSender(work, request));
}

/** `{labels, ratio}` for each budget: how much of it is spent, from 0 to 1. */
export const readCodeBudgets = (call) =>
  Promise.all(
    Object.keys(CHANNELS)
      .flatMap((column) => ofEveryone(call, { column }))
      .map(async ({ subject, limit, labels }) => ({
        labels,
        ratio: (await readAttempts(call, subject)) / limit,
      })),
  );
