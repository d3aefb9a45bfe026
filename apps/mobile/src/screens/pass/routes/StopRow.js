import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { colors, inks } from '../../../styles/colors';
import { radii, TOUCH_TARGET } from '../../../styles/metrics';

/** A stop on the route's line, with the routes that one can change to there. */
export default function StopRow({ stop, otherRoutes, first, last, chosen, ...touchable }) {
  const { t } = useTranslation();
  const end = first || last;
  return (
    <Touchable style={styles.row} {...touchable}>
      <View style={styles.rail}>
        <View style={[styles.track, first && styles.hidden]} />
        <View style={[styles.dot, end && styles.end, chosen && styles.chosen]} />
        <View style={[styles.track, last && styles.hidden]} />
      </View>
      <View style={styles.words}>
        <Text variant={end || chosen ? 'bodyStrong' : 'body'} tone={chosen ? 'info' : 'plain'}>
          {stop.name}
        </Text>
        {otherRoutes.length > 0 && (
          <Text variant="caption" tone="soft">
            {t('pass.routes.changeTo', { routes: otherRoutes.join(', ') })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, minHeight: TOUCH_TARGET },
  rail: { width: 16, alignItems: 'center' },
  track: { flex: 1, width: 2, backgroundColor: colors.accent },
  hidden: { opacity: 0 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.accent },
  end: { width: 14, height: 14, borderColor: inks.plain, backgroundColor: inks.plain },
  chosen: { width: 16, height: 16, borderColor: inks.plain, backgroundColor: inks.info },
  words: { flex: 1, justifyContent: 'center', paddingVertical: 8 },
});
