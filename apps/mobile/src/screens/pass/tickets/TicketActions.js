import { zoneOfNetwork } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import Text from '../../../components/basics/Text';
import { ask, toast } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';

export function Refund({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const refund = useCommand('refundTicket');
  const words = {
    name: ticket.name,
    amount: format.idr(ticket.priceIdr),
    network: format.network(ticket.networkCode),
  };

  async function confirm() {
    const summary = t('pass.refund.summary', words);
    const agreed = await ask({
      title: `${summary}?`,
      message: t(`pass.refund.to.${ticket.paidWith}`, words),
      confirmLabel: t('pass.refund.confirm', words),
      cancelLabel: t('pass.refund.keep'),
      destructive: true,
    });
    if (!agreed) return;
    const { reply } = await refund.run({ id: ticket.id }, { summary });
    if (reply) toast(t('pass.refund.done', words));
  }

  if (!ticket.canRefund) {
    return (
      <Text variant="caption" tone="faint" centered>
        {t('pass.refund.not')} {t(`refusals.${ticket.whyNotRefundable}`)}
      </Text>
    );
  }
  return (
    <>
      <Notice tone="bad" message={refund.problem} />
      <Button kind="danger" label={t('pass.refund.action')} busy={refund.busy} onPress={confirm} />
    </>
  );
}

/** Offers to bring a day ticket that boards from another phone to this one. */
export function MoveHere({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const move = useCommand('moveTicket');

  async function confirm() {
    const summary = t('pass.moveTicket.action');
    const agreed = await ask({
      title: `${summary}?`,
      message: t('pass.moveTicket.warning'),
      confirmLabel: t('pass.moveTicket.confirm'),
    });
    if (!agreed) return;
    const { reply } = await move.run({ id: ticket.id }, { summary });
    if (reply) toast(t('pass.moveTicket.done'));
  }

  const waiting = !ticket.canMove && ticket.nextMoveAt;
  return (
    <Notice
      tone="accent"
      icon="phone-portrait-outline"
      title={t('pass.moveTicket.title')}
      message={
        move.problem ??
        (waiting
          ? t('pass.moveTicket.wait', {
              time: format.dateTime(ticket.nextMoveAt, zoneOfNetwork(ticket.networkCode)),
            })
          : t('pass.moveTicket.help'))
      }
    >
      {ticket.canMove && (
        <Button size="small" label={t('pass.moveTicket.action')} busy={move.busy} onPress={confirm} />
      )}
    </Notice>
  );
}
