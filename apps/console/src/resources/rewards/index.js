import Icon from '@mui/icons-material/CardGiftcardOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'rewards',
  label: t('rewards.rewards'),
  icon: Icon,
  group: 'points',
  needs: 'listAllRewards',
  pages: {
    '': lazy(() => import('./RewardsPage.jsx')),
    ':id': lazy(() => import('./RewardPage.jsx')),
  },
};
