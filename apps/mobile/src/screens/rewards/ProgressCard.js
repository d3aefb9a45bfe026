import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../components/basics/Icon';
import Line from '../../components/layout/Line';
import RowGroup from '../../components/layout/RowGroup';
import Text from '../../components/basics/Text';
import Touchable from '../../components/basics/Touchable';
import { useFormat } from '../../hooks/useFormat';
import LevelBar from './LevelBar';

export default function ProgressCard({ me }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <Touchable onPress={() => navigation.navigate('Rewards')} style={styles.part}>
        <Heading icon="star" title={format.points(me.points)} link={t('rewards.title')} />
      </Touchable>
      <Touchable onPress={() => navigation.navigate('Achievements')} style={styles.part}>
        <Heading icon="trophy" title={t('account.home.level', me)} link={t('rewards.achievements.title')} />
        <LevelBar progress={me} />
      </Touchable>
    </RowGroup>
  );
}

function Heading({ icon, title, link }) {
  return (
    <Line gap={8}>
      <Icon name={icon} tone="accent" size={20} />
      <Line spread wrap gap={8} style={styles.words}>
        <Text variant="heading">{title}</Text>
        <Text variant="bodyStrong" tone="accent">
          {link}
        </Text>
      </Line>
      <Icon name="chevron-forward" tone="faint" size={18} />
    </Line>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: 12, gap: 10 },
  words: { flex: 1 },
});
