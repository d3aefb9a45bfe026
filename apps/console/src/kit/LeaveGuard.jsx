import { Button, Dialog, DialogTitle, Stack, Typography } from '@mui/material';
import { useBeforeUnload, useBlocker } from 'react-router-dom';
import { t } from './language.js';
import { Row } from './layout.jsx';

export function DiscardQuestion({ onKeep, onDiscard }) {
  return (
    <Dialog open fullWidth maxWidth="xs" onClose={onKeep}>
      <DialogTitle variant="h3" component="h2" sx={{ pt: 3, pb: 1.5 }}>
        {t('kit.discardWhatYouTyped')}
      </DialogTitle>
      <Stack gap={2} sx={{ px: 3, pb: 3 }}>
        <Typography>{t('kit.notSaved')}</Typography>
        <Row sx={{ justifyContent: 'end', '& > *': { flexGrow: { xs: 1, sm: 0 } } }}>
          <Button color="error" onClick={onDiscard}>
            {t('kit.discard')}
          </Button>
          <Button variant="contained" autoFocus onClick={onKeep}>
            {t('kit.keepEditing')}
          </Button>
        </Row>
      </Stack>
    </Dialog>
  );
}

const askBrowser = (event) => event.preventDefault();

/** While it is rendered, leaving the page asks first. Render one at a time. */
export function LeaveGuard({ onDiscard }) {
  const blocker = useBlocker(true);
  useBeforeUnload(askBrowser);
  function leave() {
    onDiscard?.();
    blocker.proceed();
  }
  return blocker.state === 'blocked' && <DiscardQuestion onKeep={blocker.reset} onDiscard={leave} />;
}
