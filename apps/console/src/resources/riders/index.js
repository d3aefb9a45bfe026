import Icon from '@mui/icons-material/PersonSearchOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'riders',
  label: t('riders.riders'),
  icon: Icon,
  group: 'service',
  needs: 'findRider',
  pages: {
    '': lazy(() => import('./FindRiderPage.jsx')),
    ':userId': lazy(() => import('./RiderPage.jsx')),
  },
};
