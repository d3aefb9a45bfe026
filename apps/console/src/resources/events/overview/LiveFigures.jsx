import { SHIRT_SIZES } from '@bus-ticket-running/contract';
import { Columns, count, Figure, Grid, idr, Section, t } from '../../../kit/index.js';
import { RESULT_NAMES } from '../eventWording.jsx';

const counts = (names) => Object.entries(names).map(([key, name]) => [name, (row) => count(row[key])]);

const PLACES = [
  ...counts({
    quota: t('common.quota'),
    confirmed: t('common.confirmed'),
    pending: t('common.paying'),
    offered: t('eventOverview.offered'),
    placesLeft: t('eventOverview.left'),
    waiting: t('common.waiting'),
    cancelled: t('common.cancelled'),
  }),
  [t('eventOverview.revenue'), (row) => idr(row.revenueIdr)],
];
const SHIRTS = SHIRT_SIZES.map((size) => [size, (row) => count(row.shirts[size])]);
const RACE_DAY = counts({
  packsCollected: t('eventOverview.packs'),
  checkedIn: t('common.start'),
  ...RESULT_NAMES,
  disqualified: 'DQ',
});

/** @param columns `[heading, read(counts)]` pairs */
function ByCategory({ title, figures: { categories, total }, columns }) {
  const toRow = (heading, row) => ({
    id: heading,
    heading,
    cells: columns.map(([, read]) => ({ text: read(row) })),
  });
  const rows = categories.map((category) => toRow(category.code, category));
  if (rows.length > 1) rows.push({ ...toRow(t('common.total'), total), strong: true });
  return (
    <Section title={title}>
      <Grid
        label={t('eventOverview.titleByCategory', { title })}
        corner={t('common.category')}
        headings={columns.map(([heading]) => heading)}
        rows={rows}
        cellSx={{ px: 1.25, '&:last-child': { pr: 2 } }}
      />
    </Section>
  );
}

export const RaceDayCounts = ({ figures }) => (
  <ByCategory title={t('eventOverview.raceDay')} figures={figures} columns={RACE_DAY} />
);

export function LiveFigures({ figures }) {
  const { total } = figures;
  return (
    <>
      <Columns minWidth={136}>
        <Figure
          gold
          label={t('common.confirmed')}
          value={count(total.confirmed)}
          note={t('eventOverview.ofQuotaPlaces', { quota: count(total.quota) })}
        />
        <Figure
          label={t('eventOverview.revenue')}
          value={idr(total.revenueIdr)}
          note={t('eventOverview.afterRefunds', { refunded: idr(total.refundedIdr) })}
        />
        <Figure
          label={t('eventOverview.placesLeft')}
          value={count(total.placesLeft)}
          note={t('eventOverview.payingAndWaiting', {
            pending: count(total.pending),
            waiting: count(total.waiting),
          })}
        />
        <Figure
          label={t('eventOverview.packsOut')}
          value={count(total.packsCollected)}
          note={t('eventOverview.countAtStart', { checkedIn: count(total.checkedIn) })}
        />
      </Columns>
      <ByCategory title={t('eventOverview.places')} figures={figures} columns={PLACES} />
      <Columns minWidth={480} sx={{ gap: 3 }}>
        <ByCategory title={t('eventOverview.shirts')} figures={figures} columns={SHIRTS} />
        <RaceDayCounts figures={figures} />
      </Columns>
    </>
  );
}
