import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import EmptyState from '../../../components/states/EmptyState';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { useMe } from '../../../hooks/useMe';

/** Top up, where the operator has no payment gateway: what to do, and what to show the staff. */
export default function CounterTopUp({ onDone }) {
  const { t } = useTranslation();
  const { phone, email } = useMe();
  return (
    <Screen title={t('pass.topUp.title')} footer={<Button label={t('common.done')} onPress={onDone} />}>
      <EmptyState
        icon="storefront-outline"
        title={t('operations.counterOnly.title')}
        message={t('operations.counterOnly.message')}
      />
      <Card style={{ gap: 4 }}>
        <Text variant="caption" tone="soft" centered>
          {t('operations.counterOnly.signedInAs')}
        </Text>
        <Text variant="heading" tone="accent" centered selectable>
          {phone ?? email}
        </Text>
      </Card>
    </Screen>
  );
}
