import { sql } from 'kysely';
import { csvFile } from '../../platform/csv/csvFile.js';
import { localTime } from '../../platform/database/index.js';
import { invalidField } from '../../platform/errors/refusal.js';
import { reportSpan } from '../../platform/database/reportSpan.js';
import { nameOfUser } from '../../platform/database/userRows.js';
import { movementsIn, ZONES } from './takings.js';

const MAX_LINES = 100_000;
const LINES_AT_ONCE = 500;
const WORDS = {
  payment: 'Payment',
  refund: 'Refund',
  refused: 'Refund not made',
  claim: 'Claim payout',
  checkout: 'Checkout',
  counter: 'Cash',
  account: 'Transfer',
  topup: 'Top-up',
  ticket: 'Ticket',
  event: 'Event',
  attraction: 'Attraction',
  late: 'Paid too late',
};

const columnsIn = (zone) => ({
  [`Time (${zone})`]: (line) => line.time,
  Kind: (line) => WORDS[line.kind],
  Method: (line) => WORDS[line.method],
  For: (line) => WORDS[line.purpose],
  Network: (line) => line.networkName,
  Description: (line) => line.description,
  'Amount (IDR)': (line) => line.amountIdr,
  'Payment reference': (line) => line.providerRef,
  'Refund or claim id': (line) => line.payoutId,
  'Cash handled by': (line) => line.operatorName,
});

/** It names no rider: a line's reference finds them under Payments. */
export async function exportTakings({ db, transact }, { from, to, zone }) {
  const movements = movementsIn(reportSpan(from, to, ZONES[zone]));
  const beyond = await sql`select from ${movements} movement offset ${MAX_LINES} limit 1`.execute(db);
  if (beyond.rows.length > 0) throw invalidField('to', 'too_many_lines');

  const lines = sql`
    select to_char(${localTime('at', ZONES[zone])}, 'YYYY-MM-DD HH24:MI:SS') as time, kind, method, purpose,
      networks.name as network_name, description, amount_idr, provider_ref, payout_id,
      ${nameOfUser('operatorId')} as operator_name
    from ${movements} movement left join networks on code = network_code
    order by at, kind, provider_ref`;
  const columns = columnsIn(zone);
  const cellsOf = Object.values(columns);
  const rows = [Object.keys(columns)];
  await transact(async (work) => {
    // A little at a time, so that scans are answered in between.
    await sql`declare lines no scroll cursor for ${lines}`.execute(work.db);
    let some;
    do {
      some = (await sql`fetch ${sql.lit(LINES_AT_ONCE)} from lines`.execute(work.db)).rows;
      rows.push(...some.map((line) => cellsOf.map((cellOf) => cellOf(line))));
    } while (some.length === LINES_AT_ONCE);
  });
  return csvFile(`takings-${from}-to-${to}.csv`, rows);
}
