import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../styles/metrics';
import FieldFrame from './FieldFrame';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

/** A box to tick beside `statement`. The children, such as the terms, stand between it and the label. */
export default function CheckField({ control, name, label, statement, children }) {
  const { field, fieldState } = useController({ control, name });
  const checked = Boolean(field.value);
  return (
    <FieldFrame label={label} error={fieldState.error}>
      {children}
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={() => field.onChange(!checked)}
        style={styles.row}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} tone={checked ? 'accent' : 'soft'} size={26} />
        <Text variant="bodyStrong" style={styles.statement}>
          {statement}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET },
  statement: { flex: 1 },
});
