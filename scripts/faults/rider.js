import { randomUUID } from 'node:crypto';
import { signScan } from '@bus-ticket-running/contract';
import { NETWORK_CODES } from '@bus-ticket-running/rules';
import { RUNNER_DETAILS } from '../../apps/server/test/support/events.js';
import { BANK_ACCOUNT } from '../../apps/server/test/support/refunds.js';
import { ADDRESS } from '../../apps/server/test/support/rewards.js';

const HABITS = {
  scan: 71,
  topUp: 3,
  move: 4,
  register: 3,
  book: 5,
  redeem: 4,
  cancel: 3,
  withdraw: 1,
  collect: 6,
};
const OPERATIONS_A_RIDER = 64;
// Their refunds succeed at once, end late, and are refused.
const CHANNELS = ['gopay', 'card', 'bank_transfer'];
const WEBHOOKS = { prompt: 12, repeated: 3, delayed: 3, lost: 2 };
const EXPECTED_REFUSALS = [
  ...['full', 'sold_out', 'out_of_stock', 'already_registered'],
  ...['insufficient_balance', 'insufficient_points', 'entry_cancelled', 'booking_cancelled'],
  ...['balance_changed', 'rides_owed', 'over_pass_limit', 'no_transfers'],
];

/** One rider's operations. Each writes down what it was told, and only that. */
class Rider {
  cancellable = [];

  constructor(world, dice, session) {
    Object.assign(this, world, {
      dice,
      session,
      userId: session.userId,
      busesLeft: dice.shuffled(world.buses),
    });
  }

  /** Gives the reply, or null for a refusal. */
  async operate(name, path, body, { key = randomUUID(), session = this.session } = {}) {
    const { journal } = this;
    const { status, reply } = await this.network.deliver({ path, body, key, session }, this.dice);
    journal.answered += 1;
    const refusal = reply.error?.code ?? (name === 'scan' && reply.status !== 'ok' && reply.status);
    journal.count(refusal ? 'refused' : 'done', refusal || name);
    if (status === 200) return reply;
    if (!EXPECTED_REFUSALS.includes(refusal))
      journal.problem('Refusals are expected ones', `${refusal} from ${path}`);
    return null;
  }

  async pay({ id, providerRef }, bought) {
    const { dice, journal, network, session, site } = this;
    journal.rows.payments.set(id, { providerRef, userId: this.userId, ...bought });
    const opened = await network.insist({ method: 'GET', path: `/checkout/${providerRef}` }, dice);
    if (opened.status !== 303)
      return journal.problem('A new payment can be paid', `${opened.status} for ${id}`);
    if (dice.chance(0.04)) {
      await network.insist({ path: `/payments/${id}/abandon`, session }, dice);
      journal.count('mishaps', 'paid after giving up');
    }
    const webhook = dice.weighted(WEBHOOKS);
    if (webhook !== 'prompt') journal.count('mishaps', `webhook ${webhook}`);
    const later = dice.between(200, 5000);
    const deliveries = { prompt: [0], repeated: [0, 0, later], delayed: [later], lost: [] }[webhook];
    const status = dice.chance(0.04) ? 'failed' : 'paid';
    const sending = site.gateway.settle(providerRef, status, {
      deliveries,
      to: dice.pick(site.servers).url,
      channel: dice.pick(CHANNELS),
    });
    if (webhook === 'prompt') await sending;
  }

  async topUp(networkCode = this.dice.pick(NETWORK_CODES)) {
    const amountIdr = this.dice.between(100, 300) * 1000;
    const reply = await this.operate('top-up', '/pass/top-ups', { networkCode, amountIdr });
    if (reply) await this.pay(reply.payment, { networkCode });
  }

  async scan() {
    const { dice, journal, userId } = this;
    const { qr } = this.busesLeft.pop() ?? dice.pick(this.buses);
    const key = randomUUID();
    const scan = { qr, companions: dice.chance(0.1) ? 1 : 0, scannedAt: new Date().toISOString() };
    const body = { ...scan, signature: signScan(this.session.scanKey, key, scan) };
    const reply = await this.operate('scan', `/trips/scan?queued=${dice.chance(0.1)}`, body, { key });
    if (!reply?.trip || reply.status === 'duplicate') return;
    journal.rows.trips.set(reply.trip.id, {});
    if (reply.trip.status === 'owed') journal.pooledIds.add(userId);
    journal.changeBalance(userId, reply.trip.networkCode, -reply.trip.fareIdr);
  }

  async move() {
    const [fromNetworkCode, toNetworkCode] = this.dice.shuffled(NETWORK_CODES);
    const amountIdr = this.dice.between(1, 20) * 1000;
    if (!(await this.operate('move', '/pass/moves', { fromNetworkCode, toNetworkCode, amountIdr }))) return;
    this.journal.changeBalance(this.userId, fromNetworkCode, -amountIdr);
    this.journal.changeBalance(this.userId, toNetworkCode, amountIdr);
  }

