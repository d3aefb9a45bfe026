import { zoneOfPlace } from '@bus-ticket-running/rules';
import { html } from '@bus-ticket-running/text';
import createQr from 'qrcode-generator';
import { printPage } from '../../../utils/printPage';
import { wordPlace } from '../eventWords';
import { startOfEntry, wordCategory } from './entryWords';

const QUIET_MODULES = 4;
// The number fills the BIB's width, whatever its length.
const NUMBER_SIZE_MM = { most: 34, shared: 205 };

const STYLE = html`<style>
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    max-width: 210mm;
    padding: 12mm;
    margin: auto;
    font:
      11pt/1.4 system-ui,
      sans-serif;
    color: #16161c;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  .bib {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    min-height: 128mm;
    overflow: hidden;
    border: 0.4mm solid #16161c;
    border-radius: 6mm;
    text-align: center;
  }
  .bib header {
    padding: 8mm 12mm;
    background: #e8c76b;
    font-size: 18pt;
    line-height: 1.2;
    font-weight: 800;
  }
  .bib h1 {
    font-weight: 900;
    line-height: 1.1;
    letter-spacing: 0.04em;
    white-space: nowrap;
  }
  .bib h2 {
    padding: 0 10mm;
    font-size: 28pt;
    line-height: 1.2;
  }
  .bib footer {
    padding: 5mm 12mm;
    background: #16161c;
    color: #fff;
    font-size: 14pt;
    font-weight: 700;
  }
  .slip {
    display: flex;
    gap: 8mm;
    align-items: flex-start;
    margin-top: 10mm;
    padding-top: 8mm;
    border-top: 0.4mm dashed #777;
  }
  .slip svg {
    flex: none;
    width: 56mm;
    height: 56mm;
  }
  .slip div {
    flex: 1;
  }
  table {
    width: 100%;
    margin: 3mm 0;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 1.6mm 0;
    border-top: 0.2mm solid #ddd;
    text-align: left;
    vertical-align: top;
  }
  th {
    width: 42%;
    padding-right: 3mm;
    font-weight: 400;
    color: #555;
  }
  td {
    font-weight: 600;
  }
  p {
    margin-top: 2mm;
    font-size: 9.5pt;
    color: #555;
  }
</style>`;

function qrSvg(text) {
  const qr = createQr(0, 'M');
  qr.addData(text);
  qr.make();
  const places = [...Array(qr.getModuleCount()).keys()];
  const squares = places.flatMap((row) =>
    places.filter((column) => qr.isDark(row, column)).map((column) => `M${column} ${row}h1v1h-1z`),
  );
  const size = places.length + 2 * QUIET_MODULES;
  return html`<svg viewBox="-${QUIET_MODULES} -${QUIET_MODULES} ${size} ${size}" shape-rendering="crispEdges">
    <path d="${squares.join('')}" />
  </svg>`;
}

/** An A4 page: the BIB, and under a cutting line the slip with its QR, which is not for wearing. */
export function bibPage(entry, { t, format, displayName, issuer }) {
  const { event } = entry;
  const at = (instant) => instant && format.dateTime(instant, zoneOfPlace(event));
  const numberMm = Math.min(NUMBER_SIZE_MM.most, NUMBER_SIZE_MM.shared / entry.bib.length);
  const facts = [
    [t('events.bib.runner'), displayName],
    [t('events.details.shirtSize'), entry.shirtSize],
    [t('events.bib.venue'), wordPlace(event, t)],
    [t('events.steps.start.ahead'), at(startOfEntry(entry))],
    [t('events.pack.from'), at(event.packFrom)],
    [t('events.pack.until'), at(event.packUntil)],
  ].filter(([, value]) => value);

  return printPage({
    language: format.language,
    title: `BIB ${entry.bib}`,
    style: STYLE,
    body: html`<section class="bib">
        <header>${event.name}</header>
        <div>
          <h1 style="font-size: ${numberMm}mm">${entry.bib}</h1>
          <h2>${entry.bibName ?? displayName}</h2>
        </div>
        <footer>${wordCategory(entry, format)}</footer>
      </section>
      <section class="slip">
        ${qrSvg(entry.qrToken)}
        <div>
          <h3>${t('events.bib.slip', { bib: entry.bib })}</h3>
          <table>
            ${facts.map(
              ([label, value]) =>
                html`<tr>
                  <th>${label}</th>
                  <td>${value}</td>
                </tr>`,
            )}
          </table>
          <p>${t('events.bib.slipHelp')}</p>
          <p>${issuer}</p>
        </div>
      </section>`,
  });
}
