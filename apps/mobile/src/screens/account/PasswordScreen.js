import { endpoints } from '@bus-ticket-running/contract';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Notice from '../../components/states/Notice';
import Screen from '../../components/frame/Screen';
import Text from '../../components/basics/Text';
import { toast } from '../../context/overlays';
import { useCommand } from '../../hooks/useCommand';
import { useMe } from '../../hooks/useMe';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import PasswordField from './PasswordField';

export default function PasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasPassword } = useMe();
  const form = useSchemaForm(endpoints.setPassword.body, {
    password: '',
    ...(hasPassword && { currentPassword: '' }),
  });
  const command = useCommand('setPassword', {
    form,
    fieldOf: { current_password_needed: 'currentPassword' },
  });

  const save = form.handleSubmit(async ({ password, currentPassword }) => {
    const { error } = await command.run({ password, currentPassword: currentPassword || undefined });
    if (error) return;
    toast(t('account.password.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      form
      title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
      footer={<Button label={t('common.save')} busy={command.busy} onPress={save} />}
    >
      <Text tone="soft">{t('account.password.about')}</Text>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          hint={t('account.password.currentHint')}
          autoComplete="current-password"
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password.new')}
        hint={t('account.password.newHint')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Notice tone="bad" message={command.problem} />
    </Screen>
  );
}
