import Icon from '@mui/icons-material/PersonOffOutlined';
import { lazy } from 'react';

export default {
  name: 'suspensions',
  label: 'Suspensions',
  icon: Icon,
  group: 'Service',
  needs: 'listSuspended',
  pages: { '': lazy(() => import('./SuspensionsPage.jsx')) },
};
