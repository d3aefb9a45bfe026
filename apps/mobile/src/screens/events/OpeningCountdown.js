import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Text from '../../components/basics/Text';
import { useCountdown } from '../../hooks/useCountdown';

/** Counts down to the opening of registration, then has the event read again. */
export default function OpeningCountdown({ event, ...text }) {
  const { t } = useTranslation();
  const left = useCountdown(event.registrationOpensAt, 'events');
  return (
    <Text role="timer" variant="bodyStrong" tone="accent" style={styles.countdown} {...text}>
      {t('events.detail.opensIn', { left })}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
