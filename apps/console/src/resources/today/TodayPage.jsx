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
  Loaded,
  NETWORK_NAMES,
  Page,
  Panel,
  Row,
  Section,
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
          Report for {formatDate(serverNow(), zoneOfNetwork(networkCode), 'en')}
        </Button>
      }
    >
      <Loaded query={finance}>
        {({ total }) => (
          <Columns minWidth={136}>
            <Figure gold label="Sales" value={idr(total.salesIdr)} />
            <Figure
              label="Boardings"
              value={ridership.data ? count(sumOf(ridership.data.cells, (cell) => cell.riders)) : '–'}
            />
            <Figure label="Topped up" value={idr(toppedUpIdr(total))} />
            <Figure label="Held for riders" value={idr(total.closingIdr)} />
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

            <Button size="small" component={Link} to={to} aria-label={`See ${label.toLowerCase()}`}>
              See
            </Button>
          </Row>
        </Panel>
      )}
    </Loaded>
  );
}

export default function TodayPage() {
  return (
    <Page title="Today" intro="Each network's day so far, on its own clock.">
      {Object.keys(NETWORK_NAMES).map((networkCode) => (
        <NetworkToday key={networkCode} networkCode={networkCode} />
      ))}
      <Section title="Waiting">
        <Columns>
          <Waiting
            label="Problems to answer"
            endpoint="listProblems"
            input={{ status: 'open' }}
            to="/problems"
          />
          <Waiting label="Rides still owed" endpoint="listOwedRides" to="/owed-rides" />
        </Columns>
      </Section>
    </Page>
  );
}
