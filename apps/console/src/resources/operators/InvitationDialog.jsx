import { invitationLink } from '@bus-ticket-running/contract';
import { Button, Dialog, DialogTitle, Stack, TextField, Typography } from '@mui/material';
import { dateTime, t } from '../../kit/index.js';

/** Only its button closes it, since the link cannot be shown again. */
export function InvitationDialog({ operator: { displayName, invitation }, onClose }) {
  return (
    <Dialog open fullWidth maxWidth="xs" scroll="body">
      <DialogTitle variant="h3" component="h2" sx={{ pt: 3, pb: 1.5, overflowWrap: 'anywhere' }}>
        {t('operators.invitationTitle', { name: displayName })}
      </DialogTitle>
      <Stack gap={2} sx={{ px: 3, pb: 3 }}>
        <Typography>{t('operators.invitationHelp')}</Typography>
        <TextField
          label={t('operators.invitationLink')}
          value={invitationLink(window.location.origin, invitation)}
          helperText={t('operators.invitationLasts', { expiresAt: dateTime(invitation.expiresAt) })}
          multiline
          autoFocus
          onFocus={({ target }) => target.select()}
          slotProps={{ htmlInput: { readOnly: true } }}
        />
        <Button variant="contained" onClick={onClose} sx={{ alignSelf: 'end' }}>
          {t('operators.done')}
        </Button>
      </Stack>
    </Dialog>
  );
}
