import Icon from '@mui/icons-material/LocalActivityOutlined';
import { lazy } from 'react';

export default {
  name: 'bookings',
  label: 'Bookings',
  icon: Icon,
  group: 'Explore',
  needs: 'listAllBookings',
  pages: {
    '': lazy(() => import('./BookingsPage.jsx')),
  },
};
