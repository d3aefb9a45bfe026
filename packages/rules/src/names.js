// The database folds stored names with its own `fold_name`. A test holds the two to the same answers.
const JOINERS = /['`\u00b4\u02b9-\u02bf\u2010-\u2015\u2018\u2019\u2032\u2212-]/g;
const SILENT = /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
const BREAKS = /[^a-z0-9\u00c0-\u1fff\u2c00-\u2fff\u3040-\u{1efff}\u{20000}-\u{3ffff}-]+/gu;
const PLAIN_LETTERS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Lower case with no accents. Apostrophes and hyphens become `-`, and other punctuation a space. */
export const foldName = (name) =>
  name
    .replace(JOINERS, '-')
    .normalize('NFKD')
    .replace(SILENT, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(BREAKS, ' ');

/** Each typed word as its parts: `Siti Nur'aini` gives `[['siti'], ['nur', 'aini']]`. */
export const searchWords = (typed) =>
  foldName(typed)
    .split(' ')
    .map((word) => word.split('-').filter(Boolean))
    .filter((parts) => parts.length > 0);

/** Only a name's letters and digits, so that two spellings of it are equal. */
export const nameKey = (name) => foldName(name).replace(/[ -]/g, '');

/** Gives a test of whether a text holds every typed word. */
export function holdsWords(typed) {
  const wanted = searchWords(typed).map((parts) => parts.join(''));
  return (text) => {
    const key = nameKey(text);
    return wanted.every((word) => key.includes(word));
  };
}
