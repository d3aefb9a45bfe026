import Icon from '@mui/icons-material/HourglassEmpty';
import { lazy } from 'react';

export default {
  name: 'owed-rides',
  label: 'Owed rides',
  icon: Icon,
  group: 'Service',
  needs: 'listOwedRides',
  pages: {
    '': lazy(() => import('./OwedRidesPage.jsx')),
  },
};
