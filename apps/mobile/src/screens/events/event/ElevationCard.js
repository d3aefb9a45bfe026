import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Card from '../../../components/layout/Card';
import Figures from '../../../components/facts/Figures';
import Line from '../../../components/layout/Line';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';

const [WIDTH, HEIGHT, INSET] = [320, 80, 6];
// A flat course must look flat, so the chart never spans less than this.
const LEAST_RANGE_M = 60;

export default function ElevationCard({ course: { profile, elevGainM } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const altitudes = profile.map(([, altM]) => altM);
  const [lowM, highM] = [Math.min(...altitudes), Math.max(...altitudes)];
  const [lengthM] = profile.at(-1);
  const rangeM = Math.max(highM - lowM, LEAST_RANGE_M);
  const line = profile
    .map(([alongM, altM]) => {
      const y = HEIGHT - 2 * INSET - ((altM - lowM) / rangeM) * (HEIGHT - 3 * INSET);
      return `${((alongM / lengthM) * WIDTH).toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('L');

  return (
    <Card>
      <Figures
        figures={[
          { label: t('events.course.climb'), value: format.height(elevGainM) },
          { label: t('events.course.lowest'), value: format.height(lowM) },
          { label: t('events.course.highest'), value: format.height(highM) },
        ]}
      />
      <View accessible role="img" aria-label={t('events.course.profile')} style={styles.chart}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          <Path d={`M0 ${HEIGHT}L${line}V${HEIGHT}Z`} fill={colors.accent} fillOpacity={0.16} />
          <Path
            d={`M${line}`}
            fill="none"
            stroke={colors.accentBright}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <Line spread>
          {[0, 0.5, 1].map((share) => (
            <Text key={share} variant="caption" tone="faint">
              {format.distance(Math.floor((lengthM * share) / 100) * 100)}
            </Text>
          ))}
        </Line>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
});
