import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Row from '../../components/layout/Row';
import { toast } from '../../context/overlays';
import { api } from '../../services/server/api';
import { describeError } from '../../services/wording/language';
import { shareTextFile } from '../../services/files/textFiles';
import { colors } from '../../styles/colors';

const FILE = { fileName: 'bus-ticket-running-data.json', mimeType: 'application/json', UTI: 'public.json' };

export default function DownloadRow() {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => shareTextFile({ ...FILE, text: JSON.stringify(await api.exportMe()) }),
    networkMode: 'always',
    onError: (error) => toast(describeError(error)),
  });
  return (
    <Row
      icon="download-outline"
      title={t('settings.download.title')}
      subtitle={t('settings.download.about')}
      aria-busy={isPending}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      onPress={() => isPending || mutate()}
    />
  );
}
