import KeyIcon from '@mui/icons-material/KeyOutlined';
import { PasswordInput } from 'react-admin';
import { Command } from '../kit/index.js';

const TITLE = 'Change password';
const ICON_BUTTON = {
  'aria-label': TITLE,
  title: TITLE,
  variant: 'text',
  color: 'inherit',
  sx: { minWidth: 44, minHeight: 44, px: 0 },
};

/** An operator's first password is known to whoever set it. */
export const ChangePassword = () => (
  <Command
    endpoint="setPassword"
    label={<KeyIcon fontSize="small" />}
    title={TITLE}
    action={TITLE}
    button={ICON_BUTTON}
    done="Password changed"
  >
    <PasswordInput
      source="currentPassword"
      label="Current password"
      autoComplete="current-password"
      autoFocus
    />
    <PasswordInput
      source="password"
      label="New password"
      autoComplete="new-password"
      helperText="8 characters or more. You are signed out everywhere else."
    />
  </Command>
);
