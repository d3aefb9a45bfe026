import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import Screen from '../../components/Screen';
import { dismissToast } from '../../context/overlays';
import { useNow } from '../../hooks/useNow';
import { useRide } from '../../hooks/useRide';
import { session } from '../../services/session';
import { whyNoProof } from '../../utils/rides';
import NoProof from './NoProof';
import ProofCard from './ProofCard';
import RideResult from './RideResult';

/** A ride's proof of boarding and, unless `isProofOnly`, its result under it. It needs no signal. */
export default function Proof({ rideId, isProofOnly, navigation }) {
  const ride = useRide(rideId);
  const now = useNow();
  // On a small phone a toast would cover the QR.
  useEffect(dismissToast, []);

  const whyNot = ride ? whyNoProof(ride, session.read()?.deviceId, now) : 'over';
  if (whyNot) return <NoProof {...{ ride, rideId, whyNot, navigation }} />;
  return (
    <Screen header={false} scroll={false}>
      <ScrollView>
        <ProofCard ride={ride} onClose={() => navigation.goBack()} />
        {!isProofOnly && <RideResult ride={ride} onDone={navigation.goBack} />}
      </ScrollView>
    </Screen>
  );
}
