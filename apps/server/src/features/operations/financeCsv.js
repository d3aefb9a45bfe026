import { csvFile } from '../../platform/csv/csvFile.js';
import { loadNetworks } from '../networks/index.js';
import { getFinanceReport } from './finance.js';

const HEADINGS = {
  openingIdr: 'Opening balance (IDR)',
  topUpsIdr: 'Top-ups by checkout (IDR)',
  counterTopUpsIdr: 'Top-ups in cash (IDR)',
  movedInIdr: 'Moved in (IDR)',
  movedOutIdr: 'Moved out (IDR)',
  faresIdr: 'Fares (IDR)',
  ticketsIdr: 'Tickets from balance (IDR)',
  refundsInIdr: 'Refunds to balance (IDR)',
  refundsOutIdr: 'Top-ups refunded (IDR)',
  adjustmentsIdr: 'Adjustments (IDR)',
  claimsIdr: 'Moved to refund claims (IDR)',
  closingIdr: 'Closing balance (IDR)',
  checkoutTicketsIdr: 'Tickets by checkout (IDR)',
  checkoutTicketRefundsIdr: 'Checkout tickets refunded (IDR)',
  claimsPaidIdr: 'Refund claims paid out (IDR)',
  owedToOtherNetworkIdr: 'Owed to the other network (IDR)',
  eventTickets: 'Event tickets',
  eventTicketRides: 'Rides on event tickets',
  salesIdr: 'Sales (IDR)',
  owedRefundsInIdr: 'Owed refunds taken to balance (IDR)',
  withdrawalsIdr: 'Withdrawn as owed refunds (IDR)',
};

export async function exportFinanceReport(call, input) {
  const [report, networks] = await Promise.all([getFinanceReport(call, input), loadNetworks(call)]);
  const { name } = networks.get(input.networkCode);
  return csvFile(`finance-${input.networkCode}-${input.from}-to-${input.to}.csv`, [
    ['Network', `Period (${report.zone})`, ...Object.values(HEADINGS)],
    ...[...report.rows, report.total].map((row) => [
      name,
      row.period,
      ...Object.keys(HEADINGS).map((figure) => row[figure]),
    ]),
  ]);
}
