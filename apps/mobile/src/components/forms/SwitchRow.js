import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, inks } from '../../styles/colors';
import Row from '../layout/Row';

const TRACK = { true: colors.accent, false: colors.fieldEdge };

/** A `Row` that is on or off. The whole row is the control, and the switch only shows its state. */
export default function SwitchRow({ value, onChange, ...row }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden inert style={{ pointerEvents: 'none' }}>
          <Switch value={value} color={inks.plain} thumbColor={inks.plain} trackColor={TRACK} />
        </View>
      }
      {...row}
    />
  );
}
