import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Card from '../../../components/layout/Card';
import Line from '../../../components/layout/Line';
import Section from '../../../components/layout/Section';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { colors, inks } from '../../../styles/colors';
import { wordDistance } from '../runWords';
import ChartCursor from './ChartCursor';

const [WIDTH, HEIGHT, INSET] = [280, 110, 8];
const SHARES = [0, 0.5, 1];

/**
 * One `field` of a run's profile over its distance, or nothing if it was not measured.
 * The scale spans `leastRange` or more, so that a steady run looks steady.
 * `word` writes a value on the scale, and `wordInFull` the one under the runner's finger.
 */
export default function ProfileChart({
  title,
  summary,
  profile,
  field,
  word,
  wordInFull = word,
  leastRange,
  tone,
  isLowOnTop,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [pointedShare, setPointedShare] = useState(null);
  const samples = profile.filter((sample) => sample[field] !== null);
  if (samples.length < 2) return null;

  const values = samples.map((sample) => sample[field]);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const reach = (Math.max(high - low, leastRange) / 2) * (isLowOnTop ? -1 : 1);
  const top = (low + high) / 2 + reach;
  const lengthM = profile.at(-1).distanceM;
  const xOf = (sample) => ((sample.distanceM / lengthM) * WIDTH).toFixed(1);
  const yOf = (share) => (INSET + share * (HEIGHT - 2 * INSET)).toFixed(1);
  const line = samples
    .map((sample) => `${xOf(sample)} ${yOf((top - sample[field]) / (2 * reach))}`)
    .join('L');
  const pointed =
    pointedShare !== null &&
    (samples.find(({ distanceM }) => distanceM >= pointedShare * lengthM) ?? samples.at(-1));

  return (
    <Section title={title}>
      <Card>
        <Text variant="bodyStrong" tone={pointed ? tone : 'plain'}>
          {pointed
            ? t('runs.charts.at', {
                value: wordInFull(pointed[field]),
                distance: wordDistance(pointed.distanceM, format),
              })
            : summary}
        </Text>
        <Line
          accessible
          role="img"
          aria-label={`${title}: ${word(low)}–${word(high)}`}
          gap={8}
          style={styles.chart}
        >
          <View style={styles.scale}>
            {SHARES.map((share) => (
              <Mark key={share}>{word(top - 2 * reach * share)}</Mark>
            ))}
          </View>
          <View style={styles.plot}>
            <ChartCursor onPoint={setPointedShare}>
              <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
                <Path
                  d={SHARES.map((share) => `M0 ${yOf(share)}H${WIDTH}`).join('')}
                  stroke={colors.hairline}
                />
                <Path
                  d={`M${xOf(samples[0])} ${HEIGHT}L${line}V${HEIGHT}Z`}
                  fill={inks[tone]}
                  fillOpacity={0.14}
                />
                <Path d={`M${line}`} fill="none" stroke={inks[tone]} strokeWidth={2} strokeLinejoin="round" />
              </Svg>
            </ChartCursor>
            <Line spread>
              {SHARES.map((share) => (
                <Mark key={share}>
                  {format.distance(lengthM * share, { decimals: lengthM < format.unitM ? 2 : 1 })}
                </Mark>
              ))}
            </Line>
          </View>
        </Line>
      </Card>
    </Section>
  );
}

const Mark = (props) => <Text variant="caption" tone="faint" maxFontSizeMultiplier={1.3} {...props} />;

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  scale: { height: HEIGHT, minWidth: 36, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, gap: 4 },
});
