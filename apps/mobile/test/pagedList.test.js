import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import PagedList from '../src/components/layout/PagedList';
import '../src/services/wording/language';

jest.mock('../src/hooks/usePullToRefresh', () => ({ usePullToRefresh: () => undefined }));

test('a list that reaches its end during a refresh asks for the next page afterwards, once', () => {
  const fetchNextPage = jest.fn();
  const listWhile = (isRefetching) => (
    <PagedList
      testID="list"
      list={{ items: [{ id: 1 }], hasNextPage: true, isFetching: isRefetching, isRefetching, fetchNextPage }}
      renderItem={() => null}
    />
  );
  render(listWhile(true));
  fireEvent(screen.getByTestId('list'), 'endReached');
  expect(fetchNextPage).not.toHaveBeenCalled();

  screen.rerender(listWhile(false));
  screen.rerender(listWhile(false));
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('the rows that stay mounted are few, wherever scrolling stops', () => {
  jest.useFakeTimers();
  // Three screens are whole rows, so the top of the screen and of the mounted window fall between rows at once.
  const [rowHeight, gap, viewHeight] = [70, 20, 390];
  const pitch = rowHeight + gap;
  const items = Array.from({ length: 120 }, (_, id) => ({ id }));
  const renderItem = ({ id }) => <View testID="row" nativeID={String(id)} />;
  render(<PagedList testID="list" list={{ items }} gap={gap} renderItem={renderItem} />);
  const list = () => screen.getByTestId('list');
  const view = { width: 300, height: viewHeight };
  const content = { width: 300, height: items.length * pitch };
  const gapBetweenCells = StyleSheet.flatten(list().props.contentContainerStyle).gap ?? 0;

  function scrollTo(y) {
    const nativeEvent = { contentOffset: { x: 0, y }, contentSize: content, layoutMeasurement: view };
    fireEvent.scroll(list(), { nativeEvent, timeStamp: y });
    act(() => jest.runOnlyPendingTimers());
    const rows = screen.getAllByTestId('row');
    for (const row of rows) {
      const layout = { x: 0, y: row.props.nativeID * pitch, width: 300, height: pitch - gapBetweenCells };
      fireEvent(row, 'layout', { nativeEvent: { layout } });
    }
    return rows.length;
  }
  fireEvent(list(), 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...view } } });
  fireEvent(list(), 'contentSizeChange', content.width, content.height);
  for (let row = 0; row < 90; row += 5) scrollTo(row * pitch + 1);

  // The first fifteen rows, and seven screenfuls with a row's edge at either end.
  expect(scrollTo(90 * pitch - gap / 2)).toBeLessThanOrEqual(15 + (7 * viewHeight) / pitch + 2);
});
