import Icon from '@mui/icons-material/QrCodeScanner';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'checking',
  label: t('checking.checkCodes'),
  icon: Icon,
  group: 'service',
  needs: 'checkCode',
  homeOf: 'staff',
  pages: {
    '': lazy(() => import('./CheckingPage.jsx')),
  },
};
