import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../components/basics/Icon';
import { tints } from '../../styles/colors';
import { radii } from '../../styles/metrics';

const LOOKS = {
  merch: { icon: 'gift-outline', tone: 'info' },
  voucher: { icon: 'pricetag-outline', tone: 'accent' },
  experience: { icon: 'compass-outline', tone: 'good' },
};

/** The operator's picture, square if it has a `size`. The mark of its kind shows with no picture or no signal. */
export default function RewardPicture({ reward: { type, coverUrl }, size }) {
  const { icon, tone } = LOOKS[type];
  const shape = size ? { width: size, height: size, borderRadius: size / 5 } : styles.wide;
  return (
    <View aria-hidden style={[styles.frame, shape, { backgroundColor: tints[tone] }]}>
      <Icon name={icon} tone={tone} size={size ? size * 0.45 : 72} />
      {coverUrl && <Image source={{ uri: coverUrl }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  wide: { aspectRatio: 1.7, borderRadius: radii.card },
});
