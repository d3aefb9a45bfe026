import { MAX_POST_LENGTH, POST_TYPES, PostFields, withContent } from '@bus-ticket-running/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import Button from '../../../components/buttons/Button';
import ChoiceField from '../../../components/forms/ChoiceField';
import Notice from '../../../components/states/Notice';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import TextField from '../../../components/forms/TextField';
import { findDraft, submitDraft } from '../../../context/drafts';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { randomId } from '../../../services/device/randomId';
import { usePhotoPicker } from '../usePhotoPicker';
import LinkField from './LinkField';
import PhotosField from './PhotosField';

// Here the photos are still on the phone.
const ComposeForm = withContent(PostFields.extend({ photos: z.array(z.unknown()) }), 'photos');

function startingDraft({ draftId, runId = null, tripId = null } = {}) {
  const type = runId ? 'run' : tripId ? 'journey' : 'diary';
  return findDraft(draftId) ?? { id: randomId(), type, text: '', photos: [], runId, tripId };
}

export default function ComposeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ id, type, text, photos, runId, tripId }] = useState(() => startingDraft(route.params));
  const form = useSchemaForm(ComposeForm, { type, text, photos, runId, tripId });
  const { control, formState } = form;
  const picker = usePhotoPicker();
  const markSaved = useLeaveGuard(formState.isDirty);
  const length = [...useWatch({ control, name: 'text' }).trim()].length;

  const post = form.handleSubmit(async (fields) => {
    try {
      await submitDraft({ id, ...fields });
    } catch {
      form.setError('root', { message: t('community.compose.notStored') });
      return;
    }
    markSaved();
    navigation.popTo('Tabs', { screen: 'Feed' });
  });

  const footer = (
    <>
      <Notice tone="bad" message={formState.errors.root?.message} />
      <Button
        label={t('community.compose.post')}
        busy={formState.isSubmitting}
        disabled={picker.busy}
        onPress={post}
      />
    </>
  );

  return (
    <Screen form title={t('community.compose.title')} bell={false} footer={footer}>
      <ChoiceField
        control={control}
        name="type"
        layout="fill"
        label={t('community.compose.type')}
        options={POST_TYPES.map((value) => ({ value, label: t(`community.types.${value}`) }))}
      />
      <TextField
        control={control}
        name="text"
        multiline
        label={t('community.compose.text')}
        placeholder={t('community.compose.textExample')}
        hint={t('community.length', { length: format.count(length), limit: format.count(MAX_POST_LENGTH) })}
        {...(length > MAX_POST_LENGTH && { invalid: true })}
        style={styles.text}
      />
      <PhotosField form={form} picker={picker} />
      <RowGroup>
        <LinkField form={form} name="runId" />
        <LinkField form={form} name="tripId" />
      </RowGroup>
      <Text variant="caption" tone="faint">
        {t('community.compose.audience')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 150, maxHeight: 280, paddingVertical: 14, lineHeight: 22, textAlignVertical: 'top' },
});
