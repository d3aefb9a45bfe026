import KeyIcon from '@mui/icons-material/KeyOutlined';
import { PasswordInput } from 'react-admin';
import { Command, say } from '../kit/index.js';

const ICON_BUTTON = {
  variant: 'text',
  color: 'inherit',
  sx: { minWidth: 44, minHeight: 44, px: 0 },
};

/** An operator's first password is known to whoever set it. */
export function ChangePassword() {
  const title = say('Change password', 'Ganti kata sandi');
  return (
    <Command
      endpoint="setPassword"
      label={<KeyIcon fontSize="small" />}
      title={title}
      action={title}
      button={{ ...ICON_BUTTON, 'aria-label': title, title }}
      done={say('Password changed', 'Kata sandi diganti')}
    >
      <PasswordInput
        source="currentPassword"
        label={say('Current password', 'Kata sandi saat ini')}
        autoComplete="current-password"
        autoFocus
      />
      <PasswordInput
        source="password"
        label={say('New password', 'Kata sandi baru')}
        autoComplete="new-password"
        helperText={say(
          '8 characters or more. You are signed out everywhere else.',
          'Minimal 8 karakter. Akun Anda keluar dari perangkat lain.',
        )}
      />
    </Command>
  );
}
