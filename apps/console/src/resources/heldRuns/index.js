import Icon from '@mui/icons-material/SpeedOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'held-runs',
  label: t('heldRuns.runsToReview'),
  icon: Icon,
  group: 'races',
  needs: 'listHeldRuns',
  pages: {
    '': lazy(() => import('./HeldRunsPage.jsx')),
    ':id': lazy(() => import('./HeldRunPage.jsx')),
  },
};
