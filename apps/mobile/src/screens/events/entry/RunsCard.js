import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Figures from '../../../components/facts/Figures';
import ProgressBar from '../../../components/facts/ProgressBar';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { howRunsCount } from '../eventWords';
import { figuresOfResult } from './entryWords';

/** What the runner's recorded runs have come to before a finish, and the way to record another. */
export default function RunsCard({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { event, category, phoneResult } = entry;
  const isOn = event.status === 'under_way';
  const isChallenge = event.kind === 'challenge';
  // Distance run is cut to 10 m, so what is left is raised to it, and the two add up.
  const leftM = Math.ceil((category.distanceM - phoneResult) / 10) * 10;
  if (phoneResult === null && (!isOn || event.officiallyTimed)) return null;

  return (
    <Card label={t('events.runs.title')} testID="entry-runs">
      {phoneResult !== null && <Figures figures={figuresOfResult(entry, t, format)} />}
      {isChallenge && (
        <>
          <ProgressBar share={phoneResult / category.distanceM} label={t('events.runs.progress')} />
          <Text variant="bodyStrong">
            {t('events.runs.toGo', {
              left: format.distance(leftM, { decimals: 2 }),
              goal: format.distance(category.distanceM),
            })}
          </Text>
        </>
      )}
      {(isOn || event.officiallyTimed) && (
        <Text variant="caption" tone="soft">
          {t(`events.runs.${howRunsCount(event)}.help`)}
        </Text>
      )}
      {isOn && !event.officiallyTimed && (
        <Button icon="play" label={t('events.runs.record')} onPress={() => navigation.navigate('Recorder')} />
      )}
    </Card>
  );
}
