import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Loaded from '../../../components/states/Loaded';
import Screen from '../../../components/frame/Screen';
import { useLargeText } from '../../../hooks/useLargeText';
import { useRead } from '../../../hooks/useRead';
import { colors } from '../../../styles/colors';
import { gutters } from '../../../styles/metrics';
import AttractionCard, { SHELF_CARD_WIDTH } from '../AttractionCard';
import NoPlaces from '../NoPlaces';
import PlaceFilters from '../PlaceFilters';
import PinMap from './PinMap';

const CARD_GAP = 10;
const CARD_STEP = SHELF_CARD_WIDTH + CARD_GAP;

/** Opens on the filters of the list, and with an `attractionId` picks that one out. */
export default function ExploreMapScreen({ route: { params: { attractionId, ...firstFilters } = {} } }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(firstFilters);
  const [chosenId, setChosenId] = useState(attractionId);
  // At large text the note of the pins' age would take the map's place.
  const isLarge = useLargeText();
  // The whole set is on the phone already, so the map filters at once and offline.
  const query = useRead('listAttractionPins');
  const places = (query.data?.items ?? []).filter((place) =>
    Object.entries(filters).every(([name, value]) => place[name] === value),
  );

  return (
    <Screen title={t('explore.map.title')} scroll={false}>
      <View style={styles.top}>
        <PlaceFilters filters={filters} onChange={setFilters} />
        <Loaded query={query} skeleton={[320]} showAge={!isLarge}>
          {() => places.length === 0 && <NoPlaces filters={filters} onClear={() => setFilters({})} />}
        </Loaded>
      </View>
      {places.length > 0 && (
        <View key={JSON.stringify(filters)} style={styles.stage}>
          <PinMap places={places} chosenId={chosenId} onChoose={setChosenId} />
          <Shelf places={places} chosenId={chosenId} />
        </View>
      )}
    </Screen>
  );
}

function Shelf({ places, chosenId }) {
  const list = useRef(null);
  const index = places.findIndex(({ id }) => id === chosenId);
  const showChosen = useCallback(() => {
    if (index >= 0) list.current.scrollToOffset({ offset: index * CARD_STEP });
  }, [index]);
  useEffect(showChosen, [showChosen]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={places}
      extraData={chosenId}
      keyExtractor={(place) => place.id}
      getItemLayout={(_, at) => ({ index: at, length: CARD_STEP, offset: at * CARD_STEP })}
      onLayout={showChosen}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item }) => (
        <View style={styles.slot}>
          <AttractionCard place={item} layout="row" isChosen={item.id === chosenId} />
        </View>
      )}
      style={styles.shelf}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: gutters.list, paddingTop: 8, paddingBottom: 12, gap: 12 },
  stage: { flex: 1, borderTopWidth: 1, borderColor: colors.hairlineStrong },
  shelf: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.panel,
    borderTopWidth: 1,
    borderColor: colors.hairlineStrong,
  },
  cards: { padding: gutters.list },
  slot: { flexDirection: 'row', width: CARD_STEP },
});
