import { Button } from '@mui/material';
import { Link } from 'react-router-dom';
import { Page, t } from '../kit/index.js';

export function DeadEnd({ title, children }) {
  return (
    <Page title={title} intro={children}>
      <Button component={Link} to="/" variant="contained" sx={{ alignSelf: 'start' }}>
        {t('frame.goHome')}
      </Button>
    </Page>
  );
}
