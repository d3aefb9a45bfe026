import { TicketPhase } from '@bus-ticket-running/contract';
import { bookingPhase } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../../components/forms/Chips';
import EmptyState from '../../../components/states/EmptyState';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import Tabs from '../../../components/layout/Tabs';
import { useNow } from '../../../hooks/useNow';
import { usePagedRead, useRead } from '../../../hooks/useRead';
import { useCurrentBookings } from '../../explore/useBookings';
import { HeldCard, heldInPhase } from './heldTickets';

const PAST_LISTS = { tickets: 'listTickets', bookings: 'listBookings' };

/**
 * What is running or upcoming is kept on the phone, so it is there offline; the clock sorts it.
 * The past has no end, so it comes in pages, of one `kind` at a time.
 */
function useHeldIn(phase, kind, now) {
  const pass = useRead('getPass');
  const current = useCurrentBookings();
  const past = usePagedRead(PAST_LISTS[kind], { phase: 'past' }, { enabled: phase === 'past' });
  const held = { tickets: pass.data?.tickets, bookings: current.items };
  if (phase !== 'past') return { ...(pass.data ? current : pass), items: heldInPhase(held, phase, now) };
  const justEnded = heldInPhase({ [kind]: held[kind] }, phase, now).filter(
    (ended) => !past.items.some(({ id }) => id === ended.id),
  );
  return { ...past, items: [...justEnded, ...past.items] };
}

/** With a `bookingId`, it opens on the tab that holds that booking. */
export default function MyTicketsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const now = useNow();
  const booked = useCurrentBookings().items.find(({ id }) => id === params?.bookingId);
  const [chosenPhase, setPhase] = useState(null);
  if (booked && !chosenPhase) setPhase(bookingPhase(booked, now));
  const phase = chosenPhase ?? 'active';
  const [kind, setKind] = useState(params?.bookingId ? 'bookings' : 'tickets');
  const list = useHeldIn(phase, kind, now);
  const showsOnlyBookings = phase === 'past' && kind === 'bookings';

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
        renderItem={(held) => <HeldCard held={held} now={now} />}
        header={
          phase === 'past' && (
            <Chips
              layout="fill"
              label={t('explore.mine.kind')}
              value={kind}
              onChange={setKind}
              options={Object.keys(PAST_LISTS).map((value) => ({
                value,
                label: t(`explore.mine.kinds.${value}`),
              }))}
            />
          )
        }
        empty={
          showsOnlyBookings ? (
            <EmptyState
              icon="compass-outline"
              title={t('explore.mine.noPast')}
              message={t('explore.mine.noPastHelp')}
              action={{
                label: t('explore.mine.find'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
              }}
            />
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t(`pass.tickets.empty.${phase}`)}
              message={t(`pass.tickets.emptyHelp.${phase}`)}
              action={{ label: t('pass.buy.title'), onPress: () => navigation.navigate('BuyTicket') }}
            />
          )
        }
      />
    </Screen>
  );
}
