import { MONEY_AGREES } from './checks.js';

/** Defects to put into the throwaway database, each with the check that must then fail. */
export const PLANTS = {
  'forgotten-keys': {
    caughtBy: 'Every acknowledged operation is there exactly once',
    statements: [
      `create function forget() returns trigger language plpgsql as 'begin return null; end'`,
      `create trigger forget before insert on idempotency_keys
            for each row when (new.key < '4') execute function forget()`,
    ],
  },
  'unsafe-commits': {
    caughtBy: 'Every acknowledged operation is there exactly once',
    statements: ['alter system set synchronous_commit = off', 'select pg_reload_conf()'],
  },
  'loose-quotas': {
    caughtBy: 'Nothing is oversold',
    statements: ['update quotas set capacity = capacity * 2'],
  },
  'unsent-refunds': {
    caughtBy: MONEY_AGREES,
    statements: [
      `create function skip() returns trigger language plpgsql as $$begin new.status = 'returned'; new.settled_at = now(); return new; end$$`,
      `create trigger skip before insert on refunds for each row execute function skip()`,
    ],
  },
};
