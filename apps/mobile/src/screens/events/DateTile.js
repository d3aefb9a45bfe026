import { zoneOfPlace } from '@bus-ticket-running/rules';
import { formatInZone } from '@bus-ticket-running/text';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors } from '../../styles/colors';

/** An event's first day at the venue, as a calendar's leaf. The words beside it say the date in full. */
export default function DateTile({ event }) {
  const { language } = useFormat();
  const part = (pattern) => formatInZone(event.startsAt, zoneOfPlace(event), language, pattern);
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="tag" tone="accent" maxFontSizeMultiplier={1.2}>
        {part('MMM')}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {part('D')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 4,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.page,
  },
});
