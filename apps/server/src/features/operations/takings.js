import { sumOf, WIB, WITA } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isWithin } from '../../platform/database/index.js';
import { reportSpan } from '../../platform/database/reportSpan.js';
import { nameOfUser } from '../../platform/database/userRows.js';

export const ZONES = { WIB, WITA };
const FIGURES = ['payments', 'receivedIdr', 'refundedIdr', 'refusedIdr', 'claimsPaidIdr', 'netIdr'];

/**
 * Each time that money changed hands with a rider in `span`. What went out is negative. A refund that the provider
 * does not make is taken back on the day that it says so, which leaves a closed month alone.
 */
export function movementsIn(span) {
  const ofPayment = sql`case when failure is null then purpose else 'late' end as purpose,
    network_code, description, ref_id, provider_ref`;
  return sql`(
    select paid_at as at, 'payment' as kind, amount_idr, recorded_by as operator_id, null::uuid as payout_id, method, ${ofPayment}
    from payments where ${isWithin('paidAt', span)}
    union all
    select refunds.created_at, 'refund', -refunds.amount_idr, null, refunds.id, method, ${ofPayment}
    from refunds join payments on payments.id = payment_id
    where method = 'checkout' and ${isWithin('refunds.createdAt', span)}
    union all
    select owed_at, 'refused', refunds.amount_idr, null, refunds.id, method, ${ofPayment}
    from refunds join payments on payments.id = payment_id where owed_at is not null and ${isWithin('owedAt', span)}
    union all
    select settled_at, 'refund', -refunds.amount_idr, refunds.recorded_by, refunds.id, way, ${ofPayment}
    from refunds left join payments on payments.id = payment_id
    where refunds.status = 'paid_out' and way <> 'pass' and ${isWithin('settledAt', span)}
    union all
    select paid_at, 'claim', -amount_idr, paid_by, id, 'counter', null, null, null, null, null
    from refund_claims where ${isWithin('paidAt', span)})`;
}

const sumWhere = (kind) => sql`coalesce(sum(amount_idr) filter (where movements.kind = ${sql.lit(kind)}), 0)`;
const SUMS = sql`count(*) filter (where movements.kind = 'payment') as payments, ${sumWhere('payment')} as "receivedIdr",
  ${sumWhere('refund')} as "refundedIdr", ${sumWhere('refused')} as "refusedIdr",
  ${sumWhere('claim')} as "claimsPaidIdr", sum(amount_idr) as "netIdr"`;

const OPEN_REFUNDS = sql`select coalesce(sum(amount_idr), 0) from refunds where settled_at is null`;

const withTotal = (rows) => ({
  rows,
  total: Object.fromEntries(FIGURES.map((name) => [name, sumOf(rows, (row) => row[name])])),
});

/** The parts come from one statement, so that they agree while money moves. */
export async function getTakings({ db }, { from, to, zone }) {
  const rowsOf = (query) => sql`(select coalesce(json_agg(line), '[]') from (${query}) line)`;
  const checkout = sql`
    select purpose, network_code as "networkCode", ${SUMS} from movements where method = 'checkout' group by 1, 2
    order by array_position(array['topup', 'ticket', 'event', 'attraction', 'late'], purpose), network_code desc`;
  const byOperator = (method) => sql`
    select operator_id as "operatorId", ${nameOfUser('operatorId')} as "operatorName", ${SUMS}
    from movements where method = ${sql.lit(method)} group by 1 order by 2, 1`;
  // An organiser bears a refund once, when it is made, whichever way it is paid.
  const events = sql`
    select events.id as "eventId", events.name as "eventName", ${nameOfUser('organiserId')} as "organiserName", ${SUMS}
    from movements join registrations on registrations.id = ref_id join events on events.id = event_id
    where purpose = 'event' and method = 'checkout' and movements.kind <> 'refused' group by 1 order by 2, 1`;
  const { rows } = await sql`
    with movements as materialized (
      select kind, amount_idr, operator_id, method, purpose, network_code, ref_id
      from ${movementsIn(reportSpan(from, to, ZONES[zone]))} movement)
    select ${rowsOf(checkout)} as checkout, ${rowsOf(byOperator('counter'))} as cash,
      ${rowsOf(byOperator('account'))} as transfers, ${rowsOf(events)} as events,
      (${OPEN_REFUNDS} and status = 'sending' and sent_at is null) as unsent_refunds_idr,
      (${OPEN_REFUNDS} and status = 'owed') as owed_refunds_idr,
      (select coalesce(sum(amount_idr), 0) from refund_claims where paid_at is null) as open_claims_idr`.execute(
    db,
  );
  const [parts] = rows;
  return {
    ...parts,
    checkout: withTotal(parts.checkout),
    cash: withTotal(parts.cash),
    transfers: withTotal(parts.transfers),
    events: withTotal(parts.events),
  };
}
