import { ticketPhase } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import TicketCard from './TicketCard';

const MOST_SHOWN = 3;

/** The first few tickets that are running, then those that start later. */
export default function RunningTickets({ pass, showEmpty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const inPhase = (phase) => pass.tickets.filter((ticket) => ticketPhase(ticket, now) === phase);
  const tickets = [...inPhase('active'), ...inPhase('upcoming')];
  if (tickets.length === 0 && !showEmpty) return null;

  return (
    <Section
      title={t('pass.tickets.title')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('MyTickets') }}
    >
      {tickets.slice(0, MOST_SHOWN).map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} now={now} />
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
