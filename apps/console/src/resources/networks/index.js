import Icon from '@mui/icons-material/HubOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'networks',
  label: t('networks.networks'),
  icon: Icon,
  group: 'buses',
  needs: 'updateNetwork',
  pages: {
    '': lazy(() => import('./NetworksPage.jsx')),
  },
};
