import { zoneOfPlace } from '@bus-ticket-running/rules';
import { html } from '@bus-ticket-running/text';
import { printPage } from '../../../utils/printPage';
import { wordPlace } from '../eventWords';
import { figuresOfResult, startOfEntry, wordCategory } from './entryWords';

const STYLE = html`<style>
  @page {
    size: A4 landscape;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html,
  body {
    height: 100%;
  }
  body {
    padding: 10mm;
    font:
      13pt/1.35 system-ui,
      sans-serif;
    color: #16161c;
    text-align: center;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  main {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: space-between;
    height: 100%;
    padding: 10mm 18mm 7mm;
    border: 2.4mm double #c9a84c;
  }
  svg {
    width: 22mm;
  }
  h1 {
    margin-top: 2mm;
    font-size: 15pt;
    letter-spacing: 0.3em;
    text-transform: uppercase;
    color: #7a5f14;
  }
  h2 {
    font:
      700 34pt/1.1 Georgia,
      serif;
  }
  h3 {
    font-size: 20pt;
    line-height: 1.2;
  }
  p {
    margin: 2mm 0;
    color: #555;
  }
  dl {
    display: flex;
  }
  dl div {
    display: flex;
    flex-direction: column-reverse;
    padding: 0 10mm;
  }
  dl div + div {
    border-left: 0.3mm solid #c9a84c;
  }
  dt {
    font-size: 10pt;
    color: #555;
  }
  dd {
    font-size: 21pt;
    font-weight: 800;
    white-space: nowrap;
  }
  footer {
    font-size: 9pt;
    color: #555;
  }
</style>`;

const MEDAL = html`<svg viewBox="0 0 60 72">
  <path d="M10 0h15l11 26H21zM50 0H35L24 26h15z" fill="#16161c" />
  <circle cx="30" cy="46" r="25" fill="#c9a84c" />
  <circle cx="30" cy="46" r="20" fill="#e8c76b" />
  <path d="M30 33l3.8 8.4 9.2 1-6.9 6.2 1.9 9-8-4.6-8 4.6 1.9-9-6.9-6.2 9.2-1z" fill="#16161c" />
</svg>`;

/** A finisher's certificate, A4 on its side. */
export function certificatePage(entry, { t, format, displayName, issuer }) {
  const { event } = entry;
  const figures = [...figuresOfResult(entry, t, format), { label: 'BIB', value: entry.bib }];

  return printPage({
    language: format.language,
    title: t('events.result.certificateTitle'),
    style: STYLE,
    body: html`<main>
      <header>
        ${MEDAL}
        <h1>${t('events.result.certificateTitle')}</h1>
      </header>
      <section>
        <h2>${displayName}</h2>
        <p>${t('events.result.completed', { category: wordCategory(entry, format) })}</p>
        <h3>${event.name}</h3>
        <p>${wordPlace(event, t)} · ${format.date(startOfEntry(entry), zoneOfPlace(event))}</p>
      </section>
      <dl>
        ${figures.map(
          ({ label, value }) =>
            html`<div>
              <dt>${label}</dt>
              <dd>${value}</dd>
            </div>`,
        )}
      </dl>
      <footer>${issuer}</footer>
    </main>`,
  });
}
