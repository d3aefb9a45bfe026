import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/basics/Avatar';
import Line from '../../../components/layout/Line';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { nameOf } from '../words';

function FollowCount({ userId, side, count }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.push('Follows', { userId, side })} style={styles.count}>
      <Text variant="heading" centered>
        {count === undefined ? '–' : format.count(count)}
      </Text>
      <Text variant="caption" tone="soft" centered>
        {t(`community.follows.${side}`, { count })}
      </Text>
    </Touchable>
  );
}

/** `contact` is for one's own profile only. */
export default function ProfileHead({ person, contact }) {
  const { t } = useTranslation();
  const name = nameOf(person, t);
  return (
    <View style={styles.head}>
      <Avatar name={name} url={person.avatarUrl} size={84} />
      <Text variant="heading" centered style={styles.words}>
        {name}
      </Text>
      <Text tone="soft" centered style={styles.words}>
        {[contact, t(`common.cities.${person.city}`)].filter(Boolean).join(' · ')}
      </Text>
      <Line wrap gap={6} style={styles.middle}>
        <StatusPill tone="accent" label={t('account.home.level', { level: person.level })} />
        {person.followsYou && <StatusPill label={t('community.people.followsYou')} />}
      </Line>
      {!person.isBlocked && (
        <Line wrap style={styles.middle}>
          <FollowCount userId={person.id} side="followers" count={person.followerCount} />
          <FollowCount userId={person.id} side="following" count={person.followingCount} />
        </Line>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: 6 },
  words: { maxWidth: '100%' },
  middle: { justifyContent: 'center' },
  count: { minWidth: 104, paddingVertical: 4 },
});
