import { MAX_COMPANIONS } from '@bus-ticket-running/rules';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Confirmation from '../../components/Confirmation';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useRides } from '../../context/rides';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useRide } from '../../hooks/useRide';
import { describeError } from '../../services/language';
import { session } from '../../services/session';
import { gutters } from '../../styles/metrics';
import { whyNoProof } from '../../utils/rides';
import ProgressCard from '../home/ProgressCard';
import CompanionsSheet from './CompanionsSheet';
import FareResult from './FareResult';
import ProofCard from './ProofCard';
import RideNews from './RideNews';

/** The result of a scan and the proof of its ride. It needs no signal. */
export default function ProofScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { rideId } = route.params;
  const ride = useRide(rideId);
  const me = useMe();
  const now = useNow();
  const isFocused = useIsFocused();
  const snapshot = useRides((rides) => rides.snapshot);
  // Kept here, so that the sheet comes back as it was after Top up.
  const [adding, setAdding] = useState(0);

  const whyNot = ride ? whyNoProof(ride, session.read()?.deviceId, now) : 'over';
  if (whyNot) return <NoProof {...{ ride, rideId, whyNot, navigation }} />;
  const canAdd = ride.status === 'paid' && ride.companions < MAX_COMPANIONS && snapshot !== null;

  return (
    <Screen header={false} scroll={false}>
      <ScrollView>
        <ProofCard ride={ride} onClose={() => navigation.goBack()} />
        <View style={styles.result}>
          <RideNews about={ride.id} />
          {ride.status === 'pending' && (
            <Notice tone="accent" title={t('boarding.pending.title')} message={t('boarding.pending.help')} />
          )}
          <FareResult ride={ride} />
          {canAdd && (
            <Button
              kind="secondary"
              icon="person-add-outline"
              label={t('boarding.companions.add')}
              onPress={() => setAdding(1)}
            />
          )}
          <ProgressCard me={me} />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </View>
      </ScrollView>
      {canAdd && adding > 0 && isFocused && (
        <CompanionsSheet
          trip={ride}
          snapshot={snapshot}
          count={adding}
          onCount={setAdding}
          onClose={() => setAdding(0)}
        />
      )}
    </Screen>
  );
}

const MARKS = {
  over: { icon: 'flag-outline', tone: 'soft' },
  other_phone: { icon: 'phone-portrait-outline', tone: 'info' },
  refunded: { icon: 'arrow-undo', tone: 'info' },
  owed: { icon: 'wallet-outline', tone: 'bad' },
  refused: { icon: 'close', tone: 'bad' },
};

function NoProof({ ride, rideId, whyNot, navigation }) {
  const { t } = useTranslation();
  const refusal = useRides(({ latest }) => latest?.idempotencyKey === rideId && latest.refusal);
  const reason = refusal ? 'refused' : whyNot;
  const toTopUp = () =>
    navigation.navigate('TopUp', { networkCode: ride.networkCode, amountIdr: ride.fareIdr });
  return (
    <Screen
      form
      bell={false}
      footer={
        <>
          {reason === 'owed' ? (
            <Button label={t('pass.topUp.title')} onPress={toTopUp} />
          ) : (
            <Button
              icon="scan-outline"
              label={t('common.scanToBoard')}
              onPress={() => navigation.replace('Scan')}
            />
          )}
          <Button kind="secondary" label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <Confirmation
        {...MARKS[reason]}
        title={t(`boarding.noProof.${reason}.title`)}
        message={t(`boarding.noProof.${reason}.message`, {
          reason: refusal && describeError({ code: refusal }),
        })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { gap: 12, padding: gutters.list, paddingBottom: 24 },
});
