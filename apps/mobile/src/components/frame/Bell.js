import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import IconButton from '../buttons/IconButton';
import Text from '../basics/Text';

export default function Bell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRead('countUnread').data?.count ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      tone="accent"
      label={count > 0 ? t('common.inboxUnread', { count }) : t('common.inbox')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" tone="onAccent" maxFontSizeMultiplier={1} style={styles.count}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 20,
    paddingHorizontal: 3,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
  count: { letterSpacing: 0 },
});
