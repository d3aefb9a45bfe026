import { useTranslation } from 'react-i18next';
import TaskButton from '../../../components/buttons/TaskButton';
import { useFormat } from '../../../hooks/useFormat';
import { useHomeZone, useMe } from '../../../hooks/useMe';
import { useRead } from '../../../hooks/useRead';
import { sharePdf } from '../../../services/files/documents';
import { serverClock } from '../../../services/server/serverClock';
import { factsOfPayment, stateOfPayment } from './paymentState';
import { receiptPage } from './receipt';

export default function ReceiptButton({ payment, kind }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const homeZone = useHomeZone();
  const isDemo = useRead('getHealth').data?.mode === 'demo';

  async function share() {
    const page = receiptPage({
      language: format.language,
      issuer: t('common.appName'),
      title: t('pass.receipt.title'),
      amount: format.idr(payment.amountIdr),
      status: t(`pass.payments.states.${stateOfPayment(payment, serverClock.now()).state}`),
      facts: [
        { label: t('pass.receipt.payer'), value: me.displayName },
        ...factsOfPayment(payment, { t, format, homeZone }),
      ],
      notes: [!payment.paidAt && t('pass.receipt.notPaid'), isDemo && t('common.demo')].filter(Boolean),
    });
    await sharePdf({ html: page, name: `${t('pass.receipt.fileName')}-${payment.providerRef}` });
  }

  return (
    <TaskButton
      kind={kind}
      icon="share-outline"
      label={t('pass.receipt.share')}
      task={share}
      failure={t('pass.receipt.failed')}
    />
  );
}
