import { onlineManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import CrashGuard from '../src/components/frame/CrashGuard';
import { queryClient } from '../src/services/server/queryCache';

const TicketCount = () => <Text>{queryClient.getQueryData(['pass'])?.tickets.length ?? 'Loading'}</Text>;

test('a stored read that cannot be drawn is dropped on reopening, once it can be fetched again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  queryClient.setQueryData(['pass'], { totalIdr: 5 });
  await queryClient.invalidateQueries();
  render(
    <CrashGuard>
      <TicketCount />
    </CrashGuard>,
  );

  onlineManager.setOnline(false);
  fireEvent.press(screen.getByRole('button'));
  expect(queryClient.getQueryData(['pass'])).toEqual({ totalIdr: 5 });

  onlineManager.setOnline(true);
  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByText('Loading')).toBeTruthy();
});
