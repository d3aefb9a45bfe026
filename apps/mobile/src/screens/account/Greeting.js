import { View } from 'react-native';
import Text from '../../components/basics/Text';

/** The large opening words of a step of signing in. */
export default function Greeting({ title, message }) {
  return (
    <View style={{ gap: 8, marginBottom: 8 }}>
      <Text role="heading" variant="hero">
        {title}
      </Text>
      <Text tone="soft">{message}</Text>
    </View>
  );
}
