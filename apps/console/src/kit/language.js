import { messages } from '@bus-ticket-running/text';
import { consoleWords } from '@bus-ticket-running/text/console';
import { createInstance } from 'i18next';

const CHOICE_KEY = 'console-language';

/** The operator's choice, or else the browser's. It holds until the page is loaded again, so any module may use `t`. */
export const language = /^id\b/.test(localStorage.getItem(CHOICE_KEY) ?? navigator.language) ? 'id' : 'en';

export function chooseLanguage(chosen) {
  localStorage.setItem(CHOICE_KEY, chosen);
  location.reload();
}

/** What the console says in the app's own words: refusals, fields' errors, cities and the like. */
export const wording = messages[language];

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: consoleWords.en }, id: { translation: consoleWords.id } },
  lng: language,
  initAsync: false,
  nsSeparator: false,
  // React keeps values as text.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT(language);

// A verdict is read by the crew and shown to a visitor, so it has both languages at once.

export const inBoth = (key, values) => ({
  id: i18n.t(key, { ...values, lng: 'id' }),
  en: i18n.t(key, { ...values, lng: 'en' }),
});

export const sideBySide = (key) => Object.values(inBoth(key)).join(' · ');
