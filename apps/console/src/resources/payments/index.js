import Icon from '@mui/icons-material/PaymentsOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'payments',
  label: t('common.payments'),
  icon: Icon,
  group: 'finance',
  needs: 'listAllPayments',
  pages: {
    '': lazy(() => import('./PaymentsPage.jsx')),
    ':id': lazy(() => import('./PaymentPage.jsx')),
  },
};
