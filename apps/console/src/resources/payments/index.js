import Icon from '@mui/icons-material/PaymentsOutlined';
import { lazy } from 'react';

export default {
  name: 'payments',
  label: 'Payments',
  icon: Icon,
  group: 'Finance',
  needs: 'listAllPayments',
  pages: {
    '': lazy(() => import('./PaymentsPage.jsx')),
    ':id': lazy(() => import('./PaymentPage.jsx')),
  },
};
