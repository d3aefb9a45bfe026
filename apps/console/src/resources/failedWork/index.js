import Icon from '@mui/icons-material/SyncProblemOutlined';
import { lazy } from 'react';

export default {
  name: 'failed-work',
  label: 'Failed work',
  icon: Icon,
  group: 'Administration',
  needs: 'listFailedWork',
  pages: {
    '': lazy(() => import('./FailedWorkPage.jsx')),
  },
};
