import { ScrollView, StyleSheet } from 'react-native';
import { gutters } from '../../styles/metrics';

/** Cards in a line that slides to the screen's edge, past the gutter. */
export default function Shelf({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.cards}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -gutters.list },
  cards: { gap: 12, paddingHorizontal: gutters.list },
});
