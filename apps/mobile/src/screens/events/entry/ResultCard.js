import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Divider from '../../../components/layout/Divider';
import Figures from '../../../components/facts/Figures';
import IconDisc from '../../../components/basics/IconDisc';
import Notice from '../../../components/states/Notice';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { certificatePage } from './certificatePage';
import { figuresOfResult } from './entryWords';
import PdfButton from './PdfButton';

export default function ResultCard({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (entry.status !== 'finished') {
    return (
      <Notice
        icon="flag-outline"
        title={t(`events.result.${entry.status}`)}
        message={t('events.result.askOrganiser')}
      />
    );
  }
  const [main, ...figures] = figuresOfResult(entry, t, format);
  const points =
    entry.pointsEarned > 0 ? [{ label: t('events.result.points'), value: `+${entry.pointsEarned}` }] : [];

  return (
    <Card>
      <View style={styles.time}>
        <IconDisc name="trophy" size={56} />
        <Text variant="label" tone="soft">
          {main.label}
        </Text>
        <Text variant="hero" tone="accent">
          {main.value}
        </Text>
      </View>
      <Divider />
      <Figures figures={[...figures, ...points]} />
      {entry.whyNoPoints && (
        <Text variant="caption" tone="soft">
          {t(`events.result.whyNoPoints.${entry.whyNoPoints}`)}
        </Text>
      )}
      <PdfButton
        entry={entry}
        page={certificatePage}
        name={`${t('events.result.fileName')}-${entry.bib}`}
        orientation="landscape"
        icon="ribbon-outline"
        label={t('events.result.certificate')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'center', gap: 6, paddingTop: 4 },
});
