import { zoneOfNetwork } from '@bus-ticket-running/rules';
import { boardingKinds } from '../boarding/notificationKinds';
import { communityKinds } from '../community/notificationKinds';
import { eventKinds } from '../events/notificationKinds';
import { exploreKinds } from '../explore/notificationKinds';
import { passKinds } from '../pass/notificationKinds';
import { rewardsKinds } from '../rewards/notificationKinds';
import { runsKinds } from '../runs/notificationKinds';

/**
 * How each kind of notification shows: { icon, tone, words, more?, values?, target? }. An area adds its table here.
 * `words` is the wording's key that holds `title` and `body`, or a function of the data that gives it.
 * `more(data)` may give the key of a sentence to add to the body.
 * `values(data, format)` fills blanks of the kind's own, and `target(data)` gives the arguments of `navigate`.
 */
const KINDS = {
  test: { icon: 'notifications-outline', tone: 'info', words: 'account.inbox.test' },
  ...passKinds,
  ...boardingKinds,
  ...eventKinds,
  ...runsKinds,
  ...exploreKinds,
  ...rewardsKinds,
  ...communityKinds,
};

// A newer server may send a kind that this app has not heard of.
const UNKNOWN = { icon: 'notifications-outline', tone: 'soft', words: 'account.inbox.unknown' };

/** Wording may use the data's own fields, and `amount`, `balance`, `network` and `until` already formatted. */
export function presentNotification({ kind, data }, t, format) {
  const { icon, tone, words, more, values, target } = KINDS[kind] ?? UNKNOWN;
  const key = typeof words === 'function' ? words(data) : words;
  const replace = {
    ...data,
    amount: format.idr(data.amountIdr ?? 0),
    balance: format.idr(data.balanceIdr ?? 0),
    network: data.networkCode && format.network(data.networkCode),
    until: data.validUntil && format.dateTime(data.validUntil, zoneOfNetwork(data.networkCode)),
    ...values?.(data, format),
  };
  return {
    icon,
    tone,
    title: t(`${key}.title`, { replace }),
    body: [`${key}.body`, more?.(data)]
      .filter(Boolean)
      .map((sentence) => t(sentence, { replace }))
      .join(' '),
    target: target?.(data),
  };
}
