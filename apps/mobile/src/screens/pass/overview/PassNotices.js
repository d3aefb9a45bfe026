import { isOverdue, stageOfRefund, sumOf } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import UnansweredNotices from '../../../components/money/UnansweredNotices';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import RideNotices from '../../boarding/offline/RideNotices';
import { purposeOf } from '../payments/purposes';

/** What needs the rider's attention, on both Home and Pass. The proof shows even with no `pass` loaded. */
export default function PassNotices({ pass }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();

  return (
    <>
      <RideNotices />
      <UnansweredNotices />
      {pass?.owedIdr > 0 && (
        <Notice
          tone="bad"
          title={t('pass.owed.title', { amount: format.idr(pass.owedIdr) })}
          message={t('pass.owed.help')}
        >
          <Button
            kind="secondary"
            size="small"
            label={t('boarding.short.payOwed')}
            onPress={() => navigation.navigate('TopUp', { amountIdr: pass.owedIdr })}
          />
        </Notice>
      )}
      <OwedRefundsNotice refunds={pass?.openRefunds} />
      {pass?.pendingPayments
        .filter((payment) => !isOverdue(payment, now))
        .map((payment) => (
          <Notice
            key={payment.id}
            tone="accent"
            title={t('pass.checkout.waitingFor', { amount: format.idr(payment.amountIdr) })}
            message={t('pass.checkout.pendingLine', {
              purpose: t(`${purposeOf(payment).words}.name`),
              description: payment.description,
              left: format.span(Date.parse(payment.expiresAt) - now),
            })}
          >
            <Button
              kind="secondary"
              size="small"
              label={t('pass.checkout.resume')}
              onPress={() => navigation.navigate('Checkout', { paymentId: payment.id })}
            />
          </Notice>
        ))}
    </>
  );
}

function OwedRefundsNotice({ refunds = [] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const owed = refunds.filter((refund) => stageOfRefund(refund) === 'to_choose');
  if (owed.length === 0) return null;
  const target = owed.length === 1 ? ['RefundWay', { refundId: owed[0].id }] : ['Refunds'];
  const amount = format.idr(sumOf(owed, (refund) => refund.amountIdr));
  return (
    <Notice
      tone="accent"
      icon="cash-outline"
      title={t('refunds.inbox.owed.title', { amount })}
      message={t('refunds.inbox.owed.body')}
    >
      <Button
        kind="secondary"
        size="small"
        label={t('refunds.choose')}
        onPress={() => navigation.navigate(...target)}
      />
    </Notice>
  );
}
