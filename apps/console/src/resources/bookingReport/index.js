import Icon from '@mui/icons-material/ReceiptLongOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'booking-report',
  label: t('bookingReport.bookingsReport'),
  icon: Icon,
  group: 'explore',
  needs: 'getBookingReport',
  pages: {
    '': lazy(() => import('./BookingReportPage.jsx')),
  },
};
