import Icon from '@mui/icons-material/ConfirmationNumberOutlined';
import { lazy } from 'react';

export default {
  name: 'fare-products',
  label: 'Fare products',
  icon: Icon,
  group: 'Buses',
  needs: 'listAllFareProducts',
  pages: {
    '': lazy(() => import('./ProductsPage.jsx')),
    ':id': lazy(() => import('./ProductPage.jsx')),
  },
};
