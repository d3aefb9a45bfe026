import { StyleSheet, View } from 'react-native';
import { tints } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import Icon from './Icon';

export default function IconDisc({ name, tone = 'accent', size = 40 }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tints[tone] }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
