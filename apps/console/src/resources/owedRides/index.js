import Icon from '@mui/icons-material/HourglassEmpty';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'owed-rides',
  label: t('owedRides.owedRides'),
  icon: Icon,
  group: 'service',
  needs: 'listOwedRides',
  pages: {
    '': lazy(() => import('./OwedRidesPage.jsx')),
  },
};
