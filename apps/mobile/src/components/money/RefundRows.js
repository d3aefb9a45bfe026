import { stageOfRefund } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../layout/Row';
import RowGroup from '../layout/RowGroup';
import { useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';

export const REFUND_TONES = { sending: 'info', owed: 'accent', returned: 'good', paid_out: 'good' };

/** The key of a refund's `name` and `help`. */
export const wordsOfRefund = (refund) =>
  `refunds.stages.${refund.status === 'paid_out' ? `paid_${refund.way}` : stageOfRefund(refund)}`;

export default function RefundRows({ refunds = [] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  if (refunds.length === 0) return null;
  return (
    <RowGroup>
      {refunds.map((refund) => (
        <Row
          key={refund.id}
          icon="arrow-undo-outline"
          tone={REFUND_TONES[refund.status]}
          title={t('refunds.of', { amount: format.idr(refund.amountIdr) })}
          subtitle={[t(`${wordsOfRefund(refund)}.name`), refund.description].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Refund', { refundId: refund.id })}
        />
      ))}
    </RowGroup>
  );
}

/** For the screen of something cancelled: where its money is now. */
export function RefundsOfPayment({ paymentId }) {
  return <RefundRows refunds={useRead('getPayment', { id: paymentId }).data?.refunds} />;
}
