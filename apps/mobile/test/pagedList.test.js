import { fireEvent, render, screen } from '@testing-library/react-native';
import PagedList from '../src/components/PagedList';
import '../src/services/language';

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
