import { Text as NativeText } from 'react-native';
import { inks } from '../../styles/colors';
import { typeScale } from '../../styles/typeScale';

// Large type and spaced capitals grow less, so that a figure or a word still fits a small phone at 200% text.
const GROWTH_LIMITS = { hero: 1.25, title: 1.4, heading: 1.6, label: 1.6, tag: 1.6 };

export default function Text({ variant = 'body', tone = 'plain', centered, style, ...rest }) {
  return (
    <NativeText
      maxFontSizeMultiplier={GROWTH_LIMITS[variant] ?? 2}
      style={[typeScale[variant], { color: inks[tone] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
