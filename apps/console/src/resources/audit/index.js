import Icon from '@mui/icons-material/HistoryOutlined';
import { lazy } from 'react';

export default {
  name: 'audit',
  label: 'Audit log',
  icon: Icon,
  group: 'Administration',
  needs: 'listAuditLog',
  pages: {
    '': lazy(() => import('./AuditPage.jsx')),
  },
};
