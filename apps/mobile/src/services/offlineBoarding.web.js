import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const locateFile = () => decoderUrl;

/** Loads the QR decoder from our own server instead of a CDN, and has the browser store the app. */
export function prepareForNoSignal() {
  // Whichever of these fails for want of a signal is tried again at the next call.
  prepareZXingModule({ overrides: { locateFile }, fireImmediately: true }).catch(purgeZXingModule);
  // Browsers offer no service worker on plain HTTP, other than on loopback.
  if (!__DEV__)
    navigator.serviceWorker?.register('/app/service-worker.js', { scope: '/app' }).catch(() => {});
}
