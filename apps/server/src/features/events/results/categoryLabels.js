// A category column may hold a race ("10K", "Marathon"), a division ("M40", "Umum Putri") or the event's title.

const MARATHON_M = 42_195;
const MILE_M = 1609.344;
// "21K" is a half marathon, and "3 miles" a 5K.
const SAME_DISTANCE_WITHIN = 0.04;

const squeezed = (text) => text.replace(/\s/g, '').toLowerCase();
const asWords = (text) =>
  ` ${text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `;
const namesOf = ({ code, name }) => [code, name].filter(Boolean);

const findNamedCategory = (categories, label) =>
  categories.find((category) => namesOf(category).some((name) => squeezed(name) === squeezed(label)));

/** A code such as M or 40 is also a word of "M 40-44", so it proves nothing there. */
const mentions = (label, category) =>
  namesOf(category).some((name) => !/^(.|\d+)$/.test(name) && asWords(label).includes(asWords(name)));

function distanceIn(label) {
  const [, number, unit] = /(\d+(?:[.,]\d+)?)[ -]?(km?|mi(?:les?|ler)?)(?!\p{L})/iu.exec(label) ?? [];
  if (number) return Number(number.replace(',', '.')) * (/^k/i.test(unit) ? 1000 : MILE_M);
  const [, metres] = /^(\d{4,6}) ?m?$/i.exec(label) ?? [];
  if (metres) return Number(metres);
  if (/^(half|hm|setengah marath?on)\b/i.test(label)) return MARATHON_M / 2;
  return /^(full|fm|marath?on)\b/i.test(label) ? MARATHON_M : null;
}

/** Null if the label says nothing either way. */
function isOfAnotherRace(label, category, categories) {
  const isTitle = /\p{L}.*\b20\d\d\b/u.test(label);
  const isAgeGroup = /^[MFWLP] ?\d\d(-\d\d|\+)?$/i.test(label);
  if (isTitle || isAgeGroup || mentions(label, category)) return false;
  const distanceM = distanceIn(label);
  if (distanceM) return Math.abs(distanceM / category.distanceM - 1) > SAME_DISTANCE_WITHIN;
  return categories.some((other) => mentions(label, other)) || null;
}

/** Gives `judge(cells, categoryOfBib)`: a row's `category`, and the label, if any, that is in `conflict` with it. */
export function createCategoryJudge({ rows, headings }, indexes, { categories, chosenCategory }) {
  const columns = indexes.map((index) => {
    const labels = [...new Set(rows.map(({ cells }) => cells[index] ?? ''))];
    return {
      index,
      isDistance: /^(distance|jarak)/i.test(headings[index]),
      namesCategories: labels.some((label) => findNamedCategory(categories, label)),
    };
  });

  return function judge(cells, categoryOfBib) {
    const filled = columns.filter(({ index }) => /[\p{L}\p{N}]/u.test(cells[index] ?? ''));
    const named = filled.map(({ index }) => findNamedCategory(categories, cells[index]));
    const stated = categoryOfBib ?? named.find(Boolean);
    const category = stated ?? chosenCategory;
    if (!category) return {};

    const conflict = filled.find(({ index, isDistance, namesCategories }, position) => {
      if (named[position]) return named[position] !== category;
      const isBareKm = isDistance && /^\d{1,3}([.,]\d+)?$/.test(cells[index]);
      const label = isBareKm ? `${cells[index]} km` : cells[index];
      // Among our own categories' names, an unknown one is most likely a race that was not entered here.
      return isOfAnotherRace(label, category, categories) ?? (namesCategories && !stated);
    });
    return { category, conflict: conflict && cells[conflict.index] };
  };
}
