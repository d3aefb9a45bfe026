import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Avatar from '../../../components/basics/Avatar';
import Button from '../../../components/buttons/Button';
import EmptyState from '../../../components/states/EmptyState';
import Icon from '../../../components/basics/Icon';
import IconButton from '../../../components/buttons/IconButton';
import PagedList from '../../../components/layout/PagedList';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import { discardDraft, useDrafts } from '../../../context/drafts';
import { useMe } from '../../../hooks/useMe';
import SuggestedPeople from '../people/SuggestedPeople';
import PostCard from '../post/PostCard';
import { useLivePosts } from '../post/useLivePosts';
import DraftCard from './DraftCard';
import { useFeed } from './useFeed';

const renderPost = (post) => <PostCard post={post} />;

/** The drafts that are not among `posts`. One that is there went through, and only its reply was lost. */
function useUnposted(posts) {
  const drafts = useDrafts((state) => state.drafts);
  const isPosted = ({ id }) => posts.some(({ draftId }) => draftId === id);
  const postedId = drafts.find(isPosted)?.id;
  useEffect(() => void discardDraft(postedId), [postedId]);
  return drafts.filter((draft) => !isPosted(draft));
}

export default function FeedScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const { list, onScroll, hasNewer } = useFeed();
  const drafts = useUnposted(list.items);
  const keepLive = useLivePosts();
  const scroller = useRef(null);
  const toTop = () => scroller.current.scrollToOffset({ offset: 0 });
  const findPeople = () => navigation.navigate('FindPeople');
  useScrollToTop(scroller);

  const sendingId = drafts.find(({ sending }) => sending)?.id;
  useEffect(() => {
    if (sendingId) scroller.current.scrollToOffset({ offset: 0, animated: false });
  }, [sendingId]);

  const header = (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={me.displayName} url={me.avatarUrl} />}
          title={t('community.feed.prompt')}
          titleTone="soft"
          trailing={<Icon name="create-outline" tone="accent" size={24} />}
          aria-label={t('community.compose.title')}
          onPress={() => navigation.navigate('Compose')}
        />
      </RowGroup>
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </>
  );

  return (
    <Screen
      title={t('community.feed.title')}
      scroll={false}
      actions={<IconButton icon="search-outline" label={t('community.people.find')} onPress={findPeople} />}
    >
      <PagedList
        ref={scroller}
        list={list}
        onScroll={onScroll}
        onViewableItemsChanged={keepLive}
        scrollEventThrottle={16}
        header={header}
        renderItem={renderPost}
        empty={
          <>
            <EmptyState
              icon="people-outline"
              title={t('community.feed.empty')}
              message={t('community.feed.emptyHelp')}
            />
            <SuggestedPeople />
          </>
        }
      />
      {hasNewer && (
        <Button
          label={t('community.feed.newer')}
          icon="arrow-up"
          size="small"
          onPress={toTop}
          style={styles.newer}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  newer: { position: 'absolute', top: 8, alignSelf: 'center' },
});
