import * as en from './messages/en/index.js';
import * as id from './messages/id/index.js';

export * from './formats.js';
export * from './html.js';

/** Wording by language, then area: `messages.id.refusals.wrong_code`. */
export const messages = { en: { ...en }, id: { ...id } };
