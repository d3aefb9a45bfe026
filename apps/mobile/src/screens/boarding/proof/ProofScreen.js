import Proof from './Proof';

export default function ProofScreen({ navigation, route }) {
  return <Proof rideId={route.params.rideId} navigation={navigation} />;
}
