import Icon from '@mui/icons-material/ApprovalOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'cash-payouts',
  label: t('cashPayouts.cashPayouts'),
  icon: Icon,
  group: 'finance',
  needs: 'listPayoutRequests',
  pages: { '': lazy(() => import('./CashPayoutsPage.jsx')) },
};
