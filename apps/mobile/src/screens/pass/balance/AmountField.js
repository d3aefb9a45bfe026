import { parseIdr } from '@bus-ticket-running/rules';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Chips from '../../../components/forms/Chips';
import Text from '../../../components/basics/Text';
import TextField from '../../../components/forms/TextField';
import { useFormat } from '../../../hooks/useFormat';

/** A large rupiah field over its `presets` ({ value, label? }). The form's value is the text as typed. */
export default function AmountField({ control, name, label, presetsLabel, presets, ...input }) {
  const format = useFormat();
  const { field } = useController({ control, name });
  return (
    <View style={styles.amount}>
      <TextField
        control={control}
        name={name}
        label={label}
        placeholder="0"
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={30}
        selectTextOnFocus
        before={
          <Text variant="heading" tone="soft">
            Rp
          </Text>
        }
        style={styles.figure}
        {...input}
      />
      {presets.length > 0 && (
        <Chips
          layout="fill"
          label={presetsLabel}
          options={presets.map((preset) => ({ label: format.count(preset.value), ...preset }))}
          value={parseIdr(field.value)}
          onChange={(amountIdr) => field.onChange(format.count(amountIdr))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { gap: 12 },
  figure: { minHeight: 64, fontSize: 30, fontWeight: '800' },
});
