import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Fact from '../../../components/facts/Fact';
import IconDisc from '../../../components/basics/IconDisc';
import Loaded from '../../../components/states/Loaded';
import Screen from '../../../components/frame/Screen';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useHomeZone } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import RefundRows from '../../../components/money/RefundRows';
import { explainState, factsOfPayment, stateOfPayment } from './paymentState';
import { purposeOf } from './purposes';
import ReceiptButton from './ReceiptButton';

export default function PaymentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useRead('getPayment', { id: route.params.paymentId });
  return (
    <Screen title={t('pass.payments.one')}>
      <Loaded query={query} skeleton={[170, 170]}>
        {(payment) => <PaymentDetail payment={payment} navigation={navigation} />}
      </Loaded>
    </Screen>
  );
}

function PaymentDetail({ payment, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const homeZone = useHomeZone();
  const { state, tone } = stateOfPayment(payment, useNow());
  const retryTarget = payment.status === 'failed' && purposeOf(payment).retryTarget?.(payment);

  return (
    <>
      <Card style={{ alignItems: 'center', paddingVertical: 24 }}>
        <IconDisc name={purposeOf(payment).icon} tone={tone} size={52} />
        <Text variant="hero">{format.idr(payment.amountIdr)}</Text>
        <StatusPill tone={tone} label={t(`pass.payments.states.${state}`)} />
        {!['paid', 'pending'].includes(state) && (
          <Text tone="soft" centered>
            {explainState(payment, state, t, format)}
          </Text>
        )}
      </Card>
      <RefundRows refunds={payment.refunds} />
      <Card label={t('pass.details')}>
        {factsOfPayment(payment, { t, format, homeZone }).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Card>
      {state === 'pending' && (
        <Button
          label={t('pass.checkout.resume')}
          onPress={() => navigation.navigate('Checkout', { paymentId: payment.id })}
        />
      )}
      {retryTarget && (
        <Button label={t('pass.checkout.startOver')} onPress={() => navigation.navigate(...retryTarget)} />
      )}
      <ReceiptButton payment={payment} kind={payment.paidAt ? 'primary' : 'secondary'} />
    </>
  );
}
