import { formatDuration } from '@bus-ticket-running/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { colors, tints } from '../../../styles/colors';
import { radii, TOUCH_TARGET } from '../../../styles/metrics';
import FollowButton from '../../community/people/FollowButton';

const MEDALS = { 1: colors.accentBright, 2: '#C9CCD6', 3: '#D9A074' };

/** A result, and under it a race's pace or how much of a challenge's goal it is. */
function wordResult({ value, isRough }, kind, distanceM, t, format) {
  if (kind === 'race') return [formatDuration(value), format.pace(value / (distanceM / 1000))];
  const percent = Math.floor((100 * value) / distanceM);
  return [
    isRough ? `${format.distance(value, { decimals: 0 })}+` : format.distance(value, { decimals: 2 }),
    percent >= 100 ? t('events.statuses.finished') : `${percent}%`,
  ];
}

export default function RankRow({ entry, kind, distanceM, isOwn }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  const name = entry.displayName ?? t('events.board.unnamed');
  const medal = MEDALS[entry.rank];
  const [result, note] = wordResult(entry, kind, distanceM, t, format);
  const mainFigure = (
    <Text variant="strong" tone={isOwn ? 'accent' : 'plain'} style={styles.figure}>
      {result}
    </Text>
  );

  return (
    <View testID="rank" style={[styles.row, isOwn && styles.own]}>
      <View style={[styles.rank, medal && { backgroundColor: medal }]}>
        <Text variant="bodyStrong" tone={medal ? 'onAccent' : 'plain'} style={styles.figure}>
          {format.count(entry.rank)}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={isOwn ? 1 : 2}>
          {name}
        </Text>
        {isLarge && mainFigure}
        <Text variant="caption" tone="soft">
          {entry.bib} · {t(`events.board.sources.${entry.source}`)}
        </Text>
      </View>
      {!isLarge && (
        <View style={styles.result}>
          {mainFigure}
          <Text variant="caption" tone="soft" style={styles.figure}>
            {note}
          </Text>
        </View>
      )}
      {isOwn ? (
        <Text variant="tag" tone="accent" centered maxFontSizeMultiplier={1} style={styles.buttonRoom}>
          {t('events.board.you')}
        </Text>
      ) : !entry.canFollow ? (
        <View style={styles.buttonRoom} />
      ) : (
        <FollowButton
          size="icon"
          person={{ id: entry.userId, displayName: name, isFollowed: entry.isFollowed }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: 4,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  own: { borderColor: colors.accent, backgroundColor: tints.accent },
  rank: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  words: { flex: 1, paddingHorizontal: 8 },
  result: { alignItems: 'flex-end', paddingRight: 2 },
  figure: { fontVariant: ['tabular-nums'] },
  buttonRoom: { width: TOUCH_TARGET },
});
