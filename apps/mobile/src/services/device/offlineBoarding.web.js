import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const locateFile = () => decoderUrl;

async function loadDecoder() {
  // The camera imports it this way too. A plain import would put it in every visitor's first load.
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true }).catch(purgeZXingModule);
}

/** Loads the QR decoder from our own server instead of a CDN, and has the browser store the app. */
export function prepareForNoSignal() {
  // Whichever of these fails for want of a signal is tried again at the next call.
  loadDecoder().catch(() => {});
  // Browsers offer no service worker on plain HTTP, other than on loopback.
  if (!__DEV__)
    navigator.serviceWorker?.register('/app/service-worker.js', { scope: '/app' }).catch(() => {});
}
