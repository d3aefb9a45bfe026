import Icon from '@mui/icons-material/DirectionsRun';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'events',
  label: t('common.events'),
  icon: Icon,
  group: 'races',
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
