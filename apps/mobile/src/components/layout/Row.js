import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import Icon from '../basics/Icon';
import IconDisc from '../basics/IconDisc';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

/**
 * An icon (or `leading`), a title over a subtitle, then `trailing` or, if it can be tapped, a chevron.
 * Large text takes the icon's place, and pushes a wide `trailing` to a line of its own.
 */
export default function Row({
  icon,
  tone = 'accent',
  leading,
  title,
  titleTone,
  subtitle,
  trailing,
  onPress,
  ...rest
}) {
  const isLarge = useLargeText();
  const Frame = onPress ? Touchable : View;
  const hasChevron = onPress && !(isLarge && leading);
  const content = (
    <>
      <View style={[styles.words, isLarge && styles.wideWords]}>
        <Text variant="bodyStrong" tone={titleTone}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="soft">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (hasChevron && <Icon name="chevron-forward" tone="faint" size={18} />)}
    </>
  );
  return (
    <Frame onPress={onPress} style={styles.row} {...rest}>
      {icon ? !isLarge && <IconDisc name={icon} tone={tone} size={36} /> : leading}
      {isLarge ? <View style={styles.wrapping}>{content}</View> : content}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
  wideWords: { minWidth: '70%' },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 6,
  },
});
