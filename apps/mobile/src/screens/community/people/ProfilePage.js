import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import PagedList from '../../../components/layout/PagedList';
import Tabs from '../../../components/layout/Tabs';
import { useMe } from '../../../hooks/useMe';
import { usePagedRead } from '../../../hooks/useRead';
import UserBadges from '../../rewards/UserBadges';
import UserRuns from '../../runs/UserRuns';
import PostCard from '../post/PostCard';
import { useLivePosts } from '../post/useLivePosts';
import ProfileHead from './ProfileHead';

const PANELS = { posts: null, runs: UserRuns, badges: UserBadges };
// One list serves every tab, so that changing tabs keeps the page where it is.
const NO_POSTS = { items: [], data: null, hasNextPage: false };

/** A person over their posts, runs and badges. `children` stand between the two. */
export default function ProfilePage({ person, contact, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useMe().id === person.id;
  const [tab, setTab] = useState('posts');
  const posts = usePagedRead('listUserPosts', { id: person.id });
  const keepLive = useLivePosts();
  const Panel = PANELS[tab];
  const write = {
    label: t('community.compose.title'),
    kind: 'secondary',
    onPress: () => navigation.navigate('Compose'),
  };

  return (
    <PagedList
      list={Panel ? NO_POSTS : posts}
      renderItem={(post) => <PostCard post={post} />}
      onViewableItemsChanged={keepLive}
      header={
        <>
          <ProfileHead person={person} contact={contact} />
          {children}
          <Tabs
            options={Object.keys(PANELS).map((value) => ({
              value,
              label: t(`community.profile.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
          {Panel && <Panel userId={person.id} />}
        </>
      }
      empty={
        !Panel && (
          <EmptyState icon="create-outline" title={t('community.profile.noPosts')} action={isOwn && write} />
        )
      }
    />
  );
}
