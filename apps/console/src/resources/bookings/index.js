import Icon from '@mui/icons-material/LocalActivityOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'bookings',
  label: t('common.bookings'),
  icon: Icon,
  group: 'explore',
  needs: 'listAllBookings',
  pages: {
    '': lazy(() => import('./BookingsPage.jsx')),
  },
};
