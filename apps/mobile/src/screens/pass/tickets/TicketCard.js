import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Icon from '../../../components/basics/Icon';
import IconDisc from '../../../components/basics/IconDisc';
import Line from '../../../components/layout/Line';
import Perforation from '../../../components/layout/Perforation';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { stateOfTicket, TICKET_ICONS, wordRides, wordTime } from './ticketWords';

export default function TicketCard({ ticket, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const { state, tone, live } = stateOfTicket(ticket, now);

  return (
    <Card onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}>
      <Line>
        {!isLarge && <IconDisc name={TICKET_ICONS[ticket.type]} tone={live ? 'accent' : 'soft'} />}
        <View style={styles.words}>
          <Text variant="strong">{ticket.name}</Text>
          <Text variant="caption" tone="soft">
            {format.network(ticket.networkCode)} · {wordRides(ticket, live, t)}
          </Text>
        </View>
        <Icon name="qr-code-outline" tone={live ? 'accent' : 'faint'} />
      </Line>
      <Perforation />
      <Line spread wrap>
        <Text tone={live ? 'plain' : 'soft'} style={styles.time}>
          {wordTime(ticket, now, t, format)}
        </Text>
        {live && ticket.onOtherPhone ? (
          <StatusPill tone="accent" label={t('pass.tickets.onOtherPhone')} />
        ) : (
          <StatusPill tone={tone} label={t(`pass.tickets.states.${state}`)} />
        )}
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  time: { flexShrink: 1 },
});
