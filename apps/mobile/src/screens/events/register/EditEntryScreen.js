import { detailsFormOf } from '@bus-ticket-running/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Loaded from '../../../components/states/Loaded';
import Screen from '../../../components/frame/Screen';
import { toast } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useRead } from '../../../hooks/useRead';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useEntry } from '../entry/useEntries';
import FormProblem from './FormProblem';
import RunnerFields, { detailsFor } from './RunnerFields';

export default function EditEntryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const entry = useEntry(params.registrationId);
  const event = useRead('getEvent', { id: entry.data?.eventId }, { enabled: Boolean(entry.data) });

  if (event.data) return <DetailsForm event={event.data} entry={entry.data} />;
  return (
    <Screen form title={t('events.entry.edit')} bell={false}>
      <Loaded query={entry.data ? event : entry} skeleton={[120, 80, 80]} />
    </Screen>
  );
}

function DetailsForm({ event, entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(detailsFormOf(event), detailsFor(event, entry));
  const command = useCommand('updateRegistration', { form });
  const markSaved = useLeaveGuard(form.formState.isDirty);

  async function save(details) {
    const { reply } = await command.run({ id: entry.id, ...details });
    if (!reply) return;
    markSaved();
    toast(t('events.entry.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      form
      title={t('events.entry.edit')}
      bell={false}
      footer={
        <>
          <FormProblem form={form} problem={command.problem} />
          <Button label={t('common.save')} busy={command.busy} onPress={form.handleSubmit(save)} />
        </>
      }
    >
      <RunnerFields event={event} control={form.control} />
    </Screen>
  );
}
