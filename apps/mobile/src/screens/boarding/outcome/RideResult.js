import { MAX_COMPANIONS } from '@bus-ticket-running/rules';
import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import { useRides } from '../../../context/rides';
import { useMe } from '../../../hooks/useMe';
import { chooseNetwork } from '../../../hooks/useNetworks';
import { gutters } from '../../../styles/metrics';
import ProgressCard from '../../rewards/ProgressCard';
import CompanionsSheet, { countFreeSeats } from '../scanner/CompanionsSheet';
import FareResult from './FareResult';
import NextRideNotice from './NextRideNotice';
import RideNews from '../offline/RideNews';

/** What the rider reads under the proof: the fare, companions, points and level. */
export default function RideResult({ ride, onDone }) {
  const { t } = useTranslation();
  const me = useMe();
  const isFocused = useIsFocused();
  const { snapshot, latest } = useRides();
  // Kept here, so that the sheet comes back as it was after Top up.
  const [adding, setAdding] = useState(0);
  const canAdd = ride.status === 'paid' && ride.companions < MAX_COMPANIONS && snapshot !== null;
  const freeSeats = canAdd ? countFreeSeats(snapshot, ride) : 0;
  // Pass, Top up and Buy Ticket open where the rider has just boarded.
  const hasJustBoarded = useRoute().name === 'Scan';
  useEffect(() => {
    if (hasJustBoarded) chooseNetwork(ride.networkCode);
  }, [hasJustBoarded, ride.networkCode]);
  // The scan's answer has the new points before the profile is fetched again. XP never falls.
  const progress = latest?.progress?.xp > me?.xp ? latest.progress : me;

  return (
    <View style={styles.result}>
      <RideNews about={ride.id} />
      {ride.status === 'pending' && (
        <Notice
          title={t('boarding.pending.title')}
          message={t(ride.fareIdr > 0 ? 'boarding.pending.help' : 'boarding.pending.helpFree')}
        />
      )}
      <FareResult ride={ride} />
      {canAdd && (
        <Button
          kind="secondary"
          icon="person-add-outline"
          label={t(freeSeats > 0 ? 'boarding.companions.addTransferring' : 'boarding.companions.add', {
            count: freeSeats,
          })}
          onPress={() => setAdding(freeSeats || 1)}
        />
      )}
      <NextRideNotice />
      {progress && <ProgressCard me={progress} />}
      <Button label={t('common.done')} onPress={onDone} />
      {canAdd && adding > 0 && isFocused && (
        <CompanionsSheet
          trip={ride}
          snapshot={snapshot}
          count={Math.min(adding, MAX_COMPANIONS - ride.companions)}
          onCount={setAdding}
          onClose={() => setAdding(0)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: 12, padding: gutters.list, paddingBottom: 24 },
});
