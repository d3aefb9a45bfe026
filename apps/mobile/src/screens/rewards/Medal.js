import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/basics/Icon';
import { colors, fades, tints } from '../../styles/colors';
import { radii } from '../../styles/metrics';

/** A badge's icon in a ring: gold once earned, grey until then. */
export default function Medal({ icon, isLocked, size = 56 }) {
  return (
    <View style={[styles.ring, { width: size, height: size }, isLocked && styles.locked]}>
      <LinearGradient colors={isLocked ? [colors.control, colors.control] : fades.accent} style={styles.face}>
        <Icon
          name={isLocked ? `${icon}-outline` : icon}
          tone={isLocked ? 'faint' : 'onAccent'}
          size={size * 0.42}
        />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 3,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.accent,
    backgroundColor: tints.accent,
  },
  locked: { borderStyle: 'dashed', borderColor: colors.hairlineStrong, backgroundColor: 'transparent' },
  face: { flex: 1, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
