import { html } from '@bus-ticket-running/text';
import { newToken } from '../ids.js';

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; connect-src 'self'; frame-ancestors 'self'";

/** Sends a small page of the server's own, in the app's colours. Only its own `script` can run. */
export function sendPage(reply, { title, language = 'en', style, body, script }) {
  const nonce = newToken();
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          * {
            box-sizing: border-box;
          }
          body {
            margin: 0;
            padding: 20px;
            background: #0a0a0f;
            color: #f0efe8;
            font:
              16px/1.4 system-ui,
              sans-serif;
          }
          h1,
          h2,
          h3,
          p {
            margin: 0;
          }
          h1 {
            font-size: 26px;
            letter-spacing: -0.8px;
          }
          a {
            color: #e8c76b;
          }
          .card {
            padding: 20px;
            border: 1px solid #ffffff12;
            border-radius: 24px;
            background: linear-gradient(#1c1c26, #13131a);
          }
          .label {
            color: #9997a0;
            font-size: 13px;
            font-weight: 700;
            letter-spacing: 1.6px;
            text-transform: uppercase;
          }
          .quiet {
            color: #9997a0;
            font-size: 14px;
          }
        </style>
        ${style}
      </head>
      <body>
        <main>${body}</main>
        ${script?.(nonce)}
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .header('content-security-policy', `${POLICY}; script-src 'nonce-${nonce}'`)
    .send(String(page));
}
