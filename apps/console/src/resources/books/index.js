import Icon from '@mui/icons-material/BalanceOutlined';
import { lazy } from 'react';

export default {
  name: 'books',
  label: 'Books check',
  icon: Icon,
  group: 'Finance',
  needs: 'checkBooks',
  pages: {
    '': lazy(() => import('./BooksPage.jsx')),
  },
};
