import { CODE_LENGTH } from '@bus-ticket-running/contract';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import FieldFrame from '../forms/FieldFrame';
import Text from '../basics/Text';
import { colors, inks, tints } from '../../styles/colors';

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

/** Six boxes over one real field, so that paste, autofill and screen readers all work. */
export default function CodeField({ control, name, label, onComplete }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function change(typed) {
    const digits = typed.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== value) onComplete();
  }

  return (
    <FieldFrame label={label} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {PLACES.map((place) => (
            <View
              key={place}
              style={[
                styles.box,
                place < value.length && styles.filled,
                place === value.length && styles.next,
                error && styles.wrong,
              ]}
            >
              <Text variant="title" tone={error ? 'bad' : 'accent'}>
                {value[place]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={change}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          autoFocus
          caretHidden
          style={styles.field}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.panel,
  },
  filled: { borderColor: colors.accent, backgroundColor: tints.accent },
  next: { borderColor: colors.accentBright, borderWidth: 2 },
  wrong: { borderColor: inks.bad, backgroundColor: tints.bad },
  // iOS gives no touches, and so no paste menu, to a view that is wholly clear.
  field: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
