import Icon from '@mui/icons-material/QrCode2';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'validators',
  label: t('common.validators'),
  icon: Icon,
  group: 'buses',
  needs: 'listValidators',
  pages: {
    '': lazy(() => import('./ValidatorsPage.jsx')),
    sheet: lazy(() => import('./SheetPage.jsx')),
  },
};
