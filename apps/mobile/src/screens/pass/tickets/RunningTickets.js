import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Section from '../../../components/layout/Section';
import { useNow } from '../../../hooks/useNow';
import { useCurrentBookings } from '../../explore/useBookings';
import { HeldCard, heldInPhase } from './heldTickets';

const MOST_SHOWN = 3;

/** The first few tickets and bookings that are running, then those that start later. */
export default function RunningTickets({ pass, showEmpty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const bookings = useCurrentBookings().items;
  const inPhase = (phase) => heldInPhase({ tickets: pass.tickets, bookings }, phase, now);
  const tickets = [...inPhase('active'), ...inPhase('upcoming')];
  if (tickets.length === 0 && !showEmpty) return null;

  return (
    <Section
      title={t('pass.tickets.title')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('MyTickets') }}
    >
      {tickets.slice(0, MOST_SHOWN).map((ticket) => (
        <HeldCard key={ticket.id} held={ticket} now={now} />
      ))}
      {tickets.length === 0 && (
        <RowGroup>
          <Row
            icon="ticket-outline"
            tone="soft"
            title={t('pass.tickets.empty.active')}
            subtitle={t('pass.tickets.emptyHelp.active')}
            onPress={() => navigation.navigate('BuyTicket')}
          />
        </RowGroup>
      )}
    </Section>
  );
}
