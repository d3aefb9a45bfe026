import { MAX_RUN_TITLE, RunChanges } from '@bus-ticket-running/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import Sheet from '../../../components/overlays/Sheet';
import TextField from '../../../components/forms/TextField';
import { useCommand } from '../../../hooks/useCommand';
import { askToDropTyping } from '../../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import VisibilityChoice from '../VisibilityChoice';

export default function EditRunSheet({ run, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(RunChanges, { title: run.title, visibility: run.visibility });
  const { field: visibility } = useController({ control: form.control, name: 'visibility' });
  const update = useCommand('updateRun', { form });
  const { isDirty } = form.formState;

  const save = form.handleSubmit(async (changes) => {
    if ((await update.run({ id: run.id, ...changes })).reply) onClose();
  });

  async function leave() {
    if (!isDirty || (await askToDropTyping(t))) onClose();
  }

  return (
    <Sheet title={t('runs.edit.title')} onClose={leave}>
      <TextField
        control={form.control}
        name="title"
        label={t('runs.edit.name')}
        maxLength={MAX_RUN_TITLE}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <VisibilityChoice value={visibility.value} onChange={visibility.onChange} />
      <Notice tone="bad" message={update.problem} />
      <Button label={t('common.save')} busy={update.busy} onPress={save} />
    </Sheet>
  );
}
