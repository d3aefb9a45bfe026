import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import EmptyState from '../../../components/states/EmptyState';
import { ask } from '../../../context/overlays';
import { locationAccess } from '../../../services/location/locationAccess';

/** Stands where the map would: why a run cannot be recorded, and the way to Settings. */
export default function LocationExplainer({ obstacle, askForLocation }) {
  const { t } = useTranslation();

  async function explainBrowserSettings() {
    const isDone = await ask({
      title: t('runs.location.browser.title'),
      message: t('runs.location.browser.message'),
      confirmLabel: t('common.retry'),
      cancelLabel: t('common.close'),
    });
    if (isDone) askForLocation();
  }

  const settings = {
    label: t('runs.location.openSettings'),
    onPress: () => (locationAccess.openSettings ?? explainBrowserSettings)(obstacle),
  };
  const canAsk = obstacle === 'unasked';

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon="location-outline"
        title={t(`runs.location.${obstacle}.title`)}
        message={t(`runs.location.${obstacle}.message`)}
        action={canAsk ? { label: t('runs.location.allow'), onPress: askForLocation } : settings}
      />
      {canAsk && <Button kind="quiet" {...settings} style={styles.second} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  second: { alignSelf: 'center', marginTop: -32 },
});
