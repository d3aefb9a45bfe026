import Icon from '@mui/icons-material/MilitaryTechOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'badges',
  label: t('badges.badges'),
  icon: Icon,
  group: 'points',
  needs: 'listAllBadges',
  pages: {
    '': lazy(() => import('./BadgesPage.jsx')),
  },
};
