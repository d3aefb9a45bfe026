import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Figures from '../../../components/facts/Figures';
import Sheet from '../../../components/overlays/Sheet';
import TaskButton from '../../../components/buttons/TaskButton';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { sharePicture } from '../../../services/files/pictures';
import { colors } from '../../../styles/colors';
import Cover from '../Cover';
import { wordPlace } from '../eventWords';
import BibFace from './BibFace';
import { figuresOfResult } from './entryWords';

/** Shows the picture before it is shared. It has no QR, which would let a stranger collect the race pack. */
export default function ShareSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const poster = useRef(null);

  return (
    <Sheet title={t('events.bib.shareTitle')} onClose={onClose}>
      <View ref={poster} collapsable={false} style={styles.poster}>
        <Cover event={entry.event} style={styles.cover} />
        <View style={styles.body}>
          <BibFace entry={entry} />
          {entry.status === 'finished' ? (
            <Figures figures={figuresOfResult(entry, t, format)} />
          ) : (
            <Text variant="bodyStrong" centered>
              {wordPlace(entry.event, t)}
            </Text>
          )}
          <Text variant="tag" tone="accent" centered>
            {t('common.appName')}
          </Text>
        </View>
      </View>
      <TaskButton
        icon="share-social-outline"
        label={t('events.bib.shareImage')}
        task={() => sharePicture({ view: poster.current, name: `BIB-${entry.bib}` })}
        failure={t('events.bib.imageFailed')}
      />
      <Text variant="caption" tone="soft" centered>
        {t('events.bib.withoutQr')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  poster: { backgroundColor: colors.page },
  cover: { height: 150 },
  body: { marginTop: -16, paddingHorizontal: 16, paddingBottom: 16, gap: 12 },
});
