import Icon from '@mui/icons-material/TodayOutlined';
import { lazy } from 'react';

export default {
  name: 'today',
  label: 'Today',
  icon: Icon,
  group: 'Service',
  needs: 'getFinanceReport',
  homeOf: 'admin',
  pages: {
    '': lazy(() => import('./TodayPage.jsx')),
  },
};
