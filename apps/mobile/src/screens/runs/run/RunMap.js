import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RouteMap from '../../../components/map/RouteMap';
import Text from '../../../components/basics/Text';
import { legsOf } from '../runWords';

/** With `marksEnds` off, the route has been cut, and where it begins is not where the run did. */
export default function RunMap({ route, marksEnds = true, note }) {
  const { t } = useTranslation();
  const legs = legsOf(route);
  const ends = marksEnds && legs.length > 0 ? { start: legs[0][0], finish: legs.at(-1).at(-1) } : {};
  const pins = Object.entries(ends).map(([end, place]) => ({
    ...place,
    major: true,
    name: t(`runs.ends.${end}`),
  }));
  return (
    <View style={styles.map}>
      <RouteMap label={t('runs.route')} legs={legs} pins={pins} />
      {Boolean(note) && (
        <Text variant="caption" tone="soft" centered>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { gap: 8 } });
