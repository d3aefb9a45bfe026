import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { tints } from '../../styles/colors';
import { radii, TOUCH_TARGET } from '../../styles/metrics';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

/** Marks what is on screen with its age while it cannot be fetched again. */
export default function AgeNote({ query }) {
  const online = useOnline();
  return online && !query.isError ? null : <Note query={query} online={online} />;
}

function Note({ query, online }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  useNow();
  // react-query stamps a read with the phone's own clock.
  const age = format.span(Date.now() - query.dataUpdatedAt);
  const offline = !online || query.error?.code === 'no_connection';

  return (
    <Touchable onPress={() => query.refetch()} style={[styles.note, isLarge && styles.stacked]}>
      {!isLarge && <Icon name="cloud-offline-outline" tone="info" size={18} />}
      <Text variant="caption" style={!isLarge && styles.words}>
        {t(offline ? 'common.offlineSince' : 'common.staleSince', { age })}
      </Text>
      <Text variant="bodyStrong" tone="info">
        {t('common.retry')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.field,
    backgroundColor: tints.info,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  words: { flex: 1 },
});
