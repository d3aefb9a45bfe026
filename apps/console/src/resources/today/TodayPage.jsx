import { MAX_PAGE_SIZE } from '@bus-ticket-running/contract';
import { MINUTE_MS, sumOf, zoneOfNetwork } from '@bus-ticket-running/rules';
import { formatDate } from '@bus-ticket-running/text';
import { Button, Typography } from '@mui/material';
import { Link } from 'react-router-dom';
import { serverNow } from '../../api/client.js';
import { useRead } from '../../api/reads.js';
import {
  Columns,
  count,
  Figure,
  idr,
  language,
  Loaded,
  NETWORK_NAMES,
  Page,
  Panel,
  Row,
  Section,
  t,
  useToday,
} from '../../kit/index.js';
import { toppedUpIdr } from '../finance/figures.js';

const EVERY_MINUTE = { refetchInterval: MINUTE_MS };

function NetworkToday({ networkCode }) {
  const date = useToday(zoneOfNetwork(networkCode));
  const period = { networkCode, from: date, to: date };
  const finance = useRead('getFinanceReport', period, EVERY_MINUTE);
  const ridership = useRead('getRidership', period, EVERY_MINUTE);
  return (
    <Section
      title={NETWORK_NAMES[networkCode]}
      actions={
        <Button size="small" component={Link} to={`/finance?${new URLSearchParams(period)}`}>
          {t('today.reportFor', { date: formatDate(serverNow(), zoneOfNetwork(networkCode), language) })}
        </Button>
      }
    >
      <Loaded query={finance}>
        {({ total }) => (
          <Columns minWidth={136}>
            <Figure gold label={t('common.sales')} value={idr(total.salesIdr)} />
            <Figure
              label={t('today.boardings')}
              value={ridership.data ? count(sumOf(ridership.data.cells, (cell) => cell.riders)) : '–'}
            />
            <Figure label={t('common.toppedUp')} value={idr(toppedUpIdr(total))} />
            <Figure label={t('common.heldForRiders')} value={idr(total.closingIdr)} />
          </Columns>
        )}
      </Loaded>
    </Section>
  );
}

function Waiting({ label, endpoint, input, to }) {
  const query = useRead(endpoint, { ...input, limit: MAX_PAGE_SIZE }, EVERY_MINUTE);
  return (
    <Loaded query={query}>
      {({ items, nextCursor }) => (
        <Panel role="group" aria-label={label}>
          <Row sx={{ flexWrap: 'nowrap', gap: 2 }}>
            <Typography sx={{ flex: 1 }}>{label}</Typography>
            <Typography variant="h1" component="p" color={items.length > 0 ? 'primary' : 'textSecondary'}>
              {items.length}
              {nextCursor && '+'}
            </Typography>

            <Button
              size="small"
              component={Link}
              to={to}
              aria-label={t('today.seeLabel', { label: label.toLowerCase() })}
            >
              {t('today.see')}
            </Button>
          </Row>
        </Panel>
      )}
    </Loaded>
  );
}

export default function TodayPage() {
  return (
    <Page title={t('common.today')} intro={t('today.intro')}>
      {Object.keys(NETWORK_NAMES).map((networkCode) => (
        <NetworkToday key={networkCode} networkCode={networkCode} />
      ))}
      <Section title={t('common.waiting')}>
        <Columns>
          <Waiting
            label={t('today.problemsToAnswer')}
            endpoint="listProblems"
            input={{ status: 'open' }}
            to="/problems"
          />
          <Waiting label={t('today.ridesStillOwed')} endpoint="listOwedRides" to="/owed-rides" />
        </Columns>
      </Section>
    </Page>
  );
}
