import Icon from '@mui/icons-material/AttractionsOutlined';
import { lazy } from 'react';

export default {
  name: 'attractions',
  label: 'Attractions',
  icon: Icon,
  group: 'Explore',
  needs: 'listAllAttractions',
  pages: {
    '': lazy(() => import('./AttractionsPage.jsx')),
    ':id': lazy(() => import('./AttractionPage.jsx')),
  },
};
