import { getLocales } from 'expo-localization';

/** The codes of the phone's languages, the preferred one first. Older Android calls Indonesian `in`. */
export const phoneLanguages = () =>
  getLocales().map(({ languageCode }) => (languageCode === 'in' ? 'id' : languageCode));