  async keep(table, { id }, { payment, points }) {
    const bought = { userId: this.userId, providerRef: payment?.providerRef, points, isCancelled: false };
    this.journal.rows[table].set(id, bought);
    this.cancellable.push({ path: `/${table}/${id}/cancel`, bought });
    if (payment) await this.pay(payment);
  }

  async register() {
    const path = `/events/${this.shop().eventId}/registrations`;
    const reply = await this.operate('registration', path, { categoryCode: '10K', ...RUNNER_DETAILS });
    if (reply) await this.keep('registrations', reply.registration, reply);
  }

  async book() {
    const { offerId, visitDate } = this.shop();
    const body = {
      offerId,
      visitDate,
      qty: this.dice.between(1, 3),
      paidWith: this.dice.pick(['money', 'points']),
    };
    const reply = await this.operate('booking', '/bookings', body);
    if (!reply) return;
    const { booking, payment } = reply;
    await this.keep('bookings', booking, payment ? { payment } : { points: booking.total });
  }

  async redeem() {
    const body = { rewardId: this.shop().rewardId, shippingAddress: ADDRESS };
    const reply = await this.operate('redemption', '/redemptions', body);
    if (reply) await this.keep('redemptions', reply, { points: reply.costPoints });
  }

  async cancel() {
    if (this.cancellable.length === 0) return this.scan();
    const { path, bought } = this.cancellable.shift();
    if (await this.operate('cancellation', path, {})) bought.isCancelled = true;
  }

  async read(path, session = this.session) {
    return (await this.network.insist({ method: 'GET', path, session }, this.dice)).reply;
  }

  async withdraw() {
    const { journal, userId } = this;
    const { totalIdr } = await this.read('/pass');
    const reply =
      totalIdr > 0 && (await this.operate('withdrawal', '/pass/withdrawals', { amountIdr: totalIdr }));
    if (reply) {
      journal.pooledIds.add(userId);
      // The rest comes off top-ups, which the gateway's books show.
      const owed = reply.refunds.find(({ status }) => status === 'owed');
      if (owed) journal.changeBalance(userId, null, -owed.amountIdr);
    }
    for (const networkCode of NETWORK_CODES) await this.topUp(networkCode);
  }

  async collect() {
    const refund = (await this.read('/pass')).openRefunds.find(
      ({ status, way }) => status === 'owed' && !way,
    );
    if (!refund) return this.scan();
    await this[this.dice.pick(['collectToPass', 'collectInCash', 'collectByBank'])](refund);
  }

  async payOut(way, ...request) {
    const paid = await this.operate(`refund by ${way}`, ...request);
    if (paid) this.journal.payouts.push({ id: paid.id, way });
    return paid;
  }

  async collectToPass({ id, amountIdr }) {
    const networkCode = this.dice.pick(NETWORK_CODES);
    if (await this.payOut('pass', `/refunds/${id}/pass`, { networkCode }))
      this.journal.changeBalance(this.userId, networkCode, amountIdr);
  }

  async collectInCash({ id }) {
    const { claimCode } = await this.operate('refund choice', `/refunds/${id}/counter`, {});
    await this.payOut('counter', `/admin/refunds/${id}/cash`, { claimCode }, { session: this.adminSession });
  }

  /** Also plays finance, whose batch may hold other riders' transfers. */
  async collectByBank({ id }) {
    const session = this.adminSession;
    await this.operate('refund choice', `/refunds/${id}/account`, BANK_ACCOUNT);
    const batch = await this.operate('transfer batch', '/admin/refund-batches', {}, { session });
    if (!batch) return;
    const { items } = await this.read('/admin/refunds?stage=at_bank&limit=100', session);
    for (const refund of items.filter(({ batchId }) => batchId === batch.id)) {
      await this.payOut(
        'account',
        `/admin/refunds/${refund.id}/paid`,
        { batchId: batch.id, reference: 'Sample' },
        { session },
      );
    }
  }
}

/** A code is good once, so a sign-in whose reply was lost starts afresh. */
async function signUp({ network }, dice) {
  const identifier = `rider-${randomUUID()}@example.test`;
  const { reply: sent } = await network.insist({ path: '/auth/otp/request', body: { identifier } }, dice);
  const verifying = { path: '/auth/otp/verify', body: { identifier, code: sent.demoCode } };
  const { status, reply } = await network.insist(verifying, dice);
  return status === 200 ? reply : signUp({ network }, dice);
}

/** A new rider tops up both networks, and goes by habit. `takeTurn` gives false once the run is over. */
export async function liveAsRider(world, dice, takeTurn) {
  const rider = new Rider(world, dice, await signUp(world, dice));
  for (let turn = 0; turn < OPERATIONS_A_RIDER; turn += 1) {
    if (!(await takeTurn())) return false;
    await (NETWORK_CODES[turn] ? rider.topUp(NETWORK_CODES[turn]) : rider[dice.weighted(HABITS)]());
  }
  return true;
}
