import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Screen from '../../../components/frame/Screen';
import { useRuns } from '../../../context/runs';
import { useLocationAccess } from '../../../hooks/useLocationAccess';
import { colors } from '../../../styles/colors';
import { gutters, radii } from '../../../styles/metrics';
import BeforeStart from './BeforeStart';
import LiveFigures from './LiveFigures';
import LiveMap from './LiveMap';
import LocationExplainer from './LocationExplainer';
import RecorderControls from './RecorderControls';
import RecorderNotices from './RecorderNotices';

/** The map under a panel. Leaving the screen does not stop a run. */
export default function RecorderScreen() {
  const { t } = useTranslation();
  const location = useLocationAccess();
  const status = useRuns((runs) => runs.recording?.status);
  const obstacle = location.access?.obstacle;
  const explainer = obstacle && <LocationExplainer obstacle={obstacle} askForLocation={location.ask} />;

  return (
    <Screen title={t('runs.recorder.title')} bell={false} scroll={false}>
      <View style={styles.stage}>{location.access && (explainer || <LiveMap />)}</View>
      {/* A run that has begun can be finished without the permission. */}
      {location.access && (status || !obstacle) && (
        <View style={styles.panel}>
          <ScrollView contentContainerStyle={styles.readings}>
            <RecorderNotices location={location} />
            {status ? <LiveFigures /> : <BeforeStart />}
          </ScrollView>
          <RecorderControls status={status} canRecord={!obstacle} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 120 },
  panel: {
    flexShrink: 1,
    gap: 16,
    padding: gutters.form,
    paddingBottom: gutters.list,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.panel,
  },
  readings: { gap: 16 },
});
