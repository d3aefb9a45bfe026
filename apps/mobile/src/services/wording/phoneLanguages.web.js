// Expo's version also works out each language's number formats, which is slow at start-up.
export const phoneLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
