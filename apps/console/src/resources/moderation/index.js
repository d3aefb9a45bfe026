import Icon from '@mui/icons-material/OutlinedFlag';
import { lazy } from 'react';

export default {
  name: 'moderation',
  label: 'Reported posts',
  icon: Icon,
  group: 'Service',
  needs: 'listReportedPosts',
  pages: { '': lazy(() => import('./ModerationPage.jsx')) },
};
