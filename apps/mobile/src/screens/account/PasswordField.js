import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/buttons/IconButton';
import TextField from '../../components/forms/TextField';

export default function PasswordField(field) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      after={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="soft"
          label={t(shown ? 'account.password.hide' : 'account.password.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
