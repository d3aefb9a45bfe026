import Icon from '@mui/icons-material/ReportOutlined';
import { lazy } from 'react';

export default {
  name: 'problems',
  label: 'Reported problems',
  icon: Icon,
  group: 'Service',
  needs: 'listProblems',
  pages: {
    '': lazy(() => import('./ProblemsPage.jsx')),
  },
};
