import { zoneOfNetwork } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Fact from '../../../components/facts/Fact';
import Loaded from '../../../components/states/Loaded';
import Notice from '../../../components/states/Notice';
import Perforation from '../../../components/layout/Perforation';
import QrTile from '../../../components/facts/QrTile';
import ScanButton from '../../../components/buttons/ScanButton';
import Screen from '../../../components/frame/Screen';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useNetwork } from '../../../hooks/useNetworks';
import { useNow } from '../../../hooks/useNow';
import { newerRead, useRead } from '../../../hooks/useRead';
import { RefundsOfPayment } from '../../../components/money/RefundRows';
import { MoveHere, Refund } from './TicketActions';
import { stateOfTicket, wordRides, wordTime } from './ticketWords';

function useTicket(id) {
  const own = useRead('getTicket', { id });
  const pass = useRead('getPass');
  const held = pass.data?.tickets.find((ticket) => ticket.id === id);
  return newerRead(own, pass, held);
}

export default function TicketScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const now = useNow(5000);
  const query = useTicket(params.ticketId);
  const { state, live } = query.data ? stateOfTicket(query.data, now) : {};

  return (
    <Screen
      title={t('pass.tickets.one')}
      footer={state === 'active' && !query.data.onOtherPhone && <ScanButton />}
    >
      <Loaded query={query} skeleton={[400, 170]}>
        {(ticket) => (
          <>
            {params.justBought && live && <Notice tone="good" message={t('pass.tickets.bought')} />}
            {live && ticket.onOtherPhone && <MoveHere ticket={ticket} />}
            <TicketFace ticket={ticket} now={now} />
            <TicketFacts ticket={ticket} />
            {ticket.paymentId && (
              <Button
                kind="secondary"
                icon="receipt-outline"
                label={t('pass.tickets.seePayment')}
                onPress={() => navigation.navigate('Payment', { paymentId: ticket.paymentId })}
              />
            )}
            {ticket.status === 'refunded' && ticket.paymentId && (
              <RefundsOfPayment paymentId={ticket.paymentId} />
            )}
            {live && <Refund ticket={ticket} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function TicketFace({ ticket, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const network = useNetwork(ticket.networkCode);
  const { state, tone, live } = stateOfTicket(ticket, now);

  return (
    <Card style={styles.face}>
      <View style={styles.words}>
        <Text variant="label" tone="soft" centered>
          {network?.name ?? format.network(ticket.networkCode)}
        </Text>
        <Text variant="heading" centered>
          {ticket.name}
        </Text>
        <StatusPill tone={tone} label={t(`pass.tickets.states.${state}`)} style={styles.pill} />
      </View>
      <QrTile value={ticket.qrToken} label={t('pass.tickets.qr')} size={live ? 176 : 112} />
      <Text variant="caption" tone="soft" centered>
        {t(live ? 'pass.tickets.qrHelp' : 'pass.tickets.qrEnded')}
      </Text>
      <Perforation />
      <View style={styles.words}>
        <Text variant="strong" tone={live ? 'accent' : 'plain'} centered>
          {wordRides(ticket, live, t)}
        </Text>
        <Text tone="soft" centered>
          {wordTime(ticket, now, t, format)}
        </Text>
      </View>
    </Card>
  );
}

function TicketFacts({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = zoneOfNetwork(ticket.networkCode);
  return (
    <Card label={t('pass.details')}>
      <Fact label={t('pass.tickets.validFrom')} value={format.dateTime(ticket.validFrom, zone)} />
      <Fact label={t('pass.tickets.validUntil')} value={format.dateTime(ticket.validUntil, zone)} />
      <Fact label={t('pass.tickets.price')} value={format.idr(ticket.priceIdr)} />
      <Fact label={t('pass.tickets.paidWith')} value={t(`pass.paidWith.${ticket.paidWith}`)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { gap: 14, paddingVertical: 20 },
  words: { alignItems: 'center', gap: 2 },
  pill: { marginTop: 6 },
});
