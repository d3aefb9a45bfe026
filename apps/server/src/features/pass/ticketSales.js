import { isStartTooFar, ticketValidity, whyNotRefundable } from '@bus-ticket-running/rules';
import { updateMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { withWallet } from '../ledger/index.js';
import { findPayments, refundPayments } from '../payments/index.js';
import { startCheckout } from './checkout.js';
import { getFareProduct } from './products.js';
import { findTicket, getTicket, issueTickets, presentTicket } from './tickets.js';

function ticketOnTerms({ now }, { validHours, startsAt, ...terms }, sale) {
  return { ...terms, ...sale, ...ticketValidity({ validHours, startsAt }, now) };
}

export async function buyTicket(work, { fareProductId, expectedPriceIdr, paidWith, startsAt }) {
  const { networkCode, name, type, rides, validHours, priceIdr, onSale } = await getFareProduct(work, {
    id: fareProductId,
  });
  if (!onSale) throw new Refusal('not_on_sale');
  if (priceIdr !== expectedPriceIdr) throw new Refusal('price_changed', { details: { priceIdr } });
  if (startsAt && isStartTooFar(startsAt, work.now)) throw new Refusal('start_too_far');

  const terms = {
    id: newId(),
    fareProductId,
    networkCode,
    name,
    type,
    rides,
    priceIdr,
    validHours,
    startsAt,
  };
  if (paidWith === 'checkout') {
    return startCheckout(work, {
      purpose: 'ticket',
      description: name,
      refId: terms.id,
      networkCode,
      amountIdr: priceIdr,
      terms,
    });
  }
  await withWallet(work, work.caller.id, (wallet) =>
    wallet.post({ networkCode, kind: 'ticket', deltaIdr: -priceIdr, refId: terms.id, note: name }),
  );
  await issueTickets(work, [ticketOnTerms(work, terms, { userId: work.caller.id, paidWith })]);
  return { ticket: await getTicket(work, terms) };
}

export const issuePaidTickets = (work, payments) =>
  issueTickets(
    work,
    payments.map(({ id, userId, terms }) =>
      ticketOnTerms(work, terms, { userId, paidWith: 'checkout', paymentId: id }),
    ),
  );

async function refundTicket(work, match, { reason, evenIfExpired }) {
  const { id, userId } = orNotFound(await findTicket(work.db, match));
  await withWallet(work, userId, async (wallet) => {
    const ticket = await findTicket(work.db, { id });
    const whyNot = whyNotRefundable(ticket, work.now);
    if (whyNot && !(evenIfExpired && whyNot === 'ticket_expired')) throw new Refusal(whyNot);

    await updateMany(work.db, 'tickets', [{ id, status: 'refunded' }]);
    const { networkCode, priceIdr, name, paymentId } = ticket;
    if (paymentId) {
      const [payment] = await findPayments(work.db, [paymentId]);
      await refundPayments(work, [{ payment, amountIdr: priceIdr, reason }]);
    } else {
      wallet.post({ networkCode, kind: 'ticket_refund', deltaIdr: priceIdr, refId: id, note: name });
    }
  });
  return presentTicket(work, await findTicket(work.db, { id }));
}

export const refundOwnTicket = (work, { id }) =>
  refundTicket(work, { id, userId: work.caller.id }, { reason: 'ticket_returned' });

export const refundRiderTicket = (work, { id, reason }) =>
  refundTicket(work, { id }, { reason, evenIfExpired: true });
