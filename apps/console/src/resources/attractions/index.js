import Icon from '@mui/icons-material/AttractionsOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'attractions',
  label: t('common.attractions'),
  icon: Icon,
  group: 'explore',
  needs: 'listAllAttractions',
  pages: {
    '': lazy(() => import('./AttractionsPage.jsx')),
    ':id': lazy(() => import('./AttractionPage.jsx')),
  },
};
