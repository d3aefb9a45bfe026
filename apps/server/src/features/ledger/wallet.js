import { levelOf, sumOf, toIso } from '@bus-ticket-running/rules';
import { newId } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';

export const progressOf = ({ points, xp }) => ({ points, xp, ...levelOf(xp) });

/** One locked rider's money and points. Its methods are the only way to change either. */
export class Wallet {
  moneyLines = [];
  pointsLines = [];
  changedAccounts = new Set();

  constructor({ userId, points, xp, deletedAt }, accounts, now) {
    Object.assign(this, { userId, points, xp, deletedAt, accounts, now: toIso(now) });
  }

  get totalIdr() {
    return sumOf(this.accounts, (account) => account.balanceIdr);
  }

  get owedIdr() {
    return sumOf(this.accounts, (account) => account.owedIdr);
  }

  #change(networkCode) {
    const account = this.accounts.find((candidate) => candidate.networkCode === networkCode);
    this.changedAccounts.add(account);
    return account;
  }

  post({ networkCode, kind, deltaIdr, refId, note = null, occurredAt = this.now }) {
    if (deltaIdr === 0) return;
    // Nobody could ever collect it.
    if (this.deletedAt) throw new Refusal('account_deleted');
    const account = this.#change(networkCode);
    if (account.balanceIdr + deltaIdr < 0) {
      throw new Refusal('insufficient_balance', { details: { networkCode, balanceIdr: account.balanceIdr } });
    }
    account.balanceIdr += deltaIdr;
    // The time was read before the lock was won, yet a statement must run in the order of its balances.
    if (this.now > account.updatedAt) account.updatedAt = this.now;
    this.moneyLines.push({
      userId: this.userId,
      networkCode,
      kind,
      deltaIdr,
      balanceAfterIdr: account.balanceIdr,
      refId,
      note,
      occurredAt,
      createdAt: account.updatedAt,
    });
  }

  move({ fromNetworkCode, toNetworkCode, amountIdr }) {
    const refId = newId();
    this.post({ networkCode: fromNetworkCode, kind: 'move_out', deltaIdr: -amountIdr, refId });
    this.post({ networkCode: toNetworkCode, kind: 'move_in', deltaIdr: amountIdr, refId });
  }

  changeDebt(networkCode, deltaIdr) {
    this.#change(networkCode).owedIdr += deltaIdr;
  }

  #postPoints(line) {
    this.points += line.delta;
    this.xp += line.xpDelta;
    this.pointsLines.push({
      userId: this.userId,
      balanceAfter: this.points,
      createdAt: this.now,
      ...line,
    });
  }

  earn(points, reason, refId) {
    if (points > 0) this.#postPoints({ delta: points, xpDelta: points, reason, refId });
  }

  /** Undoes `earn`. Points that have been spent are let go. */
  takeBack(points, refId) {
    if (points > 0)
      this.#postPoints({ delta: -Math.min(points, this.points), xpDelta: -points, reason: 'refund', refId });
  }

  /** Pays for a reward (`redeem`) or a `booking`. XP stays as it is. */
  spend(points, reason, refId) {
    if (points > this.points) throw new Refusal('insufficient_points', { details: { points: this.points } });
    if (points > 0) this.#postPoints({ delta: -points, xpDelta: 0, reason, refId });
  }

  /** Undoes `spend`. Returned points give no XP. */
  giveBack(points, refId) {
    if (points > 0) this.#postPoints({ delta: points, xpDelta: 0, reason: 'refund', refId });
  }
}
