import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/basics/Icon';
import Line from '../../../components/layout/Line';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { TOUCH_TARGET } from '../../../styles/metrics';
import { useLike } from './useLike';

function Count({ icon, tone = 'soft', count, label, onPress }) {
  const format = useFormat();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={onPress}
      style={styles.count}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="bodyStrong" tone={tone}>
        {format.count(count)}
      </Text>
    </Frame>
  );
}

export default function Reactions({ post, onComment }) {
  const { t } = useTranslation();
  const { isLiked, likeCount, toggle } = useLike(post);
  return (
    <Line gap={4} style={styles.line}>
      <Count
        icon={isLiked ? 'heart' : 'heart-outline'}
        tone={isLiked ? 'accent' : 'soft'}
        count={likeCount}
        label={t(isLiked ? 'community.post.unlike' : 'community.post.like', { total: likeCount })}
        onPress={toggle}
      />
      <Count
        icon="chatbubble-outline"
        count={post.commentCount}
        label={t('community.post.comments', { total: post.commentCount })}
        onPress={onComment}
      />
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: -8, marginBottom: -10, marginLeft: -8 },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 64,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
  },
});
