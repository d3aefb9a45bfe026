import { SHIRT_SIZES } from '@bus-ticket-running/contract';
import { Columns, count, Figure, Grid, idr, Section } from '../../../kit/index.js';
import { RESULT_NAMES } from '../eventWording.jsx';

const counts = (names) => Object.entries(names).map(([key, name]) => [name, (row) => count(row[key])]);

const PLACES = [
  ...counts({
    quota: 'Quota',
    confirmed: 'Confirmed',
    pending: 'Paying',
    offered: 'Offered',
    placesLeft: 'Left',
    waiting: 'Waiting',
    cancelled: 'Cancelled',
  }),
  ['Revenue', (row) => idr(row.revenueIdr)],
];
const SHIRTS = SHIRT_SIZES.map((size) => [size, (row) => count(row.shirts[size])]);
const RACE_DAY = counts({ packsCollected: 'Packs', checkedIn: 'Start', ...RESULT_NAMES, disqualified: 'DQ' });

/** @param columns `[heading, read(counts)]` pairs */
function ByCategory({ title, figures: { categories, total }, columns }) {
  const toRow = (heading, row) => ({
    id: heading,
    heading,
    cells: columns.map(([, read]) => ({ text: read(row) })),
  });
  const rows = categories.map((category) => toRow(category.code, category));
  if (rows.length > 1) rows.push({ ...toRow('Total', total), strong: true });
  return (
    <Section title={title}>
      <Grid
        label={`${title} by category`}
        corner="Category"
        headings={columns.map(([heading]) => heading)}
        rows={rows}
        cellSx={{ px: 1.25, '&:last-child': { pr: 2 } }}
      />
    </Section>
  );
}

export const RaceDayCounts = ({ figures }) => (
  <ByCategory title="Race day" figures={figures} columns={RACE_DAY} />
);

export function LiveFigures({ figures }) {
  const { total } = figures;
  return (
    <>
      <Columns minWidth={136}>
        <Figure
          gold
          label="Confirmed"
          value={count(total.confirmed)}
          note={`Of ${count(total.quota)} places`}
        />
        <Figure
          label="Revenue"
          value={idr(total.revenueIdr)}
          note={`After ${idr(total.refundedIdr)} refunded`}
        />
        <Figure
          label="Places left"
          value={count(total.placesLeft)}
          note={`${count(total.pending)} paying, ${count(total.waiting)} waiting`}
        />
        <Figure
          label="Packs out"
          value={count(total.packsCollected)}
          note={`${count(total.checkedIn)} at the start`}
        />
      </Columns>
      <ByCategory title="Places" figures={figures} columns={PLACES} />
      <Columns minWidth={480} sx={{ gap: 3 }}>
        <ByCategory title="Shirts" figures={figures} columns={SHIRTS} />
        <RaceDayCounts figures={figures} />
      </Columns>
    </>
  );
}
