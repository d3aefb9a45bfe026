import Icon from '@mui/icons-material/HubOutlined';
import { lazy } from 'react';

export default {
  name: 'networks',
  label: 'Networks',
  icon: Icon,
  group: 'Buses',
  needs: 'updateNetwork',
  pages: {
    '': lazy(() => import('./NetworksPage.jsx')),
  },
};
