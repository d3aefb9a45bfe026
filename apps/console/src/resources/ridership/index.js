import Icon from '@mui/icons-material/GroupsOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'ridership',
  label: t('ridership.ridership'),
  icon: Icon,
  group: 'finance',
  needs: 'getRidership',
  pages: {
    '': lazy(() => import('./RidershipPage.jsx')),
  },
};
