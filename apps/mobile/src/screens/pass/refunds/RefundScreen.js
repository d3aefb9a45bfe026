import { isRefundFree } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Fact from '../../../components/facts/Fact';
import Loaded from '../../../components/states/Loaded';
import Screen from '../../../components/frame/Screen';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { useHomeZone } from '../../../hooks/useMe';
import ClaimCard from '../../../components/money/ClaimCard';
import { REFUND_TONES, wordsOfRefund } from '../../../components/money/RefundRows';

export default function RefundScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useRead('getRefund', { id: params.refundId });
  const refund = query.data;
  return (
    <Screen
      title={t('refunds.one')}
      footer={
        refund &&
        isRefundFree(refund) && (
          <Button
            kind={refund.way ? 'secondary' : 'primary'}
            label={t(refund.way ? 'refunds.change' : 'refunds.choose')}
            onPress={() => navigation.navigate('RefundWay', { refundId: refund.id })}
          />
        )
      }
    >
      <Loaded query={query} skeleton={[170, 170]}>
        {() => <RefundDetail refund={refund} />}
      </Loaded>
    </Screen>
  );
}

function RefundDetail({ refund }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const words = wordsOfRefund(refund);
  const facts = {
    for: refund.description ?? t('refunds.withdrawn'),
    startedAt: format.dateTime(refund.createdAt, zone),
    settledAt: refund.settledAt && format.dateTime(refund.settledAt, zone),
    ...refund.account,
    reference: refund.reference,
  };
  return (
    <>
      {refund.claimCode ? (
        <ClaimCard claim={refund} />
      ) : (
        <Card style={{ alignItems: 'center', paddingVertical: 24 }}>
          <Text variant="hero">{format.idr(refund.amountIdr)}</Text>
          <StatusPill tone={REFUND_TONES[refund.status]} label={t(`${words}.name`)} />
          <Text tone="soft" centered>
            {t(`${words}.help`)}
          </Text>
        </Card>
      )}
      <Card label={t('pass.details')}>
        {Object.entries(facts).map(
          ([name, value]) => value && <Fact key={name} label={t(`refunds.facts.${name}`)} value={value} />,
        )}
      </Card>
    </>
  );
}
