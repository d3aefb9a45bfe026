import { endpoints } from '@bus-ticket-running/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Notice from '../../components/states/Notice';
import Screen from '../../components/frame/Screen';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Greeting from './Greeting';
import PasswordField from './PasswordField';
import { useCodeRequest, useSignIn } from './signInSteps';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const [byPassword, setByPassword] = useState(false);
  const form = useSchemaForm(endpoints[byPassword ? 'signIn' : 'requestCode'].body, {
    identifier: '',
    password: '',
  });
  const codeRequest = useCodeRequest({ form });
  const signIn = useSignIn('signIn', { form, fieldOf: { wrong_password: 'password' } });
  const step = byPassword ? signIn : codeRequest;

  const submit = form.handleSubmit(async (values) => {
    if (byPassword) await signIn.run(values);
    else if (await codeRequest.run(values.identifier)) navigation.navigate('Code');
  });

  return (
    <Screen
      form
      bell={false}
      footer={
        <Button
          label={t(byPassword ? 'account.signIn.submit' : 'account.signIn.sendCode')}
          busy={step.busy}
          onPress={submit}
        />
      }
    >
      <Greeting
        title={t('account.signIn.title')}
        message={t(byPassword ? 'account.signIn.byPassword' : 'account.signIn.byCode')}
      />
      <TextField
        control={form.control}
        name="identifier"
        label={t('account.signIn.identifier')}
        placeholder={t('account.signIn.identifierExample')}
        hint={t('account.signIn.abroad')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint={byPassword ? 'next' : 'send'}
        onSubmitEditing={byPassword ? () => form.setFocus('password') : submit}
      />
      {byPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label={t('account.password.label')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      )}
      <Notice tone="bad" message={step.problem} />
      <Button
        kind="quiet"
        size="small"
        label={t(byPassword ? 'account.signIn.useCode' : 'account.signIn.usePassword')}
        onPress={() => setByPassword(!byPassword)}
      />
    </Screen>
  );
}
