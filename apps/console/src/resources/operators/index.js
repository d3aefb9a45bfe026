import Icon from '@mui/icons-material/BadgeOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'operators',
  label: t('operators.operators'),
  icon: Icon,
  group: 'administration',
  needs: 'listOperators',
  pages: {
    '': lazy(() => import('./OperatorsPage.jsx')),
  },
};
