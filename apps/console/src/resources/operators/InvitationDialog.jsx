import { invitationLink } from '@bus-ticket-running/contract';
import { Button, Dialog, DialogTitle, Stack, TextField, Typography } from '@mui/material';
import { dateTime } from '../../kit/index.js';

/** Only its button closes it, since the link cannot be shown again. */
export function InvitationDialog({ operator: { displayName, invitation }, onClose }) {
  return (
    <Dialog open fullWidth maxWidth="xs" scroll="body">
      <DialogTitle variant="h3" component="h2" sx={{ pt: 3, pb: 1.5, overflowWrap: 'anywhere' }}>
        Give this link to {displayName}
      </DialogTitle>
      <Stack gap={2} sx={{ px: 3, pb: 3 }}>
        <Typography>
          They sign in there with their password and set up an authenticator. Send the link and the password
          in different ways.
        </Typography>
        <TextField
          label="Invitation link"
          value={invitationLink(window.location.origin, invitation)}
          helperText={`It works once, until ${dateTime(invitation.expiresAt)}, and is shown only now.`}
          multiline
          autoFocus
          onFocus={({ target }) => target.select()}
          slotProps={{ htmlInput: { readOnly: true } }}
        />
        <Button variant="contained" onClick={onClose} sx={{ alignSelf: 'end' }}>
          Done
        </Button>
      </Stack>
    </Dialog>
  );
}
