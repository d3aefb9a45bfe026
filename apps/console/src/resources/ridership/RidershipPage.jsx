import { sumOf, zoneOfNetwork } from '@bus-ticket-running/rules';
import { alpha } from '@mui/material';
import { useRead } from '../../api/reads.js';
import { Chart } from '../../kit/Chart.jsx';
import {
  colors,
  Columns,
  count,
  counted,
  Empty,
  Figure,
  FilterBar,
  Grid,
  Loaded,
  NetworkChips,
  Page,
  PeriodFilter,
  Section,
  t,
  useReportFilters,
} from '../../kit/index.js';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const SERIES = [{ key: 'riders', name: t('ridership.peopleBoarding'), color: colors.accentBright }];
// Light text keeps its contrast on gold up to this strength.
const STRONGEST_TINT = 0.5;

const twoDigits = (hour) => String(hour).padStart(2, '0');
const ridersIn = (cells) => sumOf(cells, (cell) => cell.riders);
const busiestFirst = (one, other) => other.riders - one.riders;

function Ridership({ cells, zoneName }) {
  const hours = HOURS.map((hour) => ({
    name: `${twoDigits(hour)}:00`,
    riders: ridersIn(cells.filter((cell) => cell.hour === hour)),
  }));
  const routes = [...new Set(cells.map((cell) => cell.routeCode))]
    .map((code) => {
      const own = cells.filter((cell) => cell.routeCode === code);
      return {
        code,
        riders: ridersIn(own),
        byHour: HOURS.map((hour) => ridersIn(own.filter((cell) => cell.hour === hour))),
      };
    })
    .sort(busiestFirst);
  const [peak] = hours.toSorted(busiestFirst);
  const most = Math.max(...routes.flatMap((route) => route.byHour));
  const tinted = (riders) => ({
    text: riders > 0 ? count(riders) : '',
    sx: { bgcolor: alpha(colors.accent, STRONGEST_TINT * (riders / most)) },
  });
  return (
    <>
      <Columns minWidth={190}>
        <Figure
          gold
          label={t('ridership.peopleBoarding')}
          value={count(ridersIn(cells))}
          note={t('ridership.fromScansWithCompanions', {
            scans: counted(
              sumOf(cells, (cell) => cell.rides),
              'scan',
            ),
          })}
        />
        <Figure
          label={t('ridership.busiestRoute')}
          value={routes[0].code}
          note={counted(routes[0].riders, 'boarding')}
        />
        <Figure
          label={t('ridership.busiestHour')}
          value={`${peak.name} ${zoneName}`}
          note={counted(peak.riders, 'boarding')}
        />
      </Columns>
      <Section title={t('ridership.byHour')}>
        <Chart label={t('ridership.hourChart')} rows={hours} series={SERIES} format={count} />
      </Section>
      <Section title={t('ridership.byRouteAndHour')}>
        <Grid
          label={t('ridership.grid')}
          corner={t('common.route')}
          headings={[t('common.all'), ...HOURS.map(twoDigits)]}
          cellSx={{ px: 1, minWidth: 36, textAlign: 'center' }}
          rows={routes.map(({ code, riders, byHour }) => ({
            id: code,
            heading: code,
            cells: [{ text: count(riders), sx: { fontWeight: 700 } }, ...byHour.map(tinted)],
          }))}
        />
      </Section>
    </>
  );
}

export default function RidershipPage() {
  const [filters, setFilters, period] = useReportFilters();
  const query = useRead('getRidership', filters);
  const zoneName = zoneOfNetwork(filters.networkCode).name;
  return (
    <Page title={t('ridership.ridership')} intro={t('ridership.intro', { zoneName })}>
      <FilterBar>
        <NetworkChips value={filters.networkCode} onChange={(networkCode) => setFilters({ networkCode })} />
        <PeriodFilter {...period} />
      </FilterBar>
      <Loaded query={query}>
        {({ cells }) =>
          cells.length === 0 ? (
            <Empty>{t('ridership.empty')}</Empty>
          ) : (
            <Ridership cells={cells} zoneName={zoneName} />
          )
        }
      </Loaded>
    </Page>
  );
}
