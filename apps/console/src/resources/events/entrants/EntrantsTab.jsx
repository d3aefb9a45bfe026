import { formatDuration } from '@bus-ticket-running/text';
import {
  FilterBar,
  Noted,
  PagedTable,
  SearchFilter,
  SelectFilter,
  TextLink,
  toChoices,
  useFilters,
} from '../../../kit/index.js';
import {
  atVenue,
  categoryChoices,
  ENTRY_STATUS_NAMES,
  EntryPill,
  runnerName,
  Unbroken,
} from '../eventWording.jsx';
import { ExportRunners } from '../ExportRunners.jsx';

const DESK_FILTERS = {
  no_pack: { name: 'Pack not collected', input: { packCollected: false } },
  pack: { name: 'Pack collected', input: { packCollected: true } },
  not_at_start: { name: 'Not at the start', input: { checkedIn: false } },
  at_start: { name: 'At the start', input: { checkedIn: true } },
};

const describeDesks = (entrant) =>
  [entrant.packCollectedAt && 'Pack', entrant.checkedInAt && 'Start'].filter(Boolean).join(', ') || '–';

const columns = [
  {
    label: 'Runner',
    render: (entrant) => (
      <Noted note={entrant.runnerPhone ?? entrant.runnerEmail}>
        <TextLink to={`/events/${entrant.eventId}/entrants/${entrant.id}`}>
          {runnerName(entrant.runnerName)}
        </TextLink>
      </Noted>
    ),
  },
  {
    label: 'BIB',
    render: (entrant) =>
      entrant.bib ? <Unbroken>{entrant.bib}</Unbroken> : `None yet (${entrant.categoryCode})`,
  },
  { label: 'Shirt', render: (entrant) => entrant.shirtSize },
  { label: 'Entered', render: (entrant) => atVenue(entrant.createdAt, entrant) },
  { label: 'Checked in', render: describeDesks },
  {
    label: 'Status',
    render: ({ status, resultSec }) => (
      <>
        <EntryPill status={status} /> {resultSec !== null && formatDuration(resultSec)}
      </>
    ),
  },
];

export function EntrantsTab({ event }) {
  const [{ desk, ...filters }, setFilters] = useFilters({
    search: undefined,
    categoryCode: undefined,
    status: undefined,
    desk: undefined,
  });
  const { categoryCode } = filters;
  const isFiltered = desk || Object.values(filters).some(Boolean);
  return (
    <>
      <FilterBar sx={{ gap: 2 }}>
        <SearchFilter
          label="Search"
          placeholder="BIB, name, phone or e-mail"
          value={filters.search}
          onChange={(search) => setFilters({ search })}
        />
        <SelectFilter
          label="Category"
          all="All"
          choices={categoryChoices(event)}
          value={categoryCode}
          onChange={(code) => setFilters({ categoryCode: code })}
        />
        <SelectFilter
          label="Status"
          all="All"
          choices={toChoices(ENTRY_STATUS_NAMES)}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        <SelectFilter
          label="Check-in"
          all="All"
          choices={Object.entries(DESK_FILTERS).map(([id, { name }]) => ({ id, name }))}
          value={desk}
          onChange={(chosen) => setFilters({ desk: chosen })}
        />
      </FilterBar>
      <ExportRunners event={event} categoryCode={categoryCode} sheet="start list">
        A CSV file of everyone with a good BIB{categoryCode && ` in ${categoryCode}`}.
      </ExportRunners>
      <PagedTable
        label="Entrant list"
        endpoint="listEntrants"
        input={{ id: event.id, ...filters, ...DESK_FILTERS[desk]?.input }}
        columns={columns}
        empty={
          isFiltered ? 'Nobody matches. Try part of a name, or clear a filter.' : 'Nobody has entered yet.'
        }
      />
    </>
  );
}
