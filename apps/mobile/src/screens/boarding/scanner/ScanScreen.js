import { Activity, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { afterPaint } from '../../../utils/afterPaint';
import Proof from '../proof/Proof';
import Scanner from './Scanner';

/**
 * The scanner, and then the proof of its ride. The driver is waiting, so the proof is built unseen while
 * the rider aims, and then only filled in. Closing the camera and telling the navigator, which redraws
 * every screen, come after.
 */
export default function ScanScreen({ navigation, route }) {
  const routedRideId = route.params?.rideId;
  const [rideId, setRideId] = useState(routedRideId);
  useEffect(() => rideId && afterPaint(() => navigation.setParams({ rideId })), [rideId, navigation]);
  const scanner = useMemo(() => <Scanner showProof={(ride) => setRideId(ride.id)} />, []);

  return (
    <View style={styles.fill}>
      {!routedRideId && scanner}
      <Activity mode={rideId ? 'visible' : 'hidden'}>
        <View aria-hidden={!rideId} style={styles.cover}>
          <Proof rideId={rideId} navigation={navigation} isProofOnly={!routedRideId} />
        </View>
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { position: 'absolute', inset: 0 },
});
