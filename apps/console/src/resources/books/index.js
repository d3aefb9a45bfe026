import Icon from '@mui/icons-material/BalanceOutlined';
import { lazy } from 'react';
import { t } from '../../kit/language.js';

export default {
  name: 'books',
  label: t('books.booksCheck'),
  icon: Icon,
  group: 'finance',
  needs: 'checkBooks',
  pages: {
    '': lazy(() => import('./BooksPage.jsx')),
  },
};
