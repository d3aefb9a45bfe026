import { nearbyAttractions } from '@bus-ticket-running/rules';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/layout/Section';
import Shelf from '../../components/layout/Shelf';
import { useMe } from '../../hooks/useMe';
import { useRead } from '../../hooks/useRead';
import { findAllowedPosition } from '../../services/location/allowedPosition';
import AttractionCard from './AttractionCard';

const MOST_SHOWN = 6;

/** The position lives in this component's memory alone: it is not sent, and is no part of a stored read. */
export default function HomeAttractions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city } = useMe();
  const all = useRead('listAttractionPins').data?.items ?? [];
  const [position, setPosition] = useState(null);
  useFocusEffect(useCallback(() => void findAllowedPosition().then(setPosition), []));

  const { places, isByPosition } = nearbyAttractions(all, { position, city });
  if (places.length === 0) return null;
  const isByCity = city !== 'other' && places[0].city === city;
  const title = isByPosition
    ? 'explore.home.near'
    : isByCity
      ? 'explore.home.inCity'
      : 'explore.home.anywhere';

  return (
    <Section
      title={t(title, { city: t(`common.cities.${city}`) })}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Explore') }}
    >
      <Shelf>
        {places.slice(0, MOST_SHOWN).map((place) => (
          <AttractionCard key={place.id} place={place} layout="shelf" />
        ))}
      </Shelf>
    </Section>
  );
}
