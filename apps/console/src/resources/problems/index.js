import Icon from '@mui/icons-material/ReportOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'problems',
  label: t('problems.reportedProblems'),
  icon: Icon,
  group: 'service',
  needs: 'listProblems',
  pages: {
    '': lazy(() => import('./ProblemsPage.jsx')),
  },
};
