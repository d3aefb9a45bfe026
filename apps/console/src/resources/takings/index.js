import Icon from '@mui/icons-material/PointOfSaleOutlined';
import { lazy } from 'react';

export default {
  name: 'takings',
  label: 'Takings',
  icon: Icon,
  group: 'Finance',
  needs: 'getTakings',
  pages: {
    '': lazy(() => import('./TakingsPage.jsx')),
  },
};
