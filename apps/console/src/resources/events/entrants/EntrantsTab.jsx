import { formatDuration } from '@bus-ticket-running/text';
import {
  FilterBar,
  Noted,
  PagedTable,
  SearchFilter,
  SelectFilter,
  t,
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
  no_pack: { name: t('entrants.packNotCollected'), input: { packCollected: false } },
  pack: { name: t('entrants.packCollected'), input: { packCollected: true } },
  not_at_start: { name: t('entrants.notAtTheStart'), input: { checkedIn: false } },
  at_start: { name: t('entrants.atTheStart'), input: { checkedIn: true } },
};

const describeDesks = (entrant) =>
  [entrant.packCollectedAt && t('entrants.pack'), entrant.checkedInAt && t('common.start')]
    .filter(Boolean)
    .join(', ') || '–';

const columns = [
  {
    label: t('common.runner'),
    render: (entrant) => (
      <Noted note={entrant.runnerPhone ?? entrant.runnerEmail}>
        <TextLink to={`/events/${entrant.eventId}/entrants/${entrant.id}`}>
          {runnerName(entrant.runnerName)}
        </TextLink>
      </Noted>
    ),
  },
  {
    label: t('common.bib'),
    render: (entrant) =>
      entrant.bib ? (
        <Unbroken>{entrant.bib}</Unbroken>
      ) : (
        t('entrants.noBibYet', { categoryCode: entrant.categoryCode })
      ),
  },
  { label: t('common.shirt'), render: (entrant) => entrant.shirtSize },
  { label: t('entrants.entered'), render: (entrant) => atVenue(entrant.createdAt, entrant) },
  { label: t('entrants.checkedIn'), render: describeDesks },
  {
    label: t('common.status'),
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
          label={t('common.search')}
          placeholder={t('entrants.searchHint')}
          value={filters.search}
          onChange={(search) => setFilters({ search })}
        />
        <SelectFilter
          label={t('common.category')}
          all={t('common.all')}
          choices={categoryChoices(event)}
          value={categoryCode}
          onChange={(code) => setFilters({ categoryCode: code })}
        />
        <SelectFilter
          label={t('common.status')}
          all={t('common.all')}
          choices={toChoices(ENTRY_STATUS_NAMES)}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        <SelectFilter
          label={t('common.checkInLabel')}
          all={t('common.all')}
          choices={Object.entries(DESK_FILTERS).map(([id, { name }]) => ({ id, name }))}
          value={desk}
          onChange={(chosen) => setFilters({ desk: chosen })}
        />
      </FilterBar>
      <ExportRunners event={event} categoryCode={categoryCode} sheet={t('entrants.startList')}>
        {t(categoryCode ? 'entrants.exportCategoryHelp' : 'entrants.exportHelp', { categoryCode })}
      </ExportRunners>
      <PagedTable
        label={t('entrants.entrantList')}
        endpoint="listEntrants"
        input={{ id: event.id, ...filters, ...DESK_FILTERS[desk]?.input }}
        columns={columns}
        empty={isFiltered ? t('entrants.noEntrantMatches') : t('entrants.nobodyHasEnteredYet')}
      />
    </>
  );
}
