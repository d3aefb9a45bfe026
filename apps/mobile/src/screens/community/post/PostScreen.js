import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/buttons/IconButton';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { usePagedRead, useRead, useWatch } from '../../../hooks/useRead';
import Missing, { isAtHand } from '../Missing';
import { useAction } from '../useAction';
import Byline from './Byline';
import CommentBox from './CommentBox';
import PostCard from './PostCard';

function CommentRow({ comment }) {
  const { t } = useTranslation();
  const deletion = useAction('deleteComment');
  const confirm = { title: t('community.comments.deleteTitle'), confirmLabel: t('community.delete') };
  return (
    <View testID="comment" style={styles.comment}>
      <Byline author={comment.author} createdAt={comment.createdAt}>
        {comment.canDelete && (
          <IconButton
            icon="trash-outline"
            tone="faint"
            label={t('community.comments.delete')}
            disabled={deletion.busy}
            onPress={() => deletion.run({ id: comment.id }, { confirm })}
          />
        )}
      </Byline>
      <Text selectable style={styles.words}>
        {comment.text}
      </Text>
    </View>
  );
}

export default function PostScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { postId: id } = route.params;
  // Nothing told this phone of changes while the post was not open.
  const post = useRead('getPost', { id }, { staleTime: 0 });
  const comments = usePagedRead('listComments', { id }, { staleTime: 0 });
  useWatch('post', id);

  const title = t('community.post.title');
  if (!isAtHand(post)) return <Missing title={title} query={post} words="community.post.gone" />;
  return (
    <Screen title={title} scroll={false} footer={<CommentBox postId={id} />}>
      <PagedList
        list={comments}
        header={<PostCard post={post.data} whole onGone={navigation.goBack} />}
        groupOf={() => t('community.comments.title')}
        renderItem={(comment) => <CommentRow comment={comment} />}
        empty={
          <Text tone="soft" centered style={styles.none}>
            {t('community.comments.none')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  comment: { paddingHorizontal: 4, paddingBottom: 6 },
  words: { marginLeft: 50 },
  none: { paddingVertical: 24 },
});
