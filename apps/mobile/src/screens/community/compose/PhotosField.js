import { MAX_POST_PHOTOS } from '@bus-ticket-running/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/buttons/Button';
import FieldFrame from '../../../components/forms/FieldFrame';
import IconButton from '../../../components/buttons/IconButton';
import { randomId } from '../../../services/device/randomId';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';
import DraftPhoto from './DraftPhoto';

export default function PhotosField({ form, picker }) {
  const { t } = useTranslation();
  const { value: photos, onChange } = useController({ control: form.control, name: 'photos' }).field;

  async function add() {
    const uris = await picker.pick(MAX_POST_PHOTOS - photos.length);
    onChange([...form.getValues('photos'), ...uris.map((uri) => ({ id: randomId(), uri }))]);
  }

  return (
    <FieldFrame label={t('community.photos.field', { number: photos.length, total: MAX_POST_PHOTOS })}>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <DraftPhoto photo={photo} style={styles.photo} />
              <IconButton
                icon="close"
                label={t('community.photos.remove', { number: index + 1 })}
                onPress={() => onChange(photos.filter(({ id }) => id !== photo.id))}
                style={styles.remove}
              />
            </View>
          ))}
        </View>
      )}
      {photos.length < MAX_POST_PHOTOS && (
        <Button
          label={t('community.photos.add')}
          icon="images-outline"
          kind="secondary"
          busy={picker.busy}
          onPress={add}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '33.33%', padding: 3 },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.field },
  remove: {
    position: 'absolute',
    top: 3,
    right: 3,
    borderBottomLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
    backgroundColor: colors.scrim,
  },
});
