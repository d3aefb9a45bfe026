import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/basics/Avatar';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import { useLargeText } from '../../../hooks/useLargeText';
import { useMe } from '../../../hooks/useMe';
import { nameOf } from '../words';
import FollowButton from './FollowButton';

/** Leads to a profile. Beside it stands Follow, unless another button is given as `children`. */
export default function PersonRow({ person, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useMe().id === person.id;
  const isLarge = useLargeText();
  const name = nameOf(person, t);
  return (
    <Card testID="person" style={[styles.card, isLarge && styles.wrapping]}>
      <View style={[styles.who, isLarge && styles.wide]}>
        <Row
          role="link"
          leading={<Avatar name={name} url={person.avatarUrl} size={40} />}
          title={name}
          subtitle={t(`common.cities.${person.city}`)}
          trailing={false}
          onPress={() => navigation.push('Person', { userId: person.id })}
        />
      </View>
      {children || (!isOwn && <FollowButton person={person} size="small" />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4, paddingHorizontal: 12 },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingBottom: 12 },
  who: { flex: 1 },
  wide: { minWidth: '78%' },
});
