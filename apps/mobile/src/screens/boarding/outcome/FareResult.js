import { balanceOn, findShortfallOfNextRide, zoneOfNetwork } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/layout/Card';
import Divider from '../../../components/layout/Divider';
import Fact from '../../../components/facts/Fact';
import Line from '../../../components/layout/Line';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useRides } from '../../../context/rides';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { networkOf } from '../../../utils/rides';
import FareFacts from '../FareFacts';
import { rideValues } from '../rideWords';

/** What is left once this ride is paid. A pending one has not reached the phone's copy yet. */
function useWhatIsLeft(ride) {
  const { snapshot, latest } = useRides();
  const now = useNow(60_000);
  const answer = latest?.trip?.id === ride.id ? latest : {};
  const unsettled = ride.status === 'pending' ? 1 : 0;
  const balanceIdr = snapshot ? balanceOn(snapshot.accounts, ride.networkCode) : answer.balanceIdr;
  // The copy drops a ticket that is used up.
  const ticket = snapshot?.tickets.find(({ id }) => id === ride.ticketId) ?? answer.ticket;
  return {
    balanceIdr: balanceIdr - unsettled * ride.fareIdr,
    isShort: snapshot && findShortfallOfNextRide(snapshot, networkOf(snapshot, ride), ride, now) !== null,
    ticket: ticket && { ...ticket, ridesLeft: ticket.ridesLeft && ticket.ridesLeft - unsettled },
  };
}

/** What the ride cost and why, what it earned, and what is left. */
export default function FareResult({ ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { balanceIdr, isShort, ticket } = useWhatIsLeft(ride);
  const values = rideValues(ride, format);
  const isPending = ride.status === 'pending';

  return (
    <Card testID="fare-result" style={{ gap: 8 }}>
      <Line spread wrap>
        <Text testID="fare" variant="title">
          {ride.fareIdr > 0 ? values.fare : t('boarding.fare.nothing')}
        </Text>
        {ride.pointsEarned > 0 && (
          <StatusPill
            tone={isPending ? 'soft' : 'accent'}
            label={t(isPending ? 'boarding.points.toCome' : 'boarding.points.earned', {
              points: ride.pointsEarned,
            })}
          />
        )}
      </Line>
      <FareFacts ride={ride} />
      {ride.transferUntil && ride.basis !== 'transfer' && (
        <Text variant="bodyStrong" tone="good">
          {t('boarding.fare.because.transfer', values)}
        </Text>
      )}
      {ride.pointsEarned === 0 && <Text tone="soft">{t('boarding.points.limitReached')}</Text>}
      <Divider />
      {ticket && (
        <Fact
          label={ticket.name}
          value={
            ticket.ridesLeft === null
              ? t('boarding.fare.ticketUntil', {
                  time: format.dateTime(ticket.validUntil, zoneOfNetwork(ride.networkCode)),
                })
              : t('pass.tickets.ridesLeft', { count: ticket.ridesLeft })
          }
        />
      )}
      <Fact
        label={t(isPending ? 'pass.balanceAfter' : 'pass.balanceOf', values)}
        value={format.idr(balanceIdr)}
        tone={isShort ? 'bad' : 'plain'}
      />
    </Card>
  );
}
