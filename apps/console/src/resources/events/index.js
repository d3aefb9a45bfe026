import Icon from '@mui/icons-material/DirectionsRun';
import { lazy } from 'react';

export default {
  name: 'events',
  label: 'Events',
  icon: Icon,
  group: 'Races',
  needs: 'listOwnEvents',
  homeOf: 'organiser',
  pages: {
    '': lazy(() => import('./EventsPage.jsx')),
    new: lazy(() => import('./form/NewEventPage.jsx')),
    ':id/:tab?': lazy(() => import('./EventPage.jsx')),
    ':id/edit': lazy(() => import('./form/EditEventPage.jsx')),
    ':id/entrants/:entrantId': lazy(() => import('./entrants/EntrantPage.jsx')),
  },
};
