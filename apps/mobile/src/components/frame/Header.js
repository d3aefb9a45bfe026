import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Bell from './Bell';
import IconButton from '../buttons/IconButton';
import Text from '../basics/Text';

// The header stays while the page scrolls, so large text must not let it take the page's room.
const MOST_GROWTH = 1.4;

/** The title between a back arrow and the bell. `eyebrow` is a small line over the title. */
export default function Header({ title, eyebrow, back = true, bell = true, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, !back && styles.withoutBack]}>
      {back && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />}
      <View style={styles.words}>
        {eyebrow && (
          <Text tone="soft" maxFontSizeMultiplier={MOST_GROWTH}>
            {eyebrow}
          </Text>
        )}
        {title && (
          <Text
            role="heading"
            variant={back ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={back ? MOST_GROWTH : 1.15}
          >
            {title}
          </Text>
        )}
      </View>
      {bell && <Bell />}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 60,
    paddingHorizontal: 8,
    paddingVertical: 8,
  },
  withoutBack: { paddingLeft: 20 },
  words: { flex: 1 },
});
