import { messages } from '@bus-ticket-running/text';
import { defaultI18nProvider } from 'react-admin';
import { language } from '../kit/language.js';

/** The contract's field errors are keys, which react-admin's inputs pass through here. */
export const i18nProvider = {
  ...defaultI18nProvider,
  translate(key, options) {
    const { fields } = messages[language()];
    return Object.hasOwn(fields, key) ? fields[key] : defaultI18nProvider.translate(key, options);
  },
};
