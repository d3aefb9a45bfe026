import { tripOutcome, zoneOfNetwork } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Divider from '../../../components/layout/Divider';
import Fact from '../../../components/facts/Fact';
import Line from '../../../components/layout/Line';
import Loaded from '../../../components/states/Loaded';
import Notice from '../../../components/states/Notice';
import RouteBadge from '../../../components/facts/RouteBadge';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import { session } from '../../../services/server/session';
import { whyNoProof } from '../../../utils/rides';
import FareFacts from '../FareFacts';
import { STATUS_TONES } from '../rideWords';

const PROBLEM_TONES = { open: 'accent', answered: 'info', refunded: 'good' };

export default function TripScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const query = useRead('getTrip', { id: tripId });
  const now = useNow();
  const hasProof = query.data && !whyNoProof(query.data, session.read()?.deviceId, now);

  return (
    <Screen
      title={t('boarding.trip.title')}
      footer={
        hasProof && (
          <Button
            icon="qr-code-outline"
            label={t('boarding.proof.show')}
            onPress={() => navigation.navigate('Proof', { rideId: tripId })}
          />
        )
      }
    >
      <Loaded query={query} skeleton={[190, 170, 64]}>
        {(trip) => (
          <>
            <BoardingFacts trip={trip} />
            {trip.status === 'owed' && <Owed trip={trip} />}
            <FareCard trip={trip} />
            {trip.problem && <ProblemCard trip={trip} />}
            <Links trip={trip} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function BoardingFacts({ trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Line spread>
        <RouteBadge code={trip.routeCode} />
        <StatusPill tone={STATUS_TONES[trip.status]} label={t(`boarding.status.${tripOutcome(trip)}`)} />
      </Line>
      <Text variant="strong">{trip.routeName}</Text>
      <Divider />
      <Fact
        label={t('boarding.trip.boarded')}
        value={format.dateTime(trip.boardedAt, zoneOfNetwork(trip.networkCode))}
      />
      <Fact label={t('common.network')} value={format.network(trip.networkCode)} />
      <Fact label={t('boarding.trip.place')} value={trip.validatorLabel} />
      <Fact label={t('boarding.trip.riders')} value={1 + trip.companions} />
    </Card>
  );
}

function Owed({ trip: { networkCode, fareIdr } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice tone="bad" message={t('boarding.noProof.owed.message')}>
      <Button
        size="small"
        label={t('pass.topUp.title')}
        onPress={() => navigation.navigate('TopUp', { networkCode, amountIdr: fareIdr })}
      />
    </Notice>
  );
}

function FareCard({ trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isPaid = trip.status === 'paid';
  return (
    <Card label={t('boarding.fare.label')}>
      <FareFacts ride={trip} />
      {trip.basis !== 'fare' && (
        <Text variant="caption" tone="faint">
          {t('boarding.trip.fullFare', { fare: format.idr(trip.fullFareIdr) })}
        </Text>
      )}
      <Divider />
      <Fact
        total
        label={t(`boarding.trip.total.${trip.fareIdr > 0 ? tripOutcome(trip) : 'paid'}`)}
        value={format.idr(trip.fareIdr)}
      />
      {trip.status === 'refunded' && trip.basis === 'ticket' && (
        <Text tone="soft">{t('boarding.trip.returned')}</Text>
      )}
      {isPaid && <Fact label={t('boarding.points.title')} value={`+${trip.pointsEarned}`} />}
      {isPaid && trip.pointsEarned === 0 && <Text tone="soft">{t('boarding.points.limitReached')}</Text>}
    </Card>
  );
}

function ProblemCard({ trip }) {
  const { t } = useTranslation();
  const { problem } = trip;
  return (
    <Card label={t('boarding.problem.yours')}>
      <Line spread wrap>
        <Text variant="strong" style={styles.kind}>
          {t(`boarding.problem.kinds.${problem.kind}`)}
        </Text>
        <StatusPill
          tone={PROBLEM_TONES[problem.status]}
          label={t(
            problem.status === 'refunded'
              ? `boarding.status.${tripOutcome(trip)}`
              : `boarding.problem.states.${problem.status}`,
          )}
        />
      </Line>
      {Boolean(problem.text) && <Text tone="soft">{problem.text}</Text>}
      {problem.reply ? (
        <Notice icon="chatbubble-outline" title={t('boarding.problem.reply')} message={problem.reply} />
      ) : (
        <Text variant="caption" tone="faint">
          {t('boarding.problem.next')}
        </Text>
      )}
    </Card>
  );
}

function Links({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (trip.problem && !trip.ticketId) return null;
  return (
    <RowGroup>
      {trip.ticketId && (
        <Row
          icon="ticket-outline"
          title={trip.ticketName}
          onPress={() => navigation.navigate('Ticket', { ticketId: trip.ticketId })}
        />
      )}
      {!trip.problem && (
        <Row
          icon="flag-outline"
          tone="soft"
          title={t('boarding.problem.report')}
          onPress={() => navigation.navigate('ReportProblem', { tripId: trip.id })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  kind: { flexShrink: 1 },
});
