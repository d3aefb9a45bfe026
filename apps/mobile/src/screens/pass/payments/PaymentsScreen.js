import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import LedgerRow from '../../../components/money/LedgerRow';
import PagedList from '../../../components/layout/PagedList';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import { useFormat } from '../../../hooks/useFormat';
import { useHomeZone } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { usePagedRead } from '../../../hooks/useRead';
import { stateOfPayment, zoneOfPayment } from './paymentState';
import { purposeOf } from './purposes';

export default function PaymentsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const homeZone = useHomeZone();
  const now = useNow();
  const list = usePagedRead('listPayments');

  function renderPayment(payment) {
    const { icon, words } = purposeOf(payment);
    const { state, tone } = stateOfPayment(payment, now);
    return (
      <RowGroup>
        <LedgerRow
          icon={icon}
          tone={tone}
          title={payment.description}
          subtitle={`${t(`${words}.name`)} · ${format.time(payment.createdAt, zoneOfPayment(payment, homeZone))}`}
          amount={format.idr(payment.amountIdr)}
          note={t(`pass.payments.states.${state}`)}
          noteTone={tone}
          onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
        />
      </RowGroup>
    );
  }

  return (
    <Screen title={t('pass.payments.title')} scroll={false}>
      <PagedList
        list={list}
        renderItem={renderPayment}
        groupOf={(payment) => format.date(payment.createdAt, zoneOfPayment(payment, homeZone))}
        gap={8}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('pass.payments.empty')}
            message={t('pass.payments.emptyHelp')}
            action={{ label: t('pass.topUp.title'), onPress: () => navigation.navigate('TopUp') }}
          />
        }
      />
    </Screen>
  );
}
