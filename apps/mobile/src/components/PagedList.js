import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { colors } from '../styles/colors';
import { gutters } from '../styles/metrics';
import AgeNote from './AgeNote';
import Button from './Button';
import Loaded from './Loaded';
import Text from './Text';

/**
 * Draws a `usePagedRead` inside `<Screen scroll={false}>`, fetching more near the end.
 * `groupOf(item)` names the heading that an item stands under, such as its day. Other props go to the list.
 */
export default function PagedList({ list, renderItem, groupOf, header, empty, gap = 10, ...rest }) {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();
  const { items } = list;
  const fetchMore = () => list.hasNextPage && !list.isFetching && list.fetchNextPage();

  const renderUnderHeading = ({ item, index }) => {
    const group = groupOf?.(item);
    return (
      <>
        {group && (index === 0 || group !== groupOf(items[index - 1])) && (
          <Text role="heading" aria-level={2} variant="label" tone="soft" style={styles.group}>
            {group}
          </Text>
        )}
        {renderItem(item)}
      </>
    );
  };

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={renderUnderHeading}
      initialNumToRender={15}
      onEndReached={() => !list.isFetchNextPageError && fetchMore()}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
      ListHeaderComponent={
        <View style={styles.header}>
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
