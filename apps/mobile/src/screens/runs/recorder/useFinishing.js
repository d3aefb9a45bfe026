import { isTooShort, MIN_RUN_M, MIN_RUN_SEC, zoneOfCity } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ask } from '../../../context/overlays';
import { discardRun, finishRun } from '../../../context/recorder';
import { useRuns } from '../../../context/runs';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { partOfDay } from '../../../utils/partOfDay';

/** The two ways to end a run. Each asks first, and the run goes on while it asks. */
export function useFinishing() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { city } = useMe();
  const cancelLabel = t('runs.finish.goOn');

  async function askToDiscard(title, message) {
    const confirmLabel = t('common.discard');
    if (await ask({ title, message, confirmLabel, cancelLabel, destructive: true })) await discardRun();
  }

  const describe = (startedMs) => ({
    city,
    title: t(`runs.titles.${partOfDay(startedMs, zoneOfCity(city))}`),
  });

  async function finish() {
    const { live, visibility } = useRuns.getState();
    if (isTooShort(live)) {
      const least = { distance: format.distance(MIN_RUN_M), seconds: MIN_RUN_SEC };
      return askToDiscard(t('runs.finish.tooShortTitle'), t('runs.finish.tooShort', least));
    }
    const agreed = await ask({
      title: t('runs.finish.title'),
      facts: [{ label: t('runs.visibility.label'), value: t(`runs.visibility.${visibility}`) }],
      confirmLabel: t('runs.finish.save'),
      cancelLabel,
    });
    if (agreed) navigation.replace('Run', { runId: await finishRun(describe) });
  }

  return {
    finish,
    discard: () => askToDiscard(t('runs.finish.discardTitle'), t('runs.finish.discardMessage')),
  };
}
