import { api } from '../services/server/api';
import { describeError, i18n } from '../services/wording/language';
import { markOwnDataStale } from '../services/server/reads';
import { withdrawIntent } from './intents';
import { ask } from './overlays';

export const askToRetry = (error) =>
  error.status !== 401 &&
  ask({
    title: i18n.t('common.noAnswer'),
    message: `${describeError(error)} ${i18n.t('common.retryIsSafe')}`,
    confirmLabel: i18n.t('common.retry'),
    cancelLabel: i18n.t('common.notNow'),
  });

const askAbout = ({ summary }, words, confirmWords) =>
  ask({
    title: i18n.t(words),
    message: [summary, i18n.t(`${words}Help`)].filter(Boolean).join('. '),
    confirmLabel: i18n.t(confirmWords),
    cancelLabel: i18n.t('common.notNow'),
  });

/**
 * Resolves an unanswered intent before a new one of its kind is made with `input`, so that nobody pays twice
 * unasked. Gives null to go on, or else what stands in for the new call: `{ reply }`, or `{}` if it is put off.
 */
export async function resolveEarlier(earlier, input) {
  const { reply, refusal } = await withdrawIntent(earlier);
  if (refusal || reply.shortfall) return null;
  markOwnDataStale();
  const payment = reply.checkoutUrl && (await api.getPayment({ id: reply.payment.id }));
  if (!payment || payment.status === 'paid') {
    return (await askAbout(earlier, 'common.earlierDone', 'common.goOnAnyway')) ? null : {};
  }
  if (payment.status !== 'pending' || JSON.stringify(earlier.input) !== JSON.stringify(input)) return null;
  return (await askAbout(earlier, 'common.earlierUnpaid', 'pass.checkout.resume')) ? { reply } : {};
}
