import { Box, Button, Stack, Tab, Tabs } from '@mui/material';
import { lazy, Suspense } from 'react';
import { Link, useParams } from 'react-router-dom';
import { KEEP_CURRENT, useRead } from '../../api/reads.js';
import { CITY_NAMES, Loaded, Page, Placeholder, Row, t, usePhone } from '../../kit/index.js';
import { AnnouncementsTab } from './AnnouncementsTab.jsx';
import { DeskTab } from './entrants/DeskTab.jsx';
import { EntrantsTab } from './entrants/EntrantsTab.jsx';
import { Publish } from './eventCommands.jsx';
import { atVenue, EventPill } from './eventWording.jsx';
import { OverviewTab } from './overview/OverviewTab.jsx';
import { LeaderboardTab } from './results/LeaderboardTab.jsx';
import { ResultsTab } from './results/ResultsTab.jsx';

const isPublished = (event) => event.published;
const TABS = [
  { path: '', label: t('events.overview'), Content: OverviewTab },
  { path: 'entrants', label: t('common.entrants'), Content: EntrantsTab, isFor: isPublished },
  { path: 'desk', label: t('common.checkInLabel'), Content: DeskTab, isFor: isPublished },
  { path: 'announcements', label: t('events.announcements'), Content: AnnouncementsTab, isFor: isPublished },
  { path: 'courses', label: t('events.courses'), Content: lazy(() => import('./CoursesTab.jsx')) },
  {
    path: 'results',
    label: t('events.results'),
    Content: ResultsTab,
    isFor: (event) => event.published && event.kind === 'race' && event.status !== 'cancelled',
  },
  { path: 'leaderboard', label: t('events.leaderboard'), Content: LeaderboardTab, isFor: isPublished },
];

function EventTabs({ event, chosenPath }) {
  const tabs = TABS.filter(({ isFor }) => isFor?.(event) ?? true);
  const { path, label, Content } = tabs.find((tab) => tab.path === chosenPath) ?? tabs[0];
  return (
    <>
      <Tabs
        value={path}
        variant="scrollable"
        aria-label={t('common.event')}
        sx={{ borderBottom: 1, borderColor: 'divider' }}
      >
        {tabs.map((tab) => (
          <Tab
            key={tab.path}
            value={tab.path}
            label={tab.label}
            component={Link}
            to={`/events/${event.id}/${tab.path}`}
            sx={{ px: { xs: 1.25, sm: 2 } }}
          />
        ))}
      </Tabs>
      <Stack role="tabpanel" aria-label={label} gap={2.5}>
        <Suspense fallback={<Placeholder />}>
          <Content key={event.id} event={event} />
        </Suspense>
      </Stack>
    </>
  );
}

export default function EventPage() {
  const { id, tab } = useParams();
  const query = useRead('getOwnEvent', { id }, KEEP_CURRENT);
  const { data: event } = query;
  const isPhone = usePhone();
  const edit = event?.status !== 'cancelled' && (
    <Button size={isPhone ? 'small' : 'medium'} component={Link} to={`/events/${id}/edit`}>
      {t('common.edit')}
    </Button>
  );
  // On a phone a row for Edit alone would push a desk's search under the keyboard.
  const hasActions = event && (!isPhone || event.status === 'draft');
  return (
    <Page
      title={event?.name ?? t('common.event')}
      back={{ to: '/events', label: t('common.events') }}
      intro={
        event && (
          <Row sx={{ flexWrap: 'nowrap' }}>
            <Box sx={{ flex: 1 }}>
              <Box component="span" sx={{ mr: 1 }}>
                {atVenue(event.startsAt, event)} · {event.venueName ?? CITY_NAMES[event.city]}
              </Box>
              <EventPill event={event} />
            </Box>
            {!hasActions && edit}
          </Row>
        )
      }
      actions={
        hasActions && (
          <>
            {edit}
            {event.status === 'draft' && <Publish event={event} />}
          </>
        )
      }
    >
      {/* A lost connection is the tab's to report, or it would be said twice. */}
      {event ? <EventTabs event={event} chosenPath={tab} /> : <Loaded query={query} />}
    </Page>
  );
}
