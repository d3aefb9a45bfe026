import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import PaymentCheckout from '../src/components/checkout/PaymentCheckout';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const CHECKOUT = 'https://pay.example.test/checkout/1';
const webview = () => screen.getByLabelText('Payment page').props;
const loadsInside = (url, request) =>
  webview().onShouldStartLoadWithRequest({ url, isTopFrame: true, ...request });

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<PaymentCheckout checkoutUrl={CHECKOUT} origins={['https://gateway.example.test']} />);
});

test("opens the checkout in the app's language, and follows the checkout's own links", () => {
  expect(webview().source).toEqual({ uri: `${CHECKOUT}?lang=en` });
  expect(loadsInside('https://PAY.example.test/next?step=2')).toBe(true);
  expect(loadsInside('https://gateway.example.test/pay/1')).toBe(true);
  expect(loadsInside('https://bank.example.test/3ds', { isTopFrame: false })).toBe(true);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each([
  ['samplewallet://pay?ref=1', 'samplewallet://pay?ref=1'],
  ['intent://pay?ref=1#Intent;package=test.example;scheme=samplewallet;end', 'samplewallet://pay?ref=1'],
  ['https://wallet.example.test/pay', 'https://wallet.example.test/pay'],
  ['https://pay.example.test.other.test/', 'https://pay.example.test.other.test/'],
  ['http://pay.example.test/checkout/1', 'http://pay.example.test/checkout/1'],
])('hands %s to the system', (link, opened) => {
  expect(loadsInside(link)).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(opened);
});

test.each([
  'javascript:void 0',
  'file:///sample.txt',
  'busticketrunning://top-up',
  'intent://x#Intent;end',
  'pay',
])('opens %s nowhere', (link) => {
  expect(loadsInside(link)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a wallet link opens from a frame inside the page too', () => {
  expect(loadsInside('about:blank', { isTopFrame: false })).toBe(true);
  expect(loadsInside('samplewallet://pay', { isTopFrame: false })).toBe(false);
  expect(Linking.openURL.mock.calls).toEqual([['samplewallet://pay']]);
});

test('a wallet that is not installed gets an explanation and the browser as a way on', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app handles this link'));
  await act(async () => loadsInside('samplewallet://pay'));
  expect(screen.getByText(/That wallet app did not open/)).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Open in the browser' }));
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${CHECKOUT}?lang=en`);
});

test("a link to a new window leaves the app, the checkout's own included", () => {
  webview().onOpenWindow({ nativeEvent: { targetUrl: 'https://pay.example.test/terms' } });
  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example.test/terms');
});

test('Android, which names no frame, is held to the same sites', () => {
  const loads = (url) => webview().onShouldStartLoadWithRequest({ url });
  expect(loads('https://gateway.example.test/pay/1')).toBe(true);
  expect(loads('file:///sample.txt')).toBe(false);
  expect(loads('https://wallet.example.test/pay')).toBe(false);
  expect(Linking.openURL.mock.calls).toEqual([['https://wallet.example.test/pay']]);
});

test.each([
  ['does not load', 'onError'],
  ['Android ended', 'onRenderProcessGone'],
  ['iOS ended', 'onContentProcessDidTerminate'],
])('a page that %s can be tried again', (_, event) => {
  act(() => webview()[event]());
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(webview().source.uri).toContain(CHECKOUT);
});
