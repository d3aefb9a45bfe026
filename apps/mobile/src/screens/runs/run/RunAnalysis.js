import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import ProfileChart from './ProfileChart';
import Splits from './Splits';

/** Splits, and a chart of each thing that was measured along the way. */
export default function RunAnalysis({ run }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { profile } = run;
  const bpm = (rate) => t('runs.bpm', { rate: Math.round(rate) });

  return (
    <>
      <Splits splits={format.units === 'mi' ? run.mileSplits : run.splits} />
      <ProfileChart
        title={t('runs.charts.pace')}
        summary={t('runs.charts.average', { value: format.pace(run.avgPaceSecPerKm) })}
        {...{
          profile,
          field: 'paceSecPerKm',
          word: format.paceFigure,
          wordInFull: format.pace,
          leastRange: 60,
        }}
        tone="accent"
        isLowOnTop
      />
      <ProfileChart
        title={t('runs.charts.elevation')}
        summary={t('runs.charts.gain', { value: format.height(run.elevGainM) })}
        {...{ profile, field: 'altM', word: format.height, leastRange: 40 }}
        tone="good"
      />
      <ProfileChart
        title={t('runs.charts.heartRate')}
        summary={t('runs.charts.averageAndMost', { value: bpm(run.avgHr), most: bpm(run.maxHr) })}
        {...{ profile, field: 'hr', word: Math.round, wordInFull: bpm, leastRange: 20 }}
        tone="bad"
      />
    </>
  );
}
