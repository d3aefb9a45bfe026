import Icon from '@mui/icons-material/LocalShippingOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'redemptions',
  label: t('common.redemptions'),
  icon: Icon,
  group: 'points',
  needs: 'listAllRedemptions',
  pages: {
    '': lazy(() => import('./RedemptionsPage.jsx')),
  },
};
