import { zoneOfPlace } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { colors } from '../../../styles/colors';
import { startOfEntry, wordCategory } from './entryWords';

const LARGEST_TYPE = 56;
const NARROWEST_FACE = 210;
// A heavy capital with its spacing is about this share of the type's size.
const LETTER_WIDTH = 0.76;
const PIN_HOLES = [
  { top: 12, left: 12 },
  { top: 12, right: 12 },
  { bottom: 12, left: 12 },
  { bottom: 12, right: 12 },
];

/** The BIB as it is worn: the gold block with the number. It holds no QR, so it is safe to share. */
export default function BibFace({ entry }) {
  const format = useFormat();
  const me = useMe();
  const [width, setWidth] = useState(NARROWEST_FACE);
  const fontSize = Math.min(LARGEST_TYPE, Math.floor(width / (entry.bib.length * LETTER_WIDTH)));

  return (
    <Card solid style={styles.face}>
      {PIN_HOLES.map((place, index) => (
        <View key={index} style={[styles.hole, place]} />
      ))}
      <Text variant="label" tone="onAccentSoft" centered style={styles.clearOfHoles}>
        {entry.event.name}
      </Text>
      <View onLayout={({ nativeEvent }) => setWidth(Math.max(NARROWEST_FACE, nativeEvent.layout.width))}>
        <Text
          testID="bib"
          tone="onAccent"
          centered
          allowFontScaling={false}
          style={[styles.number, { fontSize, lineHeight: fontSize + 10, letterSpacing: fontSize * 0.09 }]}
        >
          {entry.bib}
        </Text>
      </View>
      <Text variant="heading" tone="onAccent" centered>
        {entry.bibName ?? entry.runnerName ?? me.displayName}
      </Text>
      <Text variant="caption" tone="onAccentSoft" centered style={styles.clearOfHoles}>
        {wordCategory(entry, format)} · {format.date(startOfEntry(entry), zoneOfPlace(entry.event))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { gap: 4, paddingVertical: 20 },
  hole: { position: 'absolute', width: 9, height: 9, borderRadius: 5, backgroundColor: colors.page },
  clearOfHoles: { paddingHorizontal: 12 },
  number: { fontWeight: '900', fontVariant: ['tabular-nums'] },
});
