import Icon from '@mui/icons-material/SyncProblemOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'failed-work',
  label: t('failedWork.failedWork'),
  icon: Icon,
  group: 'administration',
  needs: 'listFailedWork',
  pages: {
    '': lazy(() => import('./FailedWorkPage.jsx')),
  },
};
