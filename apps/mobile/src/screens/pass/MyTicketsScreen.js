import { TicketPhase } from '@bus-ticket-running/contract';
import { ticketPhase } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Tabs from '../../components/Tabs';
import { useNow } from '../../hooks/useNow';
import { usePagedRead, useRead } from '../../hooks/useRead';
import TicketCard from './TicketCard';

/** Running and upcoming tickets come with the pass, so they are there offline; the clock sorts them. */
function useTicketsIn(phase, now) {
  const pass = useRead('getPass');
  const past = usePagedRead('listTickets', { phase: 'past' }, { enabled: phase === 'past' });
  const held = (pass.data?.tickets ?? []).filter((ticket) => ticketPhase(ticket, now) === phase);
  if (phase !== 'past') return { ...pass, items: held };
  const justEnded = held.filter((ticket) => !past.items.some(({ id }) => id === ticket.id));
  return { ...past, items: [...justEnded, ...past.items] };
}

export default function MyTicketsScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const [phase, setPhase] = useState('active');
  const list = useTicketsIn(phase, now);

  return (
    <Screen title={t('pass.tickets.title')} scroll={false}>
      <Tabs
        value={phase}
        onChange={setPhase}
        options={TicketPhase.options.map((value) => ({ value, label: t(`pass.tickets.phases.${value}`) }))}
      />
      <PagedList
        key={phase}
        list={list}
        renderItem={(ticket) => <TicketCard ticket={ticket} now={now} />}
        empty={
          <EmptyState
            icon="ticket-outline"
            title={t(`pass.tickets.empty.${phase}`)}
            message={t(`pass.tickets.emptyHelp.${phase}`)}
            action={{ label: t('pass.buy.title'), onPress: () => navigation.navigate('BuyTicket') }}
          />
        }
      />
    </Screen>
  );
}
