import Icon from '@mui/icons-material/QrCode2';
import { lazy } from 'react';

export default {
  name: 'validators',
  label: 'Validators',
  icon: Icon,
  group: 'Buses',
  needs: 'listValidators',
  pages: {
    '': lazy(() => import('./ValidatorsPage.jsx')),
    sheet: lazy(() => import('./SheetPage.jsx')),
  },
};
