import { useTranslation } from 'react-i18next';
import { describeError } from '../services/language';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="bad"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), kind: 'secondary', onPress: onRetry }}
    />
  );
}
