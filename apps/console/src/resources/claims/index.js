import Icon from '@mui/icons-material/PriceCheckOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'refund-claims',
  label: t('claims.refundClaims'),
  icon: Icon,
  group: 'service',
  needs: ['findClaim', 'listClaims'],
  pages: { '': lazy(() => import('./ClaimsPage.jsx')) },
};
