import Icon from '@mui/icons-material/BadgeOutlined';
import { lazy } from 'react';

export default {
  name: 'operators',
  label: 'Operators',
  icon: Icon,
  group: 'Administration',
  needs: 'listOperators',
  pages: {
    '': lazy(() => import('./OperatorsPage.jsx')),
  },
};
