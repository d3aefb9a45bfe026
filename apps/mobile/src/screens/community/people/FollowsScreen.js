import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import IconButton from '../../../components/buttons/IconButton';
import Notice from '../../../components/states/Notice';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import { useMe } from '../../../hooks/useMe';
import { usePagedRead } from '../../../hooks/useRead';
import { nameOf } from '../words';
import AcceptButton from './AcceptButton';
import PersonRow from './PersonRow';
import { useRemoveFollower } from './useTies';

const READS = { followers: 'listUserFollowers', following: 'listUserFollowing' };

function FollowerButtons({ person }) {
  const { t } = useTranslation();
  const remove = useRemoveFollower(person);
  const label = t('community.removeFollower.named', { name: nameOf(person, t) });
  return (
    <>
      {person.awaitsAcceptance && <AcceptButton person={person} />}
      <IconButton icon="person-remove-outline" tone="soft" label={label} onPress={remove} />
    </>
  );
}

export default function FollowsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const side = route.params.side === 'following' ? 'following' : 'followers';
  const isOwn = useMe().id === userId;
  const list = usePagedRead(READS[side], { id: userId });
  const findPeople = { label: t('community.people.find'), onPress: () => navigation.navigate('FindPeople') };
  return (
    <Screen title={t(`community.follows.${side}`)} scroll={false}>
      <PagedList
        list={list}
        header={
          isOwn &&
          list.items.some((person) => person.awaitsAcceptance) && (
            <Notice icon="lock-closed-outline" message={t('community.accept.help')} />
          )
        }
        renderItem={(person) => (
          <PersonRow person={person}>
            {isOwn && side === 'followers' && <FollowerButtons person={person} />}
          </PersonRow>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('community.follows.none')}
            action={isOwn && findPeople}
          />
        }
      />
    </Screen>
  );
}
