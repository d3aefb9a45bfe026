import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Screen from '../../components/frame/Screen';
import Text from '../../components/basics/Text';
import { useAccount } from '../../context/account';
import ClaimCard from '../../components/money/ClaimCard';
import Outcome from './Outcome';

export default function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const suspension = useAccount((account) => account.suspension);
  // A reloaded page has forgotten it.
  useEffect(() => {
    if (!suspension) navigation.replace('SignIn');
  }, [suspension, navigation]);
  if (!suspension) return null;

  const { reason, refund } = suspension;
  return (
    <Screen
      form
      header={false}
      footer={<Button kind="secondary" label={t('common.close')} onPress={() => navigation.popToTop()} />}
    >
      <Outcome
        icon="lock-closed-outline"
        tone="bad"
        title={t('settings.suspended.title')}
        message={t('settings.suspended.appeal')}
      >
        <Card label={t('settings.suspended.reason')}>
          <Text>{reason}</Text>
        </Card>
        {refund && (
          <>
            <Text tone="soft">{t('settings.suspended.money')}</Text>
            <ClaimCard claim={refund} />
          </>
        )}
      </Outcome>
    </Screen>
  );
}
