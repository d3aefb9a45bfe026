import { html } from '@bus-ticket-running/text';

/** A whole page for `sharePdf`. `style` and `body` come from `html`. */
export const printPage = ({ language, title, style, body }) =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width" />
          <title>${title}</title>
          ${style}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
