import { Alert, Button } from '@mui/material';
import { Link } from 'react-router-dom';
import { KEEP_CURRENT, useRead } from '../../api/reads.js';
import { t } from '../../kit/index.js';

export function HeldRunsNotice() {
  const { data } = useRead('listHeldRuns', { review: 'held', limit: 1 }, KEEP_CURRENT);
  if (!data?.items.length) return null;
  return (
    <Alert
      severity="warning"
      action={
        <Button size="small" component={Link} to="/held-runs">
          {t('common.review')}
        </Button>
      }
    >
      {t(data.nextCursor ? 'heldRuns.severalWaiting' : 'heldRuns.oneWaiting')}
    </Alert>
  );
}
