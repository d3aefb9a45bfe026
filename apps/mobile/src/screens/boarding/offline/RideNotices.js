import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/basics/Icon';
import Notice from '../../../components/states/Notice';
import RouteBadge from '../../../components/facts/RouteBadge';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { useRides } from '../../../context/rides';
import { useFormat } from '../../../hooks/useFormat';
import { useRunningRide } from '../../../hooks/useRide';
import { inks, tints } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';
import NextRideNotice from '../outcome/NextRideNotice';
import RideNews from './RideNews';
import { rideValues, STATUS_TONES } from '../rideWords';

/** The ride under way, one that is still pending, and how the last one settled: for Home and Pass. */
export default function RideNotices() {
  const { t } = useTranslation();
  const format = useFormat();
  const running = useRunningRide();
  const pending = useRides((rides) => rides.queued?.ride);
  return (
    <>
      {running && <RunningRide ride={running} />}
      {pending && pending !== running && (
        <Notice
          title={t('boarding.pending.title')}
          message={t('boarding.pending.waiting', rideValues(pending, format))}
        />
      )}
      <RideNews />
      <NextRideNotice />
    </>
  );
}

// Tinted and still, so that it cannot pass for the proof that it opens.
function RunningRide({ ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const tone = STATUS_TONES[ride.status];
  const values = rideValues(ride, format);
  return (
    <Touchable
      onPress={() => navigation.navigate('Proof', { rideId: ride.id })}
      style={[styles.ride, { backgroundColor: tints[tone] }]}
    >
      <RouteBadge code={ride.routeCode} color={inks[tone]} />
      <View style={styles.words}>
        <Text variant="strong">{t('boarding.proof.show')}</Text>
        <Text variant="caption" tone={tone}>
          {t(`boarding.running.${ride.status}`, values)}
          {ride.companions > 0 && ` · ${t('boarding.riders', { count: values.riders })}`}
        </Text>
      </View>
      <Icon name="qr-code-outline" tone={tone} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ride: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, borderRadius: radii.card },
  words: { flex: 1, gap: 2 },
});
