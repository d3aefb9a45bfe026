import Icon from '@mui/icons-material/GroupsOutlined';
import { lazy } from 'react';

export default {
  name: 'ridership',
  label: 'Ridership',
  icon: Icon,
  group: 'Finance',
  needs: 'getRidership',
  pages: {
    '': lazy(() => import('./RidershipPage.jsx')),
  },
};
