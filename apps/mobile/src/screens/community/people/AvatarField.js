import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/basics/Avatar';
import Button from '../../../components/buttons/Button';
import Line from '../../../components/layout/Line';
import Notice from '../../../components/states/Notice';
import { ask, toast } from '../../../context/overlays';
import { useMe } from '../../../hooks/useMe';
import { api } from '../../../services/server/api';
import { describeError } from '../../../services/wording/language';
import { toUpload } from '../../../services/files/photoFiles';
import { markOwnDataStale } from '../../../services/server/reads';
import { usePhotoPicker } from '../usePhotoPicker';

async function saveAvatar(uri) {
  const upload = uri && (await api.uploadMedia({ file: await toUpload(uri) }));
  await api.setAvatar({ avatarUrl: upload?.url ?? null });
  await markOwnDataStale();
}

/** The profile's picture. A change is saved at once, apart from the form around it. */
export default function AvatarField() {
  const { t } = useTranslation();
  const { displayName, avatarUrl } = useMe();
  const picker = usePhotoPicker();
  const saving = useMutation({
    networkMode: 'always',
    mutationFn: saveAvatar,
    onSuccess: (_, uri) => toast(t(uri ? 'community.avatar.saved' : 'community.avatar.removed')),
  });
  const busy = picker.busy || saving.isPending;

  async function choose() {
    const [uri] = await picker.pick(1);
    if (uri) saving.mutate(uri);
  }

  async function remove() {
    const question = { title: t('community.avatar.removeTitle'), confirmLabel: t('community.avatar.remove') };
    if (await ask({ ...question, destructive: true })) saving.mutate(null);
  }

  return (
    <>
      <View style={styles.field}>
        <Avatar name={displayName} url={avatarUrl} size={96} />
        <Line wrap gap={4} style={styles.buttons}>
          <Button
            label={t(avatarUrl ? 'community.avatar.change' : 'community.avatar.add')}
            icon="camera-outline"
            kind="secondary"
            size="small"
            busy={busy}
            onPress={choose}
          />
          {avatarUrl && (
            <Button
              label={t('community.avatar.remove')}
              kind="quiet"
              size="small"
              disabled={busy}
              onPress={remove}
            />
          )}
        </Line>
      </View>
      <Notice tone="bad" message={saving.error && describeError(saving.error)}>
        <Button
          label={t('common.retry')}
          kind="secondary"
          size="small"
          onPress={() => saving.mutate(saving.variables)}
        />
      </Notice>
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 12 },
  buttons: { justifyContent: 'center' },
});
