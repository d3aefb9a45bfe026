import { MAX_RUN_FILE_BYTES } from '@bus-ticket-running/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Notice from '../../../components/states/Notice';
import Text from '../../../components/basics/Text';
import { toast } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { describeError } from '../../../services/wording/language';
import { pickFile } from '../../../services/files/pickFile';

export default function ImportCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const importing = useCommand('importRun');
  const [problem, setProblem] = useState(null);

  async function importFile() {
    setProblem(null);
    const file = await pickFile().catch(() => setProblem(t('runs.files.unreadable')));
    if (!file) return;
    // Said at once, not after minutes of uploading.
    if (file.size > MAX_RUN_FILE_BYTES) {
      return setProblem(t('runs.files.tooLarge', { megabytes: MAX_RUN_FILE_BYTES / 2 ** 20 }));
    }
    const { reply, error } = await importing.run({ file, title: t('runs.files.untitled') });
    if (error?.details?.line)
      setProblem(`${describeError(error)} ${t('runs.files.seeLine', { line: error.details.line })}`);
    if (error) return;
    const ifKnown = reply.gainedHeartRate ? 'runs.files.joined' : 'runs.files.known';
    toast(t(reply.isNew ? 'runs.files.imported' : ifKnown));
    navigation.navigate('Run', { runId: reply.run.id });
  }

  return (
    <Card>
      <Text tone="soft">{t('runs.files.help')}</Text>
      <Notice tone="bad" message={problem ?? importing.problem} />
      <Button
        kind="secondary"
        size="small"
        icon="document-attach-outline"
        label={t('runs.files.choose')}
        busy={importing.busy}
        onPress={importFile}
      />
    </Card>
  );
}
