import Icon from '@mui/icons-material/RouteOutlined';
import { lazy } from 'react';

export default {
  name: 'routes',
  label: 'Routes',
  icon: Icon,
  group: 'Buses',
  needs: 'listRoutes',
  pages: {
    '': lazy(() => import('./RoutesPage.jsx')),
  },
};
