import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import Overlays from '../src/components/overlays/Overlays';
import Sheet from '../src/components/overlays/Sheet';
import { ask } from '../src/context/overlays';
import '../src/services/wording/language';

jest.useFakeTimers();

const backListeners = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});
/** As Android does it: newest first, until one takes it. */
const pressBack = () => act(async () => [...backListeners].reverse().some((listener) => listener()));

const sheet = (onClose) => (
  <PaperProvider>
    <Overlays>
      <Sheet title="Sample sheet" onClose={onClose} />
    </Overlays>
  </PaperProvider>
);

test('a sheet puts away the keyboard that would cover it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(sheet(() => {}));
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("Android's back button answers a question over a sheet first, however often the sheet is redrawn", async () => {
  const [onClose, onAnswer] = [jest.fn(), jest.fn()];
  render(sheet(() => {}));
  act(() => void ask({ title: 'Sample question', confirmLabel: 'Yes' }).then(onAnswer));
  screen.rerender(sheet(onClose));

  await pressBack();
  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(onClose).not.toHaveBeenCalled();

  await pressBack();
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
