import { zoneOfPlace } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Notice from '../../components/states/Notice';
import Text from '../../components/basics/Text';
import { ask } from '../../context/overlays';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';
import { wordTotal } from './exploreWords';

/** Cancels for the refund that was shown; if the deadline has passed meanwhile, the server refuses. */
export default function CancelBooking({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useCommand('cancelBooking');
  const { id, paidWith, isRefundedOnCancelling: expectsRefund } = booking;
  const isPaid = booking.status === 'confirmed';
  const time = format.dateTime(booking.refundUntil, zoneOfPlace(booking));

  async function confirm() {
    const summary = t('explore.cancel.summary', { name: booking.attractionName });
    const total = wordTotal(booking, format);
    const outcome = !isPaid ? 'unpaid' : expectsRefund ? paidWith : 'late';
    const agreed = await ask({
      title: `${summary}?`,
      message: t(`explore.cancel.outcomes.${outcome}`),
      facts: isPaid
        ? [
            { label: t('explore.cancel.paid'), value: total },
            {
              label: t('explore.cancel.refund'),
              value: expectsRefund ? total : t('explore.cancel.none'),
              total: true,
            },
          ]
        : undefined,
      confirmLabel: t('explore.cancel.action'),
      cancelLabel: t('explore.cancel.keep'),
      destructive: true,
    });
    if (agreed) await cancel.run({ id, expectsRefund }, { summary });
  }

  return (
    <>
      <Notice tone="bad" message={cancel.problem} />
      <Button kind="danger" label={t('explore.cancel.action')} busy={cancel.busy} onPress={confirm} />
      {isPaid && (
        <Text variant="caption" tone="soft" centered>
          {t(expectsRefund ? 'explore.refundUntil' : 'explore.cancel.deadlinePassed', { time })}
        </Text>
      )}
    </>
  );
}
