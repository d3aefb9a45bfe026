import Icon from '@mui/icons-material/SellOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'fares',
  label: t('common.fares'),
  icon: Icon,
  group: 'buses',
  needs: 'listFares',
  pages: {
    '': lazy(() => import('./FaresPage.jsx')),
  },
};
