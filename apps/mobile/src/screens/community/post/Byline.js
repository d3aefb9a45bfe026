import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/basics/Avatar';
import Line from '../../../components/layout/Line';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { TOUCH_TARGET } from '../../../styles/metrics';
import { nameOf, useAge } from '../words';

/** Who wrote a post or a comment and when, leading to their profile, with a button beside it as `children`. */
export default function Byline({ author, createdAt, kind, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = useAge(createdAt);
  const name = nameOf(author, t);
  return (
    <Line gap={4} style={styles.line}>
      <Touchable
        role="link"
        onPress={() => navigation.push('Person', { userId: author.id })}
        style={styles.author}
      >
        <Avatar name={name} url={author.avatarUrl} size={40} />
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="soft">
            {kind ? `${kind} · ${age}` : age}
          </Text>
        </View>
      </Touchable>
      {children}
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: -2, marginRight: -8 },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
});
