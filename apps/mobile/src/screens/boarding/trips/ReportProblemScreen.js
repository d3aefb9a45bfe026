import { endpoints, ProblemKind } from '@bus-ticket-running/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import ChoiceField from '../../../components/forms/ChoiceField';
import Notice from '../../../components/states/Notice';
import Screen from '../../../components/frame/Screen';
import TextField from '../../../components/forms/TextField';
import { toast } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useRead } from '../../../hooks/useRead';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import TripRow from './TripRow';

export default function ReportProblemScreen({ navigation, route }) {
  const { t } = useTranslation();
  const id = route.params.tripId;
  const trip = useRead('getTrip', { id }).data;
  const form = useSchemaForm(endpoints.reportProblem.body, { kind: null, text: '' });
  const report = useCommand('reportProblem', { form });
  const markSaved = useLeaveGuard(Boolean(form.formState.dirtyFields.text));

  const submit = form.handleSubmit(async (problem) => {
    const { reply } = await report.run({ id, ...problem }, { summary: t('boarding.problem.report') });
    if (!reply) return;
    markSaved();
    toast(t('boarding.problem.sent'));
    navigation.goBack();
  });

  return (
    <Screen
      form
      title={t('boarding.problem.report')}
      bell={false}
      footer={
        <>
          <Notice tone="bad" message={report.problem} />
          <Button label={t('boarding.problem.send')} busy={report.busy} onPress={submit} />
        </>
      }
    >
      {trip && <TripRow trip={trip} />}
      <ChoiceField
        control={form.control}
        name="kind"
        label={t('boarding.problem.what')}
        options={ProblemKind.options.map((value) => ({ value, label: t(`boarding.problem.kinds.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('boarding.problem.details')}
        hint={t('boarding.problem.hint')}
        multiline
        style={styles.details}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: 120, paddingVertical: 14, textAlignVertical: 'top' },
});
