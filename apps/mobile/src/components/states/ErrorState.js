import { useTranslation } from 'react-i18next';
import { describeError } from '../../services/wording/language';
import EmptyState from './EmptyState';

export default function ErrorState({ error, isOffer, onRetry }) {
  const { t } = useTranslation();
  // Asking again would get the same answer.
  if (error.code === 'not_found')
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="soft"
        title={t(isOffer ? 'common.notOffered' : 'common.notThere')}
        message={t(isOffer ? 'common.notOfferedHelp' : 'common.notThereHelp')}
      />
    );
  return (
    <EmptyState
      icon={error.code === 'no_connection' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="bad"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), kind: 'secondary', onPress: onRetry }}
    />
  );
}
