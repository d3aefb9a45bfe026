import { sql } from 'kysely';

export const bookingInvariants = {
  "Each offer's places taken on a date are the people of its live bookings": sql`
    select id from offer_days join quotas using (id)
    left join (
      select day_id as id, sum(qty) as people from bookings where status <> 'cancelled' group by 1
    ) booked using (id)
    where taken <> coalesce(people, 0)`,

  'Each attraction payment holds places, bought a booking or bought nothing, as its booking says': sql`
    select coalesce(payment.id, booking.id) as id
    from (select * from payments where purpose = 'attraction') payment
    full join (select * from bookings where paid_with = 'money') booking on booking.payment_id = payment.id
    where (payment.user_id, amount_idr) is distinct from (booking.user_id, total)
      or (payment.status = 'pending') <> (booking.status = 'pending')
      or (paid_at is not null and failure is null) <> (confirmed_at is not null)
      or (confirmed_at is not null and refunded_idr <> case when is_refunded then total else 0 end)`,

  'Each points booking was charged once, returned once if it says so, and gave no XP': sql`
    select coalesce(booking.id, ref_id) as id
    from (select * from bookings where paid_with = 'points') booking
    full join (
      select ref_id, user_id, -sum(delta) as charged, sum(abs(xp_delta)) as xp, count(*) as entries
      from points_ledger
      where reason = 'booking' or (reason = 'refund' and exists (select from bookings where bookings.id = ref_id))
      group by 1, 2
    ) ledger on (ref_id, ledger.user_id) = (booking.id, booking.user_id)
    where (charged, xp, entries) is distinct from
      (case when is_refunded then 0 else total end, 0, 1 + is_refunded::int)`,

  'A closed date has refunded its bookings, or is doing so': sql`
    select bookings.id from attraction_closures join bookings using (attraction_id)
    where is_cleared and visit_date = date and status in ('pending', 'confirmed')`,
};
