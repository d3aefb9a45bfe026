import Icon from '@mui/icons-material/InsertChartOutlined';
import { lazy } from 'react';

export default {
  name: 'finance',
  label: 'Finance report',
  icon: Icon,
  group: 'Finance',
  needs: 'getFinanceReport',
  pages: {
    '': lazy(() => import('./FinancePage.jsx')),
  },
};
