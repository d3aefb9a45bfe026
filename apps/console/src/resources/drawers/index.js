import Icon from '@mui/icons-material/LocalAtmOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'drawers',
  label: t('drawers.drawers'),
  icon: Icon,
  group: 'finance',
  needs: 'listShifts',
  pages: { '': lazy(() => import('./DrawersPage.jsx')) },
};
