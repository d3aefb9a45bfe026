import Icon from '@mui/icons-material/QrCodeScanner';
import { lazy } from 'react';

export default {
  name: 'checking',
  label: 'Check codes',
  staffLabel: 'Periksa kode',
  icon: Icon,
  group: 'Service',
  needs: 'checkCode',
  homeOf: 'staff',
  pages: {
    '': lazy(() => import('./CheckingPage.jsx')),
  },
};
