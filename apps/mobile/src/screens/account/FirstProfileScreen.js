import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Screen from '../../components/frame/Screen';
import { signOut } from '../../context/account';
import Greeting from './Greeting';
import ProfileFields, { useProfileForm } from './ProfileFields';

export default function FirstProfileScreen() {
  const { t } = useTranslation();
  const { form, command, save } = useProfileForm({ displayName: '', city: null });
  return (
    <Screen
      form
      back={false}
      bell={false}
      footer={<Button label={t('common.continue')} busy={command.busy} onPress={save} />}
    >
      <Greeting title={t('account.firstProfile.title')} message={t('account.firstProfile.message')} />
      <ProfileFields form={form} command={command} />
      <Button kind="quiet" size="small" label={t('account.firstProfile.otherAccount')} onPress={signOut} />
    </Screen>
  );
}
