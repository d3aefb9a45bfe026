import { BALANCE_MOVEMENTS } from '@bus-ticket-running/contract';
import { DAY_MS, localDate, sumOf, zoneOfNetwork } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isWithin, localTime } from '../../platform/database/index.js';
import { distinct, groupBy } from '../../platform/lists.js';
import { reportSpan } from '../../platform/database/reportSpan.js';

const FIGURE_OF_KIND = {
  top_up: 'topUpsIdr',
  counter_top_up: 'counterTopUpsIdr',
  move_in: 'movedInIdr',
  move_out: 'movedOutIdr',
  fare: 'faresIdr',
  ticket: 'ticketsIdr',
  fare_refund: 'refundsInIdr',
  ticket_refund: 'refundsInIdr',
  top_up_refund: 'refundsOutIdr',
  adjustment: 'adjustmentsIdr',
  claim: 'claimsIdr',
  part_fare: 'faresIdr',
  owed_refund: 'owedRefundsInIdr',
  withdrawal: 'withdrawalsIdr',
};
const OTHER_FIGURES = [
  'checkoutTicketsIdr',
  'checkoutTicketRefundsIdr',
  'claimsPaidIdr',
  'eventTickets',
  'eventTicketRides',
];

/**
 * `{date, kind, amount}` rows, from one statement so that they agree. Money counts on the day it was
 * recorded, not the day of an offline ride, so a closed month never changes.
 */
async function loadFigures(db, networkCode, zone, span) {
  const date = (column) => sql`${localTime(column, zone)}::date`;
  const within = (column) => isWithin(column, span);
  const { rows } = await sql`
    select null::date as date, 'openingIdr' as kind,
      (select coalesce(sum(balance_idr), 0) from pass_accounts where network_code = ${networkCode}) -
      (select coalesce(sum(delta_idr), 0) from money_ledger
        where network_code = ${networkCode} and ${isWithin('createdAt', { from: span.from })}) as amount
    union all
    select ${date('createdAt')}, kind, sum(delta_idr) from money_ledger
    where network_code = ${networkCode} and ${within('createdAt')} group by 1, 2
    union all
    select ${date('paidAt')}, 'checkoutTicketsIdr', sum(amount_idr) from payments
    where purpose = 'ticket' and network_code = ${networkCode} and failure is null and ${within('paidAt')} group by 1
    union all
    select ${date('refunds.createdAt')}, 'checkoutTicketRefundsIdr', -sum(refunds.amount_idr)
    from refunds join payments on payments.id = payment_id
    where purpose = 'ticket' and network_code = ${networkCode} and failure is null
      and ${within('refunds.createdAt')} group by 1
    union all
    select ${date('paidAt')}, 'claimsPaidIdr', -sum(delta_idr)
    from refund_claims join money_ledger using (user_id)
    where kind = 'claim' and ref_id = refund_claims.id and network_code = ${networkCode} and ${within('paidAt')} group by 1
    union all
    select ${date('validFrom')}, figure.kind, sum(figure.amount)
    from tickets, lateral (values
      ('eventTickets', (status = 'active' or rides_taken > 0)::int), ('eventTicketRides', rides_taken)
    ) figure (kind, amount)
    where grant_ref_id is not null and network_code = ${networkCode} and ${within('validFrom')} group by 1, 2`.execute(
    db,
  );
  return rows.map((row) => ({ ...row, name: FIGURE_OF_KIND[row.kind] ?? row.kind }));
}

function summarise(period, openingIdr, figures) {
  const named = groupBy(figures, (figure) => figure.name);
  const sums = Object.fromEntries(
    [...BALANCE_MOVEMENTS, ...OTHER_FIGURES].map((name) => [
      name,
      sumOf(named(name), (figure) => figure.amount),
    ]),
  );
  return {
    period,
    openingIdr,
    ...sums,
    closingIdr: openingIdr + sumOf(BALANCE_MOVEMENTS, (name) => sums[name]),
    owedToOtherNetworkIdr: 0 - sums.movedOutIdr - sums.movedInIdr,
    // What riders spend is negative in their balances.
    salesIdr:
      sums.checkoutTicketsIdr +
      sums.checkoutTicketRefundsIdr -
      sums.faresIdr -
      sums.ticketsIdr -
      sums.refundsInIdr,
  };
}

export async function getFinanceReport({ db }, { networkCode, from, to, by }) {
  const zone = zoneOfNetwork(networkCode);
  const span = reportSpan(from, to, zone);
  const figures = await loadFigures(db, networkCode, zone, span);
  const openingIdr = figures.find((figure) => figure.name === 'openingIdr').amount;

  const periodOf = (date) => (by === 'month' ? date?.slice(0, 7) : date);
  const figuresIn = groupBy(figures, (figure) => periodOf(figure.date));
  const dates = [];
  for (let at = Date.parse(span.from); at < Date.parse(span.until); at += DAY_MS)
    dates.push(localDate(at, zone));

  const rows = [];
  for (const period of distinct(dates.map(periodOf))) {
    rows.push(summarise(period, rows.at(-1)?.closingIdr ?? openingIdr, figuresIn(period)));
  }
  return { networkCode, zone: zone.name, rows, total: summarise('Total', openingIdr, figures) };
}
