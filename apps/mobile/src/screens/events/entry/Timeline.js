import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Icon from '../../../components/basics/Icon';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { colors, inks } from '../../../styles/colors';
import { stepsOfEntry } from './entryWords';

const MARKS = {
  done: { name: 'checkmark-circle', tone: 'good' },
  next: { name: 'radio-button-on', tone: 'accent' },
  later: { name: 'ellipse-outline', tone: 'faint' },
  stopped: { name: 'close-circle', tone: 'bad' },
};

export default function Timeline({ entry }) {
  const { t } = useTranslation();
  const steps = stepsOfEntry(entry, t, useFormat());

  return (
    <Card label={t('events.steps.title')}>
      <View role="list" aria-label={t('events.steps.title')}>
        {steps.map(({ title, detail, state }, index) => {
          const isLast = index === steps.length - 1;
          return (
            <View key={index} role="listitem" style={styles.step}>
              <View style={styles.rail}>
                <Icon {...MARKS[state]} />
                {!isLast && <View style={[styles.track, state === 'done' && styles.travelled]} />}
              </View>
              <View style={[styles.words, !isLast && styles.spaced]}>
                <Text variant="bodyStrong" tone={state === 'later' ? 'soft' : 'plain'}>
                  {title}
                </Text>
                {Boolean(detail) && (
                  <Text variant="caption" tone="soft">
                    {detail}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  track: { flex: 1, width: 2, backgroundColor: colors.hairlineStrong },
  travelled: { backgroundColor: inks.good },
  words: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: 16 },
});
