import Icon from '@mui/icons-material/InsertChartOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'finance',
  label: t('finance.financeReport'),
  icon: Icon,
  group: 'finance',
  needs: 'getFinanceReport',
  homeOf: 'finance',
  pages: {
    '': lazy(() => import('./FinancePage.jsx')),
  },
};
