import { zoneOfPlace } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Loaded from '../../components/states/Loaded';
import Notice from '../../components/states/Notice';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import Section from '../../components/layout/Section';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useRead } from '../../hooks/useRead';
import { wordKind, wordPrices } from './exploreWords';
import Gallery from './Gallery';

const MOST_CLOSED_DATES_SHOWN = 3;

export default function AttractionScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { attractionId } = params;
  const query = useRead('getAttraction', { id: attractionId });
  const book = (offer) => navigation.navigate('BookVisit', { attractionId, offerId: offer.id });

  return (
    <Screen title={t('explore.place.title')}>
      <Loaded isOffer query={query} skeleton={[190, 120, 140]}>
        {(attraction) => (
          <>
            <Gallery attraction={attraction} />
            <View style={styles.words}>
              <Text variant="label" tone="accent">
                {wordKind(attraction, t)}
              </Text>
              <Text role="heading" aria-level={2} variant="title">
                {attraction.name}
              </Text>
              <Text tone="soft">{attraction.description}</Text>
            </View>
            <Section title={t('explore.place.tickets')}>
              {attraction.offers.map((offer) => (
                <Offer key={offer.id} offer={offer} onBook={() => book(offer)} />
              ))}
              {attraction.offers.length === 0 && <Notice message={t('explore.place.noOffers')} />}
              {attraction.hasSamplePrices && <Notice message={t('explore.place.samplePrices')} />}
            </Section>
            <Visiting
              attraction={attraction}
              onMap={() => navigation.push('ExploreMap', { city: attraction.city, attractionId })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Offer({ offer, onBook }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  return (
    <Card style={!isLarge && styles.beside}>
      <View style={styles.offer}>
        <Text variant="strong">{offer.name}</Text>
        <Text variant="bodyStrong" tone="accent">
          {wordPrices(offer, t, format)}
        </Text>
      </View>
      <Button
        size="small"
        label={t('explore.place.book')}
        aria-label={`${t('explore.place.book')}: ${offer.name}`}
        onPress={onBook}
      />
    </Card>
  );
}

function Visiting({ attraction, onMap }) {
  const { hours, closedWeekdays, closedDates } = attraction;
  const { t } = useTranslation();
  const format = useFormat();
  const closed = [
    ...closedWeekdays.map((weekday) => t(`explore.weekdays.${weekday}`)),
    ...closedDates.slice(0, MOST_CLOSED_DATES_SHOWN).map(format.day),
  ];
  return (
    <Section title={t('explore.place.visiting')}>
      <RowGroup>
        <Row
          icon="time-outline"
          title={hours}
          subtitle={t('explore.place.hours', { zone: zoneOfPlace(attraction).name })}
        />
        {closed.length > 0 && (
          <Row icon="calendar-outline" title={t('explore.place.closed')} subtitle={closed.join(' · ')} />
        )}
        <Row
          icon="arrow-undo-outline"
          title={t('explore.place.refund')}
          subtitle={t('explore.place.refundHelp')}
        />
        <Row icon="map-outline" title={t('explore.place.onMap')} onPress={onMap} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { gap: 6, paddingHorizontal: 4 },
  beside: { flexDirection: 'row', alignItems: 'center' },
  offer: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
