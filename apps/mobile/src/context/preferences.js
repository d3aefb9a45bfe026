import { create } from 'zustand';
import { i18n } from '../services/wording/language';
import { readStored, writeStored } from '../services/storage/storage';

const KEY = 'preferences';

/** Choices that belong to this phone. Null means not chosen: follow the phone, or the profile's city. */
export const usePreferences = create(() => ({ language: null, networkCode: null }));

function apply(choices) {
  usePreferences.setState(choices);
  if (choices.language) i18n.changeLanguage(choices.language);
}

export function setPreference(choices) {
  apply(choices);
  writeStored(KEY, usePreferences.getState());
}

/** The island is one user's choice, where the language stays with the phone. */
export function forgetNetwork() {
  if (usePreferences.getState().networkCode) setPreference({ networkCode: null });
}

export const restorePreferences = async () => apply((await readStored(KEY)) ?? {});
