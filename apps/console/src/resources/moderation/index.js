import Icon from '@mui/icons-material/OutlinedFlag';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'moderation',
  label: t('moderation.reportedPosts'),
  icon: Icon,
  group: 'service',
  needs: 'listReportedPosts',
  pages: { '': lazy(() => import('./ModerationPage.jsx')) },
};
