import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable from './Touchable';

/** An icon (or `leading`), a title over a subtitle, then `trailing` or, if it can be tapped, a chevron. */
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
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row} {...rest}>
      {icon ? <IconDisc name={icon} tone={tone} size={36} /> : leading}
      <View style={styles.words}>
        <Text variant="bodyStrong" tone={titleTone}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="soft">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" tone="faint" size={18} />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
});
