import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import Row from '../layout/Row';
import Text from '../basics/Text';

/** A line of any ledger: a Row that ends in a signed `amount` over a `note`, such as the balance after. */
export default function LedgerRow({ amount, amountTone, note, noteTone = 'soft', ...row }) {
  const isLarge = useLargeText();
  return (
    <Row
      {...row}
      trailing={
        <View style={isLarge ? styles.below : styles.beside}>
          <Text variant="bodyStrong" tone={amountTone} style={styles.figure}>
            {amount}
          </Text>
          {Boolean(note) && (
            <Text variant="caption" tone={noteTone} style={styles.figure}>
              {note}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  beside: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: 12,
    width: '100%',
  },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
