import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconDisc from '../../../components/basics/IconDisc';
import MapCanvas from '../../../components/map/MapCanvas';
import Text from '../../../components/basics/Text';
import { useRuns } from '../../../context/runs';
import { useLargeText } from '../../../hooks/useLargeText';
import { gutters } from '../../../styles/metrics';
import { legsOf } from '../runWords';

/** The route so far, with a dot where the runner is. It fills the room that the panel leaves. */
export default function LiveMap() {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  const isLarge = useLargeText();
  const legs = legsOf(useRuns((runs) => runs.live?.route) ?? []);

  return (
    <View style={styles.room} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {legs.length === 0 ? (
        <View style={styles.waiting}>
          <IconDisc name="navigate-outline" size={56} />
          {!isLarge && (
            <Text tone="soft" centered>
              {t('runs.recorder.noRouteYet')}
            </Text>
          )}
        </View>
      ) : (
        <View accessible role="img" aria-label={t('runs.route')} style={styles.map}>
          {height > 0 && (
            <MapCanvas follows legs={legs} pins={[]} chosenPin={legs.at(-1).at(-1)} height={height} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  map: { position: 'absolute', inset: 0 },
  waiting: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: gutters.form,
  },
});
