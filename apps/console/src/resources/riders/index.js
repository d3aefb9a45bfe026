import Icon from '@mui/icons-material/PersonSearchOutlined';
import { lazy } from 'react';

export default {
  name: 'riders',
  label: 'Riders',
  staffLabel: 'Penumpang',
  icon: Icon,
  group: 'Service',
  needs: 'findRider',
  pages: {
    '': lazy(() => import('./FindRiderPage.jsx')),
    ':userId': lazy(() => import('./RiderPage.jsx')),
  },
};
