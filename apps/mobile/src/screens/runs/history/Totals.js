import { startOfDate } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Figures from '../../../components/facts/Figures';
import IconButton from '../../../components/buttons/IconButton';
import Line from '../../../components/layout/Line';
import Tabs from '../../../components/layout/Tabs';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useHomeZone } from '../../../hooks/useMe';
import { colors } from '../../../styles/colors';
import { wordDistance } from '../runWords';

const BAR_HEIGHTS = { least: 3, most: 56 };

/** One week's or month's totals, over a bar for each of the last twelve. */
export default function Totals({ stats }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const [{ kind, back }, show] = useState({ kind: 'weeks', back: 0 });
  const periods = stats[kind];
  const { from, runs, distanceM, movingSec, elevGainM } = periods[back];
  const mostM = Math.max(1, ...periods.map((period) => period.distanceM));
  const name =
    kind === 'weeks'
      ? t('runs.history.weekOf', { date: format.date(startOfDate(from, zone), zone) })
      : format.month(from.slice(0, 7));
  const step = (icon, label, to) => (
    <IconButton icon={icon} label={label} disabled={!periods[to]} onPress={() => show({ kind, back: to })} />
  );

  return (
    <Card testID="totals" style={styles.card}>
      <Tabs
        options={['weeks', 'months'].map((value) => ({ value, label: t(`runs.history.${value}`) }))}
        value={kind}
        onChange={(value) => show({ kind: value, back: 0 })}
      />
      <Line gap={0}>
        {step('chevron-back', t('runs.history.earlier'), back + 1)}
        <View role="status" style={styles.period}>
          <Text variant="caption" tone="soft" centered>
            {name}
          </Text>
          <Text variant="title" tone="accent" centered>
            {wordDistance(distanceM, format)}
          </Text>
        </View>
        {step('chevron-forward', t('runs.history.later'), back - 1)}
      </Line>
      <View aria-hidden style={styles.bars}>
        {periods.map((period, index) => (
          <View
            key={period.from}
            style={[
              styles.bar,
              index === back && styles.chosen,
              { height: Math.max(BAR_HEIGHTS.least, (BAR_HEIGHTS.most * period.distanceM) / mostM) },
            ]}
          />
        ))}
      </View>
      <Figures
        figures={[
          { label: t('runs.figures.runs'), value: format.count(runs) },
          { label: t('runs.figures.time'), value: formatDuration(movingSec) },
          { label: t('runs.figures.climb'), value: format.height(elevGainM) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  period: { flex: 1 },
  // The latest comes first, and stands on the right.
  bars: { flexDirection: 'row-reverse', alignItems: 'flex-end', gap: 6, height: BAR_HEIGHTS.most },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.hairlineStrong },
  chosen: { backgroundColor: colors.accent },
});
