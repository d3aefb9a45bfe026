import Icon from '@mui/icons-material/TodayOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'today',
  label: t('common.today'),
  icon: Icon,
  group: 'service',
  needs: 'listProblems',
  homeOf: 'admin',
  pages: {
    '': lazy(() => import('./TodayPage.jsx')),
  },
};
