import Icon from '@mui/icons-material/RouteOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'routes',
  label: t('common.routes'),
  icon: Icon,
  group: 'buses',
  needs: 'listRoutes',
  pages: {
    '': lazy(() => import('./RoutesPage.jsx')),
  },
};
