import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/basics/Icon';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';

const TILES = [
  { screen: 'TopUp', icon: 'add-circle-outline', label: 'pass.topUp.title', gold: true },
  { screen: 'BuyTicket', icon: 'ticket-outline', label: 'pass.buy.title' },
  { screen: 'MoveMoney', icon: 'swap-horizontal-outline', label: 'pass.move.tile' },
];

export default function ActionTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      {TILES.map(({ screen, icon, label, gold }) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, gold && styles.gold]}
        >
          <Icon name={icon} tone={gold ? 'onAccent' : 'accent'} size={24} />
          <Text variant="bodyStrong" tone={gold ? 'onAccent' : 'plain'} centered>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  gold: { backgroundColor: colors.accent },
});
