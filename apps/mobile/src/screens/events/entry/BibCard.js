import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Line from '../../../components/layout/Line';
import QrTile from '../../../components/facts/QrTile';
import Text from '../../../components/basics/Text';
import BibFace from './BibFace';
import { bibPage } from './bibPage';
import PdfButton from './PdfButton';
import ShareSheet from './ShareSheet';

function whereToShow({ event, packCollectedAt, checkedInAt }) {
  if (event.kind === 'challenge' || checkedInAt) return 'showIfAsked';
  return packCollectedAt ? 'showAtStart' : 'showAtDesk';
}

/** The BIB with its QR, for as long as a desk may ask for it, and the ways to share and print it. */
export default function BibCard({ entry }) {
  const { t } = useTranslation();
  const [sharing, setSharing] = useState(false);
  const isWanted = entry.resultSource !== 'official' && entry.event.status !== 'ended';

  return (
    <>
      <BibFace entry={entry} />
      {isWanted && (
        <Card>
          <QrTile value={entry.qrToken} label={t('events.bib.qr')} size={160} />
          <Text variant="caption" tone="soft" centered>
            {t(`events.bib.${whereToShow(entry)}`)}
          </Text>
        </Card>
      )}
      <Line wrap gap={10}>
        <Button
          kind="secondary"
          size="small"
          icon="share-social-outline"
          label={t('events.bib.share')}
          onPress={() => setSharing(true)}
          style={styles.action}
        />
        {isWanted && (
          <PdfButton
            entry={entry}
            page={bibPage}
            name={`BIB-${entry.bib}`}
            kind="secondary"
            size="small"
            icon="print-outline"
            label={t('events.bib.print')}
            style={styles.action}
          />
        )}
      </Line>
      {sharing && <ShareSheet entry={entry} onClose={() => setSharing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
