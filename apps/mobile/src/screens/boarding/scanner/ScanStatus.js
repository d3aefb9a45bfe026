import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Icon from '../../../components/basics/Icon';
import Line from '../../../components/layout/Line';
import Text from '../../../components/basics/Text';
import { useRides } from '../../../context/rides';
import { useOnline } from '../../../hooks/useOnline';
import { needsChoice } from '../../../hooks/useScanner';
import { describeError } from '../../../services/wording/language';
import { colors, inks } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';

const REFUSAL_SHOWN_MS = 8000;

/** The one line over the camera: what to do, that a scan is under way, or why a code was refused. */
export default function ScanStatus({ busy, outcome, dismiss, isFilming }) {
  const { t } = useTranslation();
  const online = useOnline();
  const isQueued = useRides((rides) => rides.queued !== null);
  const offlineWords = isQueued ? 'onePending' : 'aimOffline';
  const refusal = needsChoice(outcome) ? null : outcome;

  const clear = useEffectEvent(dismiss);
  useEffect(() => {
    if (!refusal || !isFilming) return undefined;
    const timer = setTimeout(clear, REFUSAL_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [refusal, isFilming]);

  if (refusal) {
    return (
      <Line key="refusal" role="alert" gap={8} style={[styles.line, styles.refused]}>
        <Icon name="alert-circle" tone="onAccent" size={20} />
        <Text variant="bodyStrong" tone="onAccent" style={styles.words}>
          {describeError(refusal)}
        </Text>
      </Line>
    );
  }
  if (!busy && !isFilming) return null;
  return (
    <Line role="status" gap={8} style={styles.line}>
      {busy && <ActivityIndicator aria-hidden color={inks.accent} />}
      {!busy && !online && <Icon name="cloud-offline-outline" tone="info" size={20} />}
      <Text variant="bodyStrong" style={styles.words}>
        {t(`boarding.scan.${busy ? 'boarding' : online ? 'aim' : offlineWords}`)}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.panel,
  },
  refused: { backgroundColor: inks.bad },
  words: { flexShrink: 1 },
});
