import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { TOUCH_TARGET } from '../../../styles/metrics';

const LONG_FROM = { characters: 400, lines: 9 };
const LINES_OF_LONG_TEXT = 6;

export default function PostText({ text, whole }) {
  const { t } = useTranslation();
  const [isOpened, setOpened] = useState(whole);
  const isLong = text.length >= LONG_FROM.characters || text.split('\n').length >= LONG_FROM.lines;
  const isCut = isLong && !isOpened;
  return (
    <View>
      <Text
        variant="strong"
        selectable={whole}
        numberOfLines={isCut ? LINES_OF_LONG_TEXT : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      {isCut && (
        <Touchable onPress={() => setOpened(true)} style={styles.more}>
          <Text variant="bodyStrong" tone="accent">
            {t('community.post.readMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: '400' },
  more: { minHeight: TOUCH_TARGET, marginBottom: -12, justifyContent: 'center' },
});
