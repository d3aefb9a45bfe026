import Icon from '@mui/icons-material/PriceCheckOutlined';
import { lazy } from 'react';

export default {
  name: 'refund-claims',
  label: 'Refund claims',
  staffLabel: 'Klaim dana',
  icon: Icon,
  group: 'Service',
  needs: 'findClaim',
  pages: { '': lazy(() => import('./ClaimsPage.jsx')) },
};
