import { Alert, Typography } from '@mui/material';
import { useRead } from '../../api/reads.js';
import {
  Chips,
  Columns,
  count,
  DownloadCsv,
  Empty,
  Figure,
  FilterBar,
  Grid,
  idr,
  Loaded,
  NETWORK_NAMES,
  Page,
  PeriodFilter,
  Section,
  t,
  useReportFilters,
} from '../../kit/index.js';

const ZONE_NAMES = { WIB: t('takings.jogjaTime'), WITA: t('takings.baliTime') };
const PURPOSE_NAMES = {
  topup: t('common.topUps'),
  ticket: t('common.tickets'),
  event: t('takings.eventFees'),
  attraction: t('common.attractions'),
  late: t('takings.paidTooLate'),
};

const feeLines = (row, more) => ({
  [t('common.payments')]: count(row.payments),
  [t('takings.received')]: idr(row.receivedIdr),
  [t('common.refunded')]: idr(row.refundedIdr),
  ...more,
  [t('common.net')]: idr(row.netIdr),
});
const checkoutLines = (row) => feeLines(row, { [t('refunds.notMade')]: idr(row.refusedIdr) });
const transferLines = (row) => ({ [t('common.refunded')]: idr(row.refundedIdr) });
const cashLines = (row) => ({
  [t('common.topUps')]: count(row.payments),
  [t('takings.taken')]: idr(row.receivedIdr),
  [t('common.refunded')]: idr(row.refundedIdr),
  [t('takings.claimsPaid')]: idr(row.claimsPaidIdr),
  [t('common.net')]: idr(row.netIdr),
});

function Part({ title, hint, corner, part: { rows, total }, linesOf, namesOf }) {
  if (rows.length === 0) return null;
  const cellsOf = (row) => Object.values(linesOf(row)).map((text) => ({ text }));
  return (
    <Section title={title}>
      <Typography variant="body2" color="textSecondary">
        {hint}
      </Typography>
      <Grid
        label={t('takings.titleInFigures', { title })}
        corner={corner}
        headings={Object.keys(linesOf(total))}
        rows={[
          ...rows.map((row, id) => ({
            id,
            heading: namesOf(row).filter(Boolean).join(', '),
            cells: cellsOf(row),
          })),
          { id: 'total', heading: t('common.total'), cells: cellsOf(total), strong: true },
        ]}
      />
    </Section>
  );
}

function Report({
  report: { checkout, cash, transfers, events, unsentRefundsIdr, owedRefundsIdr, openClaimsIdr },
}) {
  return (
    <>
      {unsentRefundsIdr > 0 && (
        <Alert severity="warning">{t('takings.unsentRefunds', { amount: idr(unsentRefundsIdr) })}</Alert>
      )}
      <Columns minWidth={190}>
        <Figure
          gold
          label={t('takings.netTakings')}
          value={idr(checkout.total.netIdr + cash.total.netIdr + transfers.total.netIdr)}
          note={t('takings.netNote')}
        />
        <Figure
          label={t('takings.byCheckout')}
          value={idr(checkout.total.netIdr)}
          note={t('takings.beforeTheProvidersFees')}
        />
        <Figure
          label={t('takings.inCash')}
          value={idr(cash.total.netIdr)}
          note={t('takings.afterRefundsAndClaims')}
        />
        <Figure label={t('takings.claimsToPay')} value={idr(openClaimsIdr)} note={t('takings.claimsNote')} />
        {owedRefundsIdr > 0 && (
          <Figure label={t('refunds.owedFigure')} value={idr(owedRefundsIdr)} note={t('refunds.owedNote')} />
        )}
      </Columns>
      {checkout.rows.length + cash.rows.length + transfers.rows.length === 0 && (
        <Empty>{t('takings.empty')}</Empty>
      )}
      <Part
        title={t('common.checkout')}
        hint={t('takings.checkoutHint')}
        corner={t('common.for')}
        part={checkout}
        linesOf={checkoutLines}
        namesOf={(row) => [PURPOSE_NAMES[row.purpose], NETWORK_NAMES[row.networkCode]]}
      />
      <Part
        title={t('takings.cash')}
        hint={t('takings.cashHint')}
        corner={t('takings.handledBy')}
        part={cash}
        linesOf={cashLines}
        namesOf={(row) => [row.operatorName ?? t('takings.notRecorded')]}
      />
      <Part
        title={t('refunds.transfers')}
        hint={t('refunds.transfersHint')}
        corner={t('takings.handledBy')}
        part={transfers}
        linesOf={transferLines}
        namesOf={(row) => [row.operatorName]}
      />
      <Part
        title={t('takings.eventFees')}
        hint={t('takings.feesHint')}
        corner={t('common.event')}
        part={events}
        linesOf={feeLines}
        namesOf={(row) => [row.eventName, row.organiserName]}
      />
    </>
  );
}

export default function TakingsPage() {
  const [{ from, to, zone }, setFilters, period] = useReportFilters({ zone: 'WIB' });
  const input = { from, to, zone };
  const query = useRead('getTakings', input);
  return (
    <Page
      title={t('takings.takings')}
      intro={t('takings.intro', { zone })}
      actions={
        <DownloadCsv
          endpoint="exportTakings"
          input={input}
          fileName={`takings-${from}-to-${to}.csv`}
          disabled={!query.data}
        />
      }
    >
      <FilterBar>
        <Chips
          label={t('takings.clock')}
          choices={ZONE_NAMES}
          value={zone}
          onChange={(name) => setFilters({ zone: name })}
        />
        <PeriodFilter {...period} />
      </FilterBar>
      <Loaded query={query}>{(report) => <Report report={report} />}</Loaded>
    </Page>
  );
}
