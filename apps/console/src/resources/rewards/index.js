import Icon from '@mui/icons-material/CardGiftcardOutlined';
import { lazy } from 'react';

export default {
  name: 'rewards',
  label: 'Rewards',
  icon: Icon,
  group: 'Points',
  needs: 'listAllRewards',
  pages: {
    '': lazy(() => import('./RewardsPage.jsx')),
    ':id': lazy(() => import('./RewardPage.jsx')),
  },
};
