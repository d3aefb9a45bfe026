import Icon from '@mui/icons-material/CurrencyExchangeOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'refunds',
  label: t('common.refunds'),
  icon: Icon,
  group: 'finance',
  needs: 'listAllRefunds',
  pages: {
    '': lazy(() => import('./RefundsPage.jsx')),
  },
};
