import { defaultI18nProvider } from 'react-admin';
import { language, t, wording } from '../kit/language.js';

const LIBRARY_WORDS = {
  'ra.action.clear_input_value': t('frame.clearValue'),
  'ra.input.password.toggle_hidden': t('frame.showPassword'),
  'ra.input.password.toggle_visible': t('frame.hidePassword'),
  'ra.notification.logged_out': t('frame.signedOut'),
};

// The contract's field errors are keys too, which react-admin's inputs pass through here.
const WORDS = new Map(Object.entries({ ...LIBRARY_WORDS, ...wording.fields }));

export const i18nProvider = {
  ...defaultI18nProvider,
  getLocale: () => language,
  translate: (key, options) => WORDS.get(key) ?? defaultI18nProvider.translate(key, options),
};
