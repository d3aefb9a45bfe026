import { localDate, otherNetwork, zoneOfNetwork } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import LedgerRow from '../../../components/money/LedgerRow';
import { useFormat } from '../../../hooks/useFormat';
import { serverClock } from '../../../services/server/serverClock';

const toPayment = (paymentId) => ['Payment', { paymentId }];
const toTrip = (tripId) => ['Trip', { tripId }];
const toTicket = (ticketId) => ['Ticket', { ticketId }];
const toRefund = (refundId) => ['Refund', { refundId }];

const KINDS = {
  top_up: { icon: 'add-outline', target: toPayment },
  counter_top_up: { icon: 'cash-outline', target: toPayment },
  top_up_refund: { icon: 'arrow-undo-outline', target: toPayment },
  move_in: { icon: 'swap-horizontal-outline' },
  move_out: { icon: 'swap-horizontal-outline' },
  fare: { icon: 'bus-outline', target: toTrip },
  fare_refund: { icon: 'arrow-undo-outline', target: toTrip },
  part_fare: { icon: 'wallet-outline', target: toTrip },
  ticket: { icon: 'ticket-outline', target: toTicket },
  ticket_refund: { icon: 'arrow-undo-outline', target: toTicket },
  adjustment: { icon: 'create-outline' },
  owed_refund: { icon: 'arrow-undo-outline', target: toRefund },
  withdrawal: { icon: 'cash-outline', target: toRefund },
  claim: { icon: 'cash-outline' },
};

/** A change of a balance. Away from the statement's headings (`standalone`) it names its network, and its day unless today. */
export default function StatementRow({ line, standalone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { icon, target } = KINDS[line.kind];
  const zone = zoneOfNetwork(line.networkCode);
  const incoming = line.deltaIdr > 0;

  const impliedDay = localDate(standalone ? serverClock.now() : Date.parse(line.createdAt), zone);
  const when = localDate(Date.parse(line.occurredAt), zone) === impliedDay ? format.time : format.date;
  const where = standalone ? `${format.network(line.networkCode)} · ` : '';

  return (
    <LedgerRow
      icon={icon}
      tone={incoming ? 'good' : 'soft'}
      title={t(`pass.entries.${line.kind}`, {
        note: line.note ?? '',
        other: format.network(otherNetwork(line.networkCode)),
      })}
      subtitle={where + when(line.occurredAt, zone)}
      amount={format.signedIdr(line.deltaIdr)}
      amountTone={incoming ? 'good' : 'plain'}
      note={format.idr(line.balanceAfterIdr)}
      onPress={target && (() => navigation.navigate(...target(line.refId)))}
    />
  );
}
