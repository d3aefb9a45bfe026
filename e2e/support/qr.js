import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const decoderPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(decoderPath) } });

/** The text of every dark-on-light QR in a PNG, such as a screenshot. */
export async function decodeQrs(png) {
  const codes = await readBarcodes(png, { formats: ['QRCode'], tryInvert: false });
  return codes.map((code) => code.text);
}

/** The text of the one QR that a page or locator shows, read from its pixels; undefined if none does. */
export async function readQrOn(target) {
  const [text] = await decodeQrs(await target.screenshot());
  return text;
}
