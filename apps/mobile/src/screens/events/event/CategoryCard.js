import { MINUTE_MS, zoneOfPlace } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Icon from '../../../components/basics/Icon';
import Line from '../../../components/layout/Line';
import ProgressBar from '../../../components/facts/ProgressBar';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { nameOfCategory, wordFee } from '../eventWords';

const NEARLY_FULL_SHARE = 0.9;

function wordFacts(event, category, t, format) {
  const distance = format.distance(category.distanceM);
  if (event.kind === 'challenge') return t('events.category.goal', { distance });
  const zone = zoneOfPlace(event);
  const startsAt = category.startsAt ?? event.startsAt;
  const isFirstDay = format.date(startsAt, zone) === format.date(event.startsAt, zone);
  const { cutOffMinutes } = category;
  return [
    distance,
    t('events.category.start', { time: format[isFirstDay ? 'time' : 'dateTime'](startsAt, zone) }),
    cutOffMinutes && t('events.category.cutOff', { span: format.span(cutOffMinutes * MINUTE_MS) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function CategoryCard({ event, category, chosen, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOver = event.whyNotOpen === 'registration_closed' || event.whyNotOpen === 'event_cancelled';

  return (
    <Card role="radio" aria-checked={chosen} onPress={onPress} style={[styles.card, chosen && styles.chosen]}>
      <Line gap={10}>
        <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} tone={chosen ? 'accent' : 'soft'} />
        <Line spread wrap style={styles.fill}>
          <Text variant="strong" style={styles.name}>
            {nameOfCategory(category)}
          </Text>
          <Text variant="strong" tone="accent">
            {wordFee(category.feeIdr, t, format)}
          </Text>
        </Line>
      </Line>
      <Text variant="caption" tone="soft">
        {wordFacts(event, category, t, format)} ·{' '}
        {t('events.category.quota', { places: format.count(category.quota) })}
      </Text>
      {!isOver && <Places category={category} isOwn={event.myRegistration?.categoryCode === category.code} />}
    </Card>
  );
}

function Places({ category: { quota, placesLeft, canRegister }, isOwn }) {
  const { t } = useTranslation();
  const format = useFormat();
  const takenShare = quota === 0 ? 1 : 1 - placesLeft / quota;

  function describe() {
    if (isOwn) return ['good', t('events.category.yours')];
    if (placesLeft === 0)
      return canRegister ? ['good', t('events.category.heldForYou')] : ['bad', t('refusals.full')];
    return [
      takenShare >= NEARLY_FULL_SHARE ? 'accent' : 'soft',
      t('events.category.left', { count: placesLeft, places: format.count(placesLeft) }),
    ];
  }
  const [tone, words] = describe();

  return (
    <Line>
      <View aria-hidden style={styles.fill}>
        <ProgressBar share={takenShare} />
      </View>
      <Text variant="bodyStrong" tone={tone}>
        {words}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  chosen: { borderColor: colors.accent },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
});
