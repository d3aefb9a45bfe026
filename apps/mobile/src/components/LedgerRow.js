import { StyleSheet, View } from 'react-native';
import Row from './Row';
import Text from './Text';

/** A line of any ledger: a Row that ends in a signed `amount` over a `note`, such as the balance after. */
export default function LedgerRow({ amount, amountTone, note, noteTone = 'soft', ...row }) {
  return (
    <Row
      {...row}
      trailing={
        <View style={styles.figures}>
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
  figures: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
