import Icon from '@mui/icons-material/SellOutlined';
import { lazy } from 'react';

export default {
  name: 'fares',
  label: 'Fares',
  icon: Icon,
  group: 'Buses',
  needs: 'listFares',
  pages: {
    '': lazy(() => import('./FaresPage.jsx')),
  },
};
