import { holdsWords } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import { Button, Typography } from '@mui/material';
import { useState } from 'react';
import {
  Chips,
  count,
  FilterBar,
  Noted,
  Pill,
  Row,
  SearchFilter,
  Section,
  t,
  Table,
  wording,
} from '../../../kit/index.js';
import { RESULT_NAMES, Unbroken } from '../eventWording.jsx';

const CHANGES = {
  new: { name: t('common.new'), tone: 'good' },
  changed: { name: t('results.changed'), tone: 'warn' },
  same: { name: t('results.same'), tone: 'plain' },
  unmatched: { name: t('results.unmatched'), tone: 'bad' },
};

const lineColumn = { label: t('results.line'), render: ({ line }) => <Unbroken>{line}</Unbroken> };
const problemColumns = [
  lineColumn,
  {
    label: t('common.problem'),
    render: ({ code, message, value }) => (
      <Noted note={value && t('results.inTheFileValue', { value })}>{wording.fields[code] ?? message}</Noted>
    ),
  },
];
const rowColumns = [
  lineColumn,
  { label: t('common.runner'), render: ({ bib, runnerName }) => <Noted note={runnerName}>{bib}</Noted> },
  {
    label: t('common.result'),
    numeric: true,
    render: ({ status, resultSec, change }) => (
      <Row sx={{ justifyContent: 'end', columnGap: 2, rowGap: 0.25 }}>
        <Unbroken>{resultSec === null ? RESULT_NAMES[status] : formatDuration(resultSec)}</Unbroken>
        <Pill tone={CHANGES[change].tone}>{CHANGES[change].name}</Pill>
      </Row>
    ),
  },
];

/** Draws one page of a long list that is already in memory. */
function TableInPages({ rows, pageSize, ...table }) {
  const [wanted, setPage] = useState(0);
  const lastPage = Math.max(0, Math.ceil(rows.length / pageSize) - 1);
  const page = Math.min(wanted, lastPage);
  const first = page * pageSize;
  const shown = rows.slice(first, first + pageSize).map((row, index) => ({ ...row, id: first + index }));
  return (
    <>
      <Table fitsPhone rows={shown} {...table} />
      {lastPage > 0 && (
        <Row sx={{ justifyContent: 'end' }}>
          <Typography variant="body2" color="textSecondary" role="status" sx={{ flex: 1 }}>
            {t('results.range', {
              first: count(first + 1),
              last: count(first + shown.length),
              total: count(rows.length),
            })}
          </Typography>
          <Button size="small" disabled={page === 0} onClick={() => setPage(page - 1)}>
            {t('results.previous')}
          </Button>
          <Button size="small" disabled={page === lastPage} onClick={() => setPage(page + 1)}>
            {t('common.next')}
          </Button>
        </Row>
      )}
    </>
  );
}

export const Problems = ({ problems, problemCount }) => (
  <Section title={t('results.problems')}>
    {problemCount > problems.length && (
      <Typography variant="body2" color="textSecondary">
        {t('results.firstProblems', { shown: count(problems.length), problemCount: count(problemCount) })}
      </Typography>
    )}
    <TableInPages
      label={t('results.problemsByLine')}
      rows={problems}
      pageSize={10}
      columns={problemColumns}
    />
  </Section>
);

export function PreviewRows({ rows }) {
  const [search, setSearch] = useState('');
  const [change, setChange] = useState();
  const tallies = Object.entries(CHANGES)
    .map(([key, { name }]) => [key, name, rows.filter((row) => row.change === key).length])
    .filter(([key, , tally]) => tally > 0 || key === change);
  const isSought = holdsWords(search);
  const isWanted = (row) =>
    (!change || row.change === change) && isSought(`${row.bib} ${row.runnerName ?? ''}`);
  return (
    <Section title={t('common.preview')}>
      <FilterBar sx={{ gap: 2, my: 0.5 }}>
        <Chips
          label={t('results.change')}
          all={t('results.allRows', { rows: count(rows.length) })}
          choices={Object.fromEntries(tallies.map(([key, name, tally]) => [key, `${name} ${count(tally)}`]))}
          value={change}
          onChange={setChange}
        />
        <SearchFilter
          label={t('results.findInTheFile')}
          placeholder={t('results.bibOrName')}
          value={search}
          onChange={setSearch}
        />
      </FilterBar>
      <TableInPages
        key={`${change} ${search}`}
        label={t('results.resultsInTheFile')}
        rows={rows.filter(isWanted)}
        pageSize={25}
        columns={rowColumns}
        empty={t('results.noLineMatches')}
      />
    </Section>
  );
}
