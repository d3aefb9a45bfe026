import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Screen from '../../components/frame/Screen';
import { isWorthKeeping, markSeen, useUnseenClaim } from '../../context/deletion';
import ClaimCard from '../../components/money/ClaimCard';
import Outcome from './Outcome';

export default function DeletedScreen() {
  const { t } = useTranslation();
  const claim = useUnseenClaim();
  const hasRefund = isWorthKeeping(claim);
  return (
    <Screen form header={false} footer={<Button label={t('common.done')} onPress={() => markSeen(claim)} />}>
      <Outcome
        icon="checkmark"
        tone="good"
        title={t('settings.deleted.title')}
        message={t(hasRefund ? 'settings.deleted.withRefund' : 'settings.deleted.message')}
      >
        {hasRefund && <ClaimCard claim={claim} />}
      </Outcome>
    </Screen>
  );
}
