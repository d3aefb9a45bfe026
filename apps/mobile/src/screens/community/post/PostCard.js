import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/layout/Card';
import IconButton from '../../../components/buttons/IconButton';
import Notice from '../../../components/states/Notice';
import RouteBadge from '../../../components/facts/RouteBadge';
import Row from '../../../components/layout/Row';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import RunCard from '../../runs/RunCard';
import Byline from './Byline';
import Photos from './Photos';
import PostMenu from './PostMenu';
import PostText from './PostText';
import Reactions from './Reactions';

/** In a list, a post is cut short and leads to its own screen, where it is shown `whole`. */
export default function PostCard({ post, whole, onGone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { text, photos, run, trip } = post;
  const open = whole ? undefined : () => navigation.push('Post', { postId: post.id });

  return (
    <Card testID="post">
      <Byline author={post.author} createdAt={post.createdAt} kind={t(`community.types.${post.type}`)}>
        <IconButton
          icon="ellipsis-horizontal"
          tone="soft"
          label={t('community.post.menu')}
          onPress={() => setMenuOpen(true)}
        />
      </Byline>
      <Notice tone="accent" icon="eye-off-outline" message={post.hidden && t('community.post.hidden')} />
      {Boolean(text) && <PostText text={text} whole={whole} />}
      {photos.length > 0 && <Photos photos={photos} onPress={open} />}
      {run && <RunCard run={run} onPress={() => navigation.push('Run', { runId: run.id })} />}
      {trip && (
        <Row
          leading={<RouteBadge code={trip.routeCode} />}
          title={t('community.post.ride', { network: format.network(trip.networkCode) })}
          subtitle={format.day(trip.date)}
        />
      )}
      {!text && photos.length === 0 && !run && !trip && (
        <Text tone="soft">{t('community.post.runGone')}</Text>
      )}
      <Reactions post={post} onComment={open} />
      {isMenuOpen && <PostMenu post={post} onClose={() => setMenuOpen(false)} onGone={onGone} />}
    </Card>
  );
}
