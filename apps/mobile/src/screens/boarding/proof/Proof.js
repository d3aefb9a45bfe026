import { NETWORK_CODES } from '@bus-ticket-running/rules';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import Screen from '../../../components/frame/Screen';
import { dismissToast } from '../../../context/overlays';
import { useNow } from '../../../hooks/useNow';
import { useRide } from '../../../hooks/useRide';
import { session } from '../../../services/server/session';
import { whyNoProof } from '../../../utils/rides';
import NoProof from './NoProof';
import ProofCard from './ProofCard';
import RideResult from '../outcome/RideResult';

// Its id is as long as a trip's, so that the QR has its real size.
const BLANK_RIDE = {
  id: '0'.repeat(36),
  isBlank: true,
  status: 'paid',
  networkCode: NETWORK_CODES[0],
  routeCode: '',
  companions: 0,
  fareIdr: 0,
  boardedAt: 0,
};

/**
 * A ride's proof of boarding and, unless `isProofOnly`, its result under it. It needs no signal.
 * With no `rideId` it is a blank, which the caller keeps hidden.
 */
export default function Proof({ rideId, isProofOnly, navigation }) {
  const known = useRide(rideId ?? BLANK_RIDE.id);
  const ride = rideId ? known : BLANK_RIDE;
  const now = useNow();
  // On a small phone a toast would cover the QR.
  useEffect(dismissToast, []);

  const whyNot = rideId && (ride ? whyNoProof(ride, session.read()?.deviceId, now) : 'over');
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
