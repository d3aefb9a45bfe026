import Icon from '@mui/icons-material/ReceiptLongOutlined';
import { lazy } from 'react';

export default {
  name: 'booking-report',
  label: 'Bookings report',
  icon: Icon,
  group: 'Explore',
  needs: 'getBookingReport',
  pages: {
    '': lazy(() => import('./BookingReportPage.jsx')),
  },
};
