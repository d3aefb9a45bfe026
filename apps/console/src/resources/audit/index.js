import Icon from '@mui/icons-material/HistoryOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'audit',
  label: t('audit.auditLog'),
  icon: Icon,
  group: 'administration',
  needs: 'listAuditLog',
  pages: {
    '': lazy(() => import('./AuditPage.jsx')),
  },
};
