import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../styles/metrics';
import Icon from '../basics/Icon';
import Touchable from '../basics/Touchable';

export default function IconButton({ icon, label, tone, children, style, ...rest }) {
  return (
    <Touchable aria-label={label} style={[styles.target, rest.disabled && styles.disabled, style]} {...rest}>
      <Icon name={icon} tone={tone} size={24} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.25 },
});
