import { holdsWords } from '@bus-ticket-running/rules';
import { formatDuration, messages } from '@bus-ticket-running/text';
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
  Table,
} from '../../../kit/index.js';
import { RESULT_NAMES, Unbroken } from '../eventWording.jsx';

const CHANGES = {
  new: { name: 'New', tone: 'good' },
  changed: { name: 'Changed', tone: 'warn' },
  same: { name: 'Same', tone: 'plain' },
  unmatched: { name: 'Unmatched', tone: 'bad' },
};

const lineColumn = { label: 'Line', render: ({ line }) => <Unbroken>{line}</Unbroken> };
const problemColumns = [
  lineColumn,
  {
    label: 'Problem',
    render: ({ code, message, value }) => (
      <Noted note={value && `In the file: ${value}`}>{messages.en.fields[code] ?? message}</Noted>
    ),
  },
];
const rowColumns = [
  lineColumn,
  { label: 'Runner', render: ({ bib, runnerName }) => <Noted note={runnerName}>{bib}</Noted> },
  {
    label: 'Result',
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
            {count(first + 1)}–{count(first + shown.length)} of {count(rows.length)}
          </Typography>
          <Button size="small" disabled={page === 0} onClick={() => setPage(page - 1)}>
            Previous
          </Button>
          <Button size="small" disabled={page === lastPage} onClick={() => setPage(page + 1)}>
            Next
          </Button>
        </Row>
      )}
    </>
  );
}

export const Problems = ({ problems, problemCount }) => (
  <Section title="Problems">
    {problemCount > problems.length && (
      <Typography variant="body2" color="textSecondary">
        The first {count(problems.length)} of {count(problemCount)} are listed.
      </Typography>
    )}
    <TableInPages label="Problems by line" rows={problems} pageSize={10} columns={problemColumns} />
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
    <Section title="Preview">
      <FilterBar sx={{ gap: 2, my: 0.5 }}>
        <Chips
          label="Change"
          all={`All ${count(rows.length)}`}
          choices={Object.fromEntries(tallies.map(([key, name, tally]) => [key, `${name} ${count(tally)}`]))}
          value={change}
          onChange={setChange}
        />
        <SearchFilter
          label="Find in the file"
          placeholder="BIB or name"
          value={search}
          onChange={setSearch}
        />
      </FilterBar>
      <TableInPages
        key={`${change} ${search}`}
        label="Results in the file"
        rows={rows.filter(isWanted)}
        pageSize={25}
        columns={rowColumns}
        empty="No line matches."
      />
    </Section>
  );
}
