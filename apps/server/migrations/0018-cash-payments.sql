-- Cash is a small share of all payments, and finance lists it alone.
create index payments_in_cash on payments (id) where method = 'counter';
