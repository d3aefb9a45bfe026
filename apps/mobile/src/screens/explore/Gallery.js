import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import Touchable from '../../components/basics/Touchable';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import AttractionCover from './AttractionCover';

/** One picture large, and under it the others to choose from. */
export default function Gallery({ attraction: { name, scene, photos } }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(null);
  const shown = photos.includes(chosen) ? chosen : photos[0];

  return (
    <View style={styles.gallery}>
      <AttractionCover
        name={name}
        scene={scene}
        coverUrl={shown}
        style={photos.length > 0 ? styles.photo : styles.art}
      />
      {photos.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" aria-label={t('explore.place.photos')} style={styles.thumbs}>
            {photos.map((uri, index) => (
              <Touchable
                key={uri}
                role="radio"
                aria-checked={uri === shown}
                aria-label={t('explore.place.photo', { number: index + 1 })}
                onPress={() => setChosen(uri)}
                style={[styles.thumb, uri === shown && styles.chosen]}
              >
                <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
              </Touchable>
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: 8 },
  photo: { aspectRatio: 1.5, borderRadius: radii.card },
  art: { aspectRatio: 1.9, borderRadius: radii.card },
  thumbs: { flexDirection: 'row', gap: 8 },
  thumb: {
    width: 72,
    height: 52,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: 'transparent',
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
  chosen: { borderColor: colors.accent },
});
