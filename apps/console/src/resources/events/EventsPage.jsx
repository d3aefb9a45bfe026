import { sumOf } from '@bus-ticket-running/rules';
import { Box, Button, Stack } from '@mui/material';
import { Link } from 'react-router-dom';
import {
  CITY_NAMES,
  count,
  Cover,
  FilterBar,
  MAIN_BUTTON,
  Noted,
  Page,
  PagedTable,
  SearchFilter,
  t,
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { HeldRunsNotice } from '../heldRuns/HeldRunsNotice.jsx';
import { AwaitingEventsNotice } from './approval.jsx';
import { atVenue, EventPill, KIND_NAMES } from './eventWording.jsx';
import { Meter } from './Meter.jsx';

function EventName({ event }) {
  const codes = event.categories.map(({ code }) => code).join(', ');
  return (
    <Stack direction="row" alignItems="center" gap={1.5}>
      <Cover url={event.coverUrl} width={80} />
      <Box sx={{ minWidth: 0 }}>
        <Noted note={`${KIND_NAMES[event.kind]} · ${CITY_NAMES[event.city]} · ${codes}`}>
          <TextLink to={`/events/${event.id}`}>{event.name}</TextLink>
        </Noted>
      </Box>
    </Stack>
  );
}

function PlacesTaken({ categories }) {
  const quota = sumOf(categories, (category) => category.quota);
  const taken = quota - sumOf(categories, (category) => category.placesLeft);
  return (
    <Box sx={{ minWidth: 120 }}>
      {t('events.takenOfQuota', { taken: count(taken), quota: count(quota) })}
      <Meter part={taken} whole={quota} />
    </Box>
  );
}

const columns = [
  { label: t('common.event'), render: (event) => <EventName event={event} /> },
  { label: t('common.starts'), render: (event) => atVenue(event.startsAt, event) },
  { label: t('events.placesTaken'), render: (event) => <PlacesTaken categories={event.categories} /> },
  {
    label: t('common.status'),
    render: (event) => (
      <Noted note={event.awaitsApproval && t('eventApproval.awaits')}>
        <EventPill event={event} />
      </Noted>
    ),
  },
];

export default function EventsPage() {
  const [filters, setFilters] = useFilters({ search: undefined, awaitsApproval: undefined });
  return (
    <Page
      title={t('common.events')}
      intro={t('events.intro')}
      actions={
        <Button {...MAIN_BUTTON} component={Link} to="/events/new">
          {t('common.newEvent')}
        </Button>
      }
    >
      <HeldRunsNotice />
      <AwaitingEventsNotice
        isNarrowed={Boolean(filters.awaitsApproval)}
        onNarrow={(isOn) => setFilters({ awaitsApproval: isOn ? 'true' : undefined })}
      />
      <FilterBar sx={{ maxWidth: 420 }}>
        <SearchFilter
          label={t('common.search')}
          placeholder={t('events.nameOrVenue')}
          value={filters.search}
          onChange={(search) => setFilters({ search })}
        />
      </FilterBar>
      <PagedTable
        label={t('common.events')}
        endpoint="listOwnEvents"
        input={filters}
        columns={columns}
        empty={filters.search || filters.awaitsApproval ? t('events.noMatch') : t('events.empty')}
      />
    </Page>
  );
}
