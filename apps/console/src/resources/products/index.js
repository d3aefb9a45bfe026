import Icon from '@mui/icons-material/ConfirmationNumberOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'fare-products',
  label: t('products.fareProducts'),
  icon: Icon,
  group: 'buses',
  needs: 'listAllFareProducts',
  pages: {
    '': lazy(() => import('./ProductsPage.jsx')),
    ':id': lazy(() => import('./ProductPage.jsx')),
  },
};
