import { DAY_MS } from '@bus-ticket-running/rules';

/**
 * What a bridge to each provider would answer to a new refund, going by the provider's public docs:
 * `succeeded`, `pending`, `never`, or `later` for a passing refusal. Each is handed how the checkout was paid,
 * how long ago, and the time.
 */
export const PROVIDERS = {
  /** docs.midtrans.com/reference/refund-transaction and /docs/what-payment-method-that-have-refund-feature */
  midtrans({ channel, ageMs, now }) {
    const windowDays = { card: 180, gopay: 45, shopeepay: 365, qris: 7 }[channel];
    if (!windowDays || ageMs > windowDays * DAY_MS) return 'never';
    const time = new Date(now).toLocaleTimeString('en-GB', { timeZone: 'Asia/Jakarta' });
    if (channel === 'shopeepay' && (time >= '23:55' || time < '06:00')) return 'later';
    return channel === 'card' ? 'pending' : 'succeeded';
  },

  /** docs.xendit.co/docs/refund-payment-request and /docs/qris */
  xendit({ channel, ageMs }) {
    if (channel === 'bank_transfer' || (channel === 'qris' && ageMs > 30 * DAY_MS)) return 'never';
    return 'pending';
  },
};
