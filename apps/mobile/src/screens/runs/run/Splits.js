import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Line from '../../../components/layout/Line';
import Section from '../../../components/layout/Section';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';
import { NO_FIGURE } from '../runWords';

// Distances are whole metres, so a full mile may come out one short.
const isWhole = (split, format) => split.distanceM >= Math.floor(format.unitM);

/** A row for each kilometre or mile, with a bar as long as it was fast. */
export default function Splits({ splits }) {
  const { t } = useTranslation();
  const format = useFormat();
  const fastest = Math.min(...splits.map((split) => split.paceSecPerKm));
  const has = (field) => splits.some((split) => split[field] !== null);
  const columns = [
    {
      label: format.units,
      word: (split, index) => (isWhole(split, format) ? index + 1 : format.distanceFigure(split.distanceM)),
      tone: 'soft',
    },
    { label: t('runs.splits.pace'), word: (split) => format.paceFigure(split.paceSecPerKm), hasBar: true },
    has('elevChangeM') && {
      label: t('runs.splits.elevation'),
      word: ({ elevChangeM }) =>
        `${['−', '', '+'][Math.sign(elevChangeM) + 1]}${format.height(Math.abs(elevChangeM))}`,
      tone: 'soft',
      style: styles.trailing,
    },
    has('avgHr') && {
      label: t('runs.splits.heartRate'),
      word: (split) => split.avgHr ?? NO_FIGURE,
      tone: 'soft',
      style: styles.trailing,
    },
  ].filter(Boolean);

  const row = (cellRole, words, bar) =>
    columns.map((column) => (
      <Line key={column.label} role={cellRole} gap={8} style={column.hasBar && styles.paceCell}>
        {words(column)}
        {column.hasBar && <View style={styles.track}>{bar}</View>}
      </Line>
    ));

  return (
    <Section title={t('runs.splits.title')}>
      <Card role="table" aria-label={t('runs.splits.title')} style={styles.table}>
        <Line role="row" gap={4}>
          {row('columnheader', ({ label, style }) => (
            <Cell variant="tag" tone="faint" style={style}>
              {label}
            </Cell>
          ))}
        </Line>
        {splits.map((split, index) => (
          <Line key={index} role="row" gap={4}>
            {row(
              'cell',
              ({ word, tone, style }) => (
                <Cell tone={tone} style={style}>
                  {word(split, index)}
                </Cell>
              ),
              <View style={[styles.bar, { width: `${(100 * fastest) / split.paceSecPerKm}%` }]} />,
            )}
          </Line>
        ))}
      </Card>
    </Section>
  );
}

const Cell = ({ style, ...rest }) => (
  <Text maxFontSizeMultiplier={1.2} style={[styles.cell, style]} {...rest} />
);

const styles = StyleSheet.create({
  table: { gap: 8 },
  cell: { minWidth: 42, fontVariant: ['tabular-nums'] },
  trailing: { minWidth: 52, textAlign: 'right' },
  paceCell: { flex: 1 },
  track: { flex: 1 },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
});
