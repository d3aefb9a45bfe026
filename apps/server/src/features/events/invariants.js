import { POINTS_PER_FINISH } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { trueBoard } from './results/leaderboard.js';

export const eventInvariants = {
  "Each category's places taken are its live entries and its offers": sql`
    select id from event_categories join quotas using (id)
    left join (
      select category_id as id, count(*) as held from (
        select category_id from registrations where status <> 'cancelled'
        union all select category_id from waiting_list where status = 'offered'
      ) holders group by 1
    ) counted using (id)
    where taken <> coalesce(held, 0)`,

  "Each category's BIBs run from 1 with no gap or repeat": sql`
    select id from event_categories
    left join (
      select category_id as id, count(*) as given, min(bib_number) as first, max(bib_number) as last
      from registrations where bib_number is not null group by 1
    ) bibs using (id)
    where (last_bib_number, last_bib_number, 1) <> (coalesce(given, 0), coalesce(last, 0), coalesce(first, 1))`,

  'An entry has a BIB from its confirmation, and not before': sql`
    select id from registrations where status <> 'cancelled' and (bib_number is null) <> (status = 'pending_payment')`,

  'Each event payment holds a place, bought a BIB or bought nothing, as its entry says': sql`
    select coalesce(payment.id, entry.id) as id
    from (select * from payments where purpose = 'event') payment
    full join (select * from registrations where fee_idr > 0) entry on entry.payment_id = payment.id
    where (payment.user_id, amount_idr) is distinct from (entry.user_id, fee_idr)
      or (payment.status = 'pending') <> (entry.status = 'pending_payment')
      or (paid_at is not null and failure is null) <> (bib_number is not null)
      or (bib_number is not null and payment.refunded_idr <> entry.refunded_idr)
      or (entry.status <> 'cancelled' and payment.refunded_idr > 0)`,

  'Nobody is on the waiting list of an event in which they hold a BIB': sql`
    select waiting.id from waiting_list waiting
    where exists (
      select from registrations
      where (user_id, event_id) = (waiting.user_id, waiting.event_id) and status not in ('cancelled', 'pending_payment'))`,

  'An offer that is being paid for has its unpaid entry': sql`
    select waiting.id from waiting_list waiting
    where waiting.status = 'paying' and not exists (
      select from registrations
      where (user_id, category_id) = (waiting.user_id, waiting.category_id) and status = 'pending_payment')`,

  "Each entry's points are in its runner's ledger, once": sql`
    select id from registrations
    left join (
      select ref_id as id, sum(xp_delta) as total from points_ledger where reason in ('event', 'refund') group by 1
    ) ledger using (id)
    where points_earned <> coalesce(total, 0)`,

  'An event has paid each of its finishers once, however often they entered it': sql`
    select event_id as id from registrations
    where points_earned > 0 or (status = 'finished' and not is_result_new and why_no_points is null)
    group by event_id, user_id having sum(points_earned) <> ${sql.lit(POINTS_PER_FINISH)}`,

  'No event has given points or free rides without approval': sql`
    select registrations.id from registrations join events on events.id = event_id
    where not is_approved and (points_earned > 0 or ride_dates <> '[]')`,

  'Each leaderboard ranks its runners by their results': sql`
    select category_id as id from leaderboard_entries stored
    full join (${trueBoard(sql`true`)}) fresh using (user_id, category_id)
    where (stored.source, stored.value, stored.rank) is distinct from (fresh.source, fresh.value, fresh.rank)`,

  "Each category's finishers are the runners on its leaderboard": sql`
    select id from event_categories
    left join (select category_id as id, count(*) as ranked from leaderboard_entries group by 1) board using (id)
    where finishers <> coalesce(ranked, 0)`,

  'A cancelled entry holds no free ticket, but for a day that had begun when its event was cancelled': sql`
    select registrations.id from tickets join registrations on registrations.id = grant_ref_id
    where tickets.status = 'active' and registrations.status = 'cancelled'
      and (cancel_reason <> 'event_cancelled' or valid_from > cancelled_at)`,

  'A cancelled event has refunded its entrants, or is doing so': sql`
    select registrations.id from registrations join events on events.id = event_id
    where events.cancelled_at is not null and status <> 'cancelled'
      and not exists (select from event_tasks where event_id = events.id and kind = 'cancel')`,
};
