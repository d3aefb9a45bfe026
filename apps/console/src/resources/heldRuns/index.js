import Icon from '@mui/icons-material/SpeedOutlined';
import { lazy } from 'react';

export default {
  name: 'held-runs',
  label: 'Runs to review',
  icon: Icon,
  group: 'Races',
  needs: 'listHeldRuns',
  pages: {
    '': lazy(() => import('./HeldRunsPage.jsx')),
    ':id': lazy(() => import('./HeldRunPage.jsx')),
  },
};
