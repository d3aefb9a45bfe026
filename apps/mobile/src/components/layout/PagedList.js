import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors } from '../../styles/colors';
import { gutters } from '../../styles/metrics';
import AgeNote from '../states/AgeNote';
import Button from '../buttons/Button';
import Loaded from '../states/Loaded';
import Text from '../basics/Text';

/** The screenfuls of rows that stay mounted, the visible one among them. */
const MOUNTED_SCREENS = 7;

// Scrolling and each new page redraw the list. A long list keeps its `renderItem` the same, to spare its rows.
const Item = memo(function Item({ item, heading, gap, renderItem }) {
  // The gap is part of the row: if its window's edges fall between rows, FlatList mounts them all from the top.
  return (
    <View style={{ paddingTop: gap }}>
      {heading && (
        <Text role="heading" aria-level={2} variant="label" tone="soft" style={styles.group}>
          {heading}
        </Text>
      )}
      {renderItem(item)}
    </View>
  );
});

/** Gives the list's `onEndReached`. That is called once, so an end reached during a refresh is remembered. */
function useFetchAtEnd({ hasNextPage, isFetching, isRefetching, isFetchNextPageError, fetchNextPage }) {
  const isWaiting = useRef(false);
  function fetchAtEnd() {
    isWaiting.current = isRefetching;
    if (hasNextPage && !isFetching && !isFetchNextPageError) fetchNextPage();
  }
  useEffect(() => {
    if (isWaiting.current) fetchAtEnd();
  });
  return fetchAtEnd;
}

/**
 * Draws a `usePagedRead` inside `<Screen scroll={false}>`, fetching more near the end.
 * `groupOf(item)` names the heading that an item stands under, such as its day. Other props go to the list.
 */
export default function PagedList({ list, renderItem, groupOf, header, empty, gap = 10, ...rest }) {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();
  const { items } = list;
  const fetchAtEnd = useFetchAtEnd(list);
  const fetchMore = () => list.hasNextPage && !list.isFetching && list.fetchNextPage();

  const renderUnderHeading = ({ item, index }) => {
    const group = groupOf?.(item);
    const opensGroup = group && (index === 0 || group !== groupOf(items[index - 1]));
    return <Item item={item} heading={opensGroup && group} gap={gap} renderItem={renderItem} />;
  };

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={renderUnderHeading}
      initialNumToRender={15}
      maxToRenderPerBatch={5}
      windowSize={MOUNTED_SCREENS}
      onEndReached={fetchAtEnd}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponentStyle={list.hasNextPage && { marginTop: gap }}
      ListHeaderComponent={
        <View style={[styles.header, items.length === 0 && { marginBottom: gap }]}>
          {header}
          {list.data && <AgeNote query={list} />}
        </View>
      }
      ListEmptyComponent={
        <Loaded query={list} showAge={false}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={
        list.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        ) : list.hasNextPage ? (
          <Button label={t('common.showMore')} kind="quiet" onPress={fetchMore} />
        ) : null
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutters.list, paddingTop: 8, paddingBottom: 24 },
  header: { gap: 12 },
  group: { marginTop: 12, marginBottom: 10, marginHorizontal: 4 },
});
