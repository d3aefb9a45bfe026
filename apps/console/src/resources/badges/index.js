import Icon from '@mui/icons-material/MilitaryTechOutlined';
import { lazy } from 'react';

export default {
  name: 'badges',
  label: 'Badges',
  icon: Icon,
  group: 'Points',
  needs: 'listAllBadges',
  pages: {
    '': lazy(() => import('./BadgesPage.jsx')),
  },
};
