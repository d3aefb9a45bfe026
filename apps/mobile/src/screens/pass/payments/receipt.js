import { html } from '@bus-ticket-running/text';
import { printPage } from '../../../utils/printPage';

const STYLE = html`<style>
  @page {
    margin: 20mm;
  }
  body {
    max-width: 150mm;
    margin: 24px auto;
    font:
      14px/1.5 system-ui,
      sans-serif;
    color: #16161c;
  }
  header {
    display: flex;
    justify-content: space-between;
    padding-bottom: 12px;
    border-bottom: 3px solid #c9a84c;
    font-weight: 700;
  }
  h1 {
    margin: 28px 0 0;
    font-size: 36px;
  }
  table {
    width: 100%;
    margin: 24px 0;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 10px 0;
    border-top: 1px solid #ddd;
    vertical-align: top;
  }
  th {
    text-align: left;
    font-weight: 400;
    color: #555;
  }
  td {
    text-align: right;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
  p {
    margin: 4px 0;
    color: #555;
  }
</style>`;

/** A page for the PDF: `facts` are { label, value }, and `notes` the lines under them. */
export const receiptPage = ({ language, issuer, title, amount, status, facts, notes }) =>
  printPage({
    language,
    title,
    style: STYLE,
    body: html`<header><span>${issuer}</span><span>${title}</span></header>
      <h1>${amount}</h1>
      <p>${status}</p>
      <table>
        ${facts.map(
          ({ label, value }) =>
            html`<tr>
              <th>${label}</th>
              <td>${value}</td>
            </tr>`,
        )}
      </table>
      ${notes.map((note) => html`<p>${note}</p>`)}`,
  });
