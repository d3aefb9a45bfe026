import { SECOND_MS } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Line from '../../../components/layout/Line';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useRuns } from '../../../context/runs';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { NO_FIGURE, wordDistance } from '../runWords';

const SIGNAL_LOST_MS = 10 * SECOND_MS;
const TONES = { recording: 'good', autoPaused: 'accent', paused: 'accent', searching: 'info' };

function stateOf({ recording, live, heardAt }) {
  if (recording.status === 'paused') return 'paused';
  if (Date.now() - heardAt > SIGNAL_LOST_MS) return 'searching';
  return live.isAutoPaused ? 'autoPaused' : 'recording';
}

export default function LiveFigures() {
  const { t } = useTranslation();
  const format = useFormat();
  const runs = useRuns();
  useNow(SIGNAL_LOST_MS / 2);
  const { distanceM, movingSec, currentPaceSecPerKm, elevGainM } = runs.live;
  const state = stateOf(runs);
  const hasPace = state === 'recording' && currentPaceSecPerKm !== null;
  const figures = [
    ['runs.figures.time', formatDuration(movingSec)],
    ['runs.figures.currentPace', hasPace ? format.pace(currentPaceSecPerKm) : NO_FIGURE],
    ['runs.figures.climb', format.height(elevGainM)],
  ];

  return (
    <View testID="live-figures" style={styles.figures}>
      <View role="status">
        <StatusPill label={t(`runs.recorder.states.${state}`)} tone={TONES[state]} />
      </View>
      <Text tone="accent" variant="hero" centered maxFontSizeMultiplier={1} style={styles.distance}>
        {wordDistance(distanceM, format)}
      </Text>
      <Line wrap gap={8} style={styles.row}>
        {figures.map(([label, value]) => (
          <View key={label} style={styles.figure}>
            <Text variant="heading" style={styles.steady}>
              {value}
            </Text>
            <Text variant="caption" tone="soft" centered>
              {t(label)}
            </Text>
          </View>
        ))}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center', gap: 8 },
  // Read at arm's length, on the move.
  distance: { fontSize: 48, lineHeight: 56, fontVariant: ['tabular-nums'] },
  steady: { fontVariant: ['tabular-nums'] },
  row: { alignSelf: 'stretch', alignItems: 'flex-start' },
  figure: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
});
