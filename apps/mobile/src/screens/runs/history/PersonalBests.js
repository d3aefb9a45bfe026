import { BEST_DISTANCES_M } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Section from '../../../components/layout/Section';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';
import { NO_FIGURE, wordDistance } from '../runWords';

const NAMES = [...Object.keys(BEST_DISTANCES_M), 'longest'];

/** A tile for each best, which opens the run that holds it. */
export default function PersonalBests({ bests }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const word = ({ name, distanceM, seconds }) =>
    name === 'longest' ? wordDistance(distanceM, format) : formatDuration(seconds);

  return (
    <Section title={t('runs.history.bests')}>
      <View style={styles.tiles}>
        {NAMES.map((name) => {
          const best = bests.find((found) => found.name === name);
          return (
            <Touchable
              key={name}
              disabled={!best}
              onPress={() => navigation.navigate('Run', { runId: best.runId })}
              style={styles.tile}
            >
              <Text variant="caption" tone="soft" centered>
                {t(`runs.bests.${name}`)}
              </Text>
              <Text variant="strong" tone={best ? 'plain' : 'faint'} centered>
                {best ? word(best) : NO_FIGURE}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
