import { Alert, Button, Dialog, DialogTitle, Stack } from '@mui/material';
import { useNotify } from 'react-admin';
import { refreshReads } from '../../api/reads.js';
import { describeError, NoAnswer, Row, t } from '../../kit/index.js';
import { useCommand } from '../../kit/useCommand.js';

/** Asks before a command whose effects, the `children`, need more room than a `Command`'s sentence. */
export function ChangesDialog({ title, endpoint, input, action, danger, disabled, done, onClose, children }) {
  const command = useCommand(endpoint);
  const notify = useNotify();

  function close() {
    if (command.isPending) return;
    if (command.isError) refreshReads();
    onClose();
  }
  function finish() {
    notify(done, { type: 'success' });
    onClose();
  }

  return (
    <Dialog open fullWidth maxWidth="sm" scroll="body" onClose={close}>
      <DialogTitle variant="h3" component="h2" sx={{ pt: 3, pb: 1.5 }}>
        {title}
      </DialogTitle>
      <Stack gap={1.5} sx={{ px: 3, pb: 3 }}>
        {children}
        {command.isError &&
          (command.error.isAnswer ? (
            <Alert severity="error">{describeError(command.error)}</Alert>
          ) : (
            <NoAnswer />
          ))}
        <Row sx={{ justifyContent: 'end' }}>
          <Button disabled={command.isPending} onClick={close}>
            {command.isError ? t('common.close') : t('common.cancel')}
          </Button>
          <Button
            variant="contained"
            color={danger ? 'error' : 'primary'}
            disabled={disabled}
            loading={command.isPending}
            onClick={() => command.mutate(input, { onSuccess: finish })}
          >
            {action}
          </Button>
        </Row>
      </Stack>
    </Dialog>
  );
}
