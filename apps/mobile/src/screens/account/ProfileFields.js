import { endpoints } from '@bus-ticket-running/contract';
import { CITIES } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import Notice from '../../components/states/Notice';
import TextField from '../../components/forms/TextField';
import { useCommand } from '../../hooks/useCommand';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { queryClient } from '../../services/server/queryCache';
import { readOptions } from '../../services/server/reads';

const ProfileForm = endpoints.updateMe.body.pick({ displayName: true, city: true }).required();

export function useProfileForm(values, onSaved) {
  const form = useSchemaForm(ProfileForm, values);
  const command = useCommand('updateMe', { form });
  const save = form.handleSubmit(async (profile) => {
    const { reply } = await command.run(profile);
    if (!reply) return;
    queryClient.setQueryData(readOptions('getMe').queryKey, reply);
    onSaved?.();
  });
  return { form, command, save };
}

export default function ProfileFields({ form, command }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField
        control={form.control}
        name="city"
        layout="fill"
        label={t('account.profile.city')}
        hint={t('account.profile.cityHint')}
        options={CITIES.map((city) => ({ value: city, label: t(`common.cities.${city}`) }))}
      />
      <Notice tone="bad" message={command.problem} />
    </>
  );
}
