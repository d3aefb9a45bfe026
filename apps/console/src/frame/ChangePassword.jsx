import KeyIcon from '@mui/icons-material/KeyOutlined';
import { PasswordInput } from 'react-admin';
import { Command, t } from '../kit/index.js';

const ICON_BUTTON = {
  variant: 'text',
  color: 'inherit',
  sx: { minWidth: 44, minHeight: 44, px: 0 },
};

/** An operator's first password is known to whoever set it. */
export function ChangePassword() {
  const title = t('frame.changePassword');
  return (
    <Command
      endpoint="setPassword"
      label={<KeyIcon fontSize="small" />}
      title={title}
      action={title}
      button={{ ...ICON_BUTTON, 'aria-label': title, title }}
      done={t('frame.passwordChanged')}
    >
      <PasswordInput
        source="currentPassword"
        label={t('frame.currentPassword')}
        autoComplete="current-password"
        autoFocus
      />
      <PasswordInput
        source="password"
        label={t('common.newPassword')}
        autoComplete="new-password"
        helperText={t('frame.passwordHelp')}
      />
    </Command>
  );
}
