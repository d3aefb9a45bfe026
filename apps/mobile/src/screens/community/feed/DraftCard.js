import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import IconButton from '../../../components/buttons/IconButton';
import Line from '../../../components/layout/Line';
import Notice from '../../../components/states/Notice';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { discardDraft, sendDraft } from '../../../context/drafts';
import { ask } from '../../../context/overlays';
import { colors } from '../../../styles/colors';
import DraftPhoto from '../compose/DraftPhoto';

function describeProblem(problem, t) {
  if (!problem) return t('community.draft.interrupted');
  const [fault] = Object.values(problem.fields ?? {});
  const { code } = problem;
  return t([
    `fields.${fault}`,
    `community.draft.problems.${code}`,
    `refusals.${code}`,
    'refusals.server_error',
  ]);
}

export default function DraftCard({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, text, photos, sending, problem, mayBePosted } = draft;
  const uploading = photos.findIndex(({ url }) => !url);

  async function discard() {
    const agreed = await ask({
      title: t('community.draft.discardTitle'),
      message: t(mayBePosted ? 'community.draft.discardInDoubt' : 'community.draft.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (agreed) await discardDraft(id);
  }

  return (
    <Card testID="draft">
      <Line spread style={styles.head}>
        <StatusPill tone="accent" label={t('community.draft.title')} />
        <IconButton icon="trash-outline" tone="soft" label={t('community.draft.discard')} onPress={discard} />
      </Line>
      {Boolean(text) && <Text numberOfLines={3}>{text}</Text>}
      {photos.length > 0 && (
        <Line wrap gap={4}>
          {photos.map((photo) => (
            <DraftPhoto key={photo.id} photo={photo} style={styles.photo} />
          ))}
        </Line>
      )}
      {sending ? (
        <Line role="status">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text tone="soft" style={styles.grow}>
            {uploading < 0
              ? t('community.draft.posting')
              : t('community.draft.uploading', { number: uploading + 1, total: photos.length })}
          </Text>
        </Line>
      ) : (
        <>
          <Notice tone="bad" title={t('community.draft.failed')} message={describeProblem(problem, t)} />
          <Line wrap gap={8}>
            <Button
              label={t('common.retry')}
              size="small"
              onPress={() => sendDraft(id)}
              style={styles.action}
            />
            {/* If the first try did arrive, the server would answer with it and the edits would be lost. */}
            {!mayBePosted && (
              <Button
                label={t('community.draft.edit')}
                kind="secondary"
                size="small"
                onPress={() => navigation.navigate('Compose', { draftId: id })}
                style={styles.action}
              />
            )}
          </Line>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { marginVertical: -8, marginRight: -10 },
  photo: { width: 56, height: 56, borderRadius: 10 },
  grow: { flex: 1 },
  action: { flexGrow: 1 },
});
