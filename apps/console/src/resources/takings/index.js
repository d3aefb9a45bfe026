import Icon from '@mui/icons-material/PointOfSaleOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'takings',
  label: t('takings.takings'),
  icon: Icon,
  group: 'finance',
  needs: 'getTakings',
  pages: {
    '': lazy(() => import('./TakingsPage.jsx')),
  },
};
