import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Loaded from '../../components/states/Loaded';
import { gutters } from '../../styles/metrics';

/** Shown between signing in and the first copy of the profile. */
export default function OpeningScreen({ query }) {
  return (
    <SafeAreaView style={styles.page}>
      <Loaded query={query} skeleton={[56, 170, 64, 96]}>
        {() => null}
      </Loaded>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: gutters.list },
});
