import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Screen from '../../components/frame/Screen';
import { toast } from '../../context/overlays';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMe } from '../../hooks/useMe';
import AvatarField from '../community/people/AvatarField';
import ProfileFields, { useProfileForm } from './ProfileFields';

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { displayName, city } = useMe();
  const { form, command, save } = useProfileForm({ displayName, city }, () => {
    markSaved();
    toast(t('account.profile.saved'));
    navigation.goBack();
  });
  const markSaved = useLeaveGuard(form.formState.isDirty);

  return (
    <Screen
      form
      title={t('account.profile.edit')}
      footer={<Button label={t('common.save')} busy={command.busy} onPress={save} />}
    >
      <AvatarField />
      <ProfileFields form={form} command={command} />
    </Screen>
  );
}
