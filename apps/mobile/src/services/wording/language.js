import { messages } from '@bus-ticket-running/text';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { phoneLanguages } from './phoneLanguages';

export const LANGUAGES = [
  { value: 'id', label: 'Bahasa Indonesia' },
  { value: 'en', label: 'English' },
];

/** Visitors whose phone speaks neither language get English. */
const phoneLanguage = () => phoneLanguages().find((code) => code in messages) ?? 'en';

export const i18n = createInstance();

i18n.on('languageChanged', (language) => globalThis.document?.documentElement.setAttribute('lang', language));
i18n.use(initReactI18next).init({
  resources: { en: { translation: messages.en }, id: { translation: messages.id } },
  lng: phoneLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  nsSeparator: false,
  // React keeps values as text, and so does `html` for receipts.
  interpolation: { escapeValue: false },
});

export const describeError = (error) => i18n.t([`refusals.${error.code}`, 'refusals.server_error']);
