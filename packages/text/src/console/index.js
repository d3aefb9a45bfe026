import * as en from './en/index.js';
import * as id from './id/index.js';

/** The console's wording by language, then page. It has its own entry point, which keeps it out of the app. */
export const consoleWords = { en: { ...en }, id: { ...id } };
