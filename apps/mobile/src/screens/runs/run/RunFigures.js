import { RUN_ARRIVAL_DAYS, RUN_POINTS_PER_DAY } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/layout/Card';
import Divider from '../../../components/layout/Divider';
import Figures from '../../../components/facts/Figures';
import Line from '../../../components/layout/Line';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { figuresOfRun, wordDistance, wordStart } from '../runWords';

/** Whatever makes the figures or the points other than the reader expects. */
const notesOn = (run, t) =>
  [
    run.isCut && t('runs.cutFigures'),
    run.hasRoute === false && t('runs.noRoute'),
    run.noFixSec > 0 && t('runs.noFix', { time: formatDuration(run.noFixSec) }),
    run.isOwn && run.isTooFast && t('runs.tooFast'),
    run.whyFewerPoints &&
      t(`runs.fewerPoints.${run.whyFewerPoints}`, { most: RUN_POINTS_PER_DAY, days: RUN_ARRIVAL_DAYS }),
  ].filter(Boolean);

export default function RunFigures({ run }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { pointsEarned, bests = [] } = run;
  const notes = notesOn(run, t);

  return (
    <Card testID="run-figures">
      <Text variant="caption" tone="soft">
        {[!run.isOwn && run.runnerName, wordStart(run, format)].filter(Boolean).join(' · ')}
      </Text>
      <Line spread wrap style={styles.distance}>
        <Text variant="hero" tone="accent">
          {wordDistance(run.distanceM, format)}
        </Text>
        {pointsEarned > 0 && <StatusPill tone="good" label={t('runs.points', { count: pointsEarned })} />}
      </Line>
      <Divider />
      <Figures figures={figuresOfRun(run, t, format)} />
      {(bests.length > 0 || notes.length > 0) && <Divider />}
      {bests.length > 0 && (
        <Text variant="bodyStrong" tone="accent">
          {t('runs.holdsBests', { names: bests.map((name) => t(`runs.bests.${name}`)).join(', ') })}
        </Text>
      )}
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="soft">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ distance: { marginTop: -8 } });
