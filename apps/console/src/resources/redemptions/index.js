import Icon from '@mui/icons-material/LocalShippingOutlined';
import { lazy } from 'react';

export default {
  name: 'redemptions',
  label: 'Redemptions',
  icon: Icon,
  group: 'Points',
  needs: 'listAllRedemptions',
  pages: {
    '': lazy(() => import('./RedemptionsPage.jsx')),
  },
};
