import { Pressable } from 'react-native';

/** Anything that can be tapped: it has a role, and dims under the thumb. */
export default function Touchable({ role = 'button', style, ...rest }) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && { opacity: 0.6 }]} {...rest} />;
}
