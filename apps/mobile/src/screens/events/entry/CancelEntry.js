import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import Text from '../../../components/basics/Text';
import { ask, toast } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';

/** Cancels for the refund that was shown; if that has changed meanwhile, the server refuses. */
export default function CancelEntry({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useCommand('cancelRegistration');
  const isPaid = entry.status === 'confirmed' && entry.feeIdr > 0;

  async function confirm() {
    const summary = t('events.cancel.summary', { name: entry.event.name });
    const consequences = [
      t(entry.bib ? 'events.cancel.losesBib' : 'events.cancel.losesHold', { bib: entry.bib }),
      entry.bib && entry.freeRideDates.length > 0 && t('events.cancel.losesRides'),
      isPaid && t(entry.refundIdr > 0 ? 'events.cancel.refundGoesBack' : 'events.cancel.noRefund'),
    ];
    const agreed = await ask({
      title: `${summary}?`,
      message: consequences.filter(Boolean).join(' '),
      facts: isPaid
        ? [
            { label: t('events.cancel.paid'), value: format.idr(entry.feeIdr) },
            ...(entry.freeRidesIdr > 0
              ? [{ label: t('events.cancel.rides'), value: `−${format.idr(entry.freeRidesIdr)}` }]
              : []),
            { label: t('events.cancel.refund'), value: format.idr(entry.refundIdr), total: true },
          ]
        : undefined,
      confirmLabel: t('events.cancel.confirm'),
      cancelLabel: t('events.cancel.keep'),
      destructive: true,
    });
    if (!agreed) return;
    const { reply } = await cancel.run({ id: entry.id, expectedRefundIdr: entry.refundIdr }, { summary });
    if (reply) toast(t('events.cancel.done'));
  }

  if (entry.canCancel) {
    return (
      <>
        <Notice tone="bad" message={cancel.problem} />
        <Button kind="danger" label={t('events.cancel.action')} busy={cancel.busy} onPress={confirm} />
      </>
    );
  }
  if (entry.status !== 'confirmed') return null;
  return (
    <Text variant="caption" tone="faint" centered>
      {entry.whyNotCancel !== 'race_started' && `${t('events.cancel.cannot')} `}
      {t(`refusals.${entry.whyNotCancel}`)}
    </Text>
  );
}
