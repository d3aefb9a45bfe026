import Icon from '@mui/icons-material/PersonOffOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'suspensions',
  label: t('suspensions.suspensions'),
  icon: Icon,
  group: 'service',
  needs: 'listSuspended',
  pages: { '': lazy(() => import('./SuspensionsPage.jsx')) },
};
