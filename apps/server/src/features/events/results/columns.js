import { readRaceTime } from '@bus-ticket-running/rules';

// What timing companies call each column, in English and Indonesian, surest first. Headings are
// compared in lower case, without spaces, punctuation or a unit in brackets.
const NAMES = {
  bibColumn: [
    /^((no|nomor|nomer|race)?bib(no|nr|num|number)?|(no|nomor)(dada|peserta|start)|(race|start)(no|nr|number))$/,
  ],
  timeColumn: [
    /^(official|finish|waktu)?(nett?|netto|chip|bersih)(finish)?(time|result)?$|^time(nett?|chip)$/,
    /^(official|final|total|race|elapsed|finish|finishing)?time$|^(catatan)?waktu(finis|finish|tempuh|resmi)?$/,
    /^(official|waktu)?(gun|gross|bruto|brutto|kotor)(time)?$|^time(gun|gross)$/,
    /^(result|hasil)$/,
  ],
  statusColumn: [/^(race|result|finish)?status$/],
  categoryColumn: [
    /^(race)?(category|cat|kategori)(code|name|lomba)?$/,
    /^((race|event|contest|course)(name)?|(distance|jarak)(km)?|lomba)$/,
  ],
};
/** These hold other things, but a DNF or DQ in them counts. */
const REMARKS =
  /^((overall)?(place|pl|pos|position|rank)|overall|peringkat|posisi|remarks?|notes?|ket|keterangan)$/;
const NEEDED = { bibColumn: 'bib_column_needed', timeColumn: 'time_column_needed' };
const AMBIGUOUS = { ...NEEDED, statusColumn: 'status_column_needed' };

const plain = (heading) =>
  heading
    .toLowerCase()
    .replace(/[([][hms:.\s]+[)\]]/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const indexesOf = (headings, isWanted) =>
  headings.flatMap((heading, index) => (isWanted(heading) ? [index] : []));

function findCandidates({ headings, columns }, role, choice) {
  if (choice) {
    const exact = indexesOf(columns, (column) => column === choice);
    return exact.length > 0 ? exact : indexesOf(columns, (column) => plain(column) === plain(choice));
  }
  const tiers = NAMES[role].map((name) => indexesOf(headings, (heading) => name.test(plain(heading))));
  return tiers.find((tier) => tier.length > 0) ?? [];
}

/** How many of the columns that we look for these cells name. */
export const scoreHeadings = (cells, choices) =>
  Object.keys(NAMES).filter(
    (role) => findCandidates({ headings: cells, columns: cells }, role, choices[role]).length > 0,
  ).length;

/** Each role's column index, where exactly one fits; any doubt is among the `problems`. */
export function chooseColumns(sheet, choices) {
  const { line, headings, columns } = sheet;
  const indexes = {
    remarks: indexesOf(headings, (heading) => REMARKS.test(plain(heading))),
    // A file may have both an age group and a race, and either can be headed Category.
    categories: indexesOf(headings, (heading) =>
      NAMES.categoryColumn.some((name) => name.test(plain(heading))),
    ),
  };
  const problems = [];
  for (const role of Object.keys(NAMES)) {
    const found = findCandidates(sheet, role, choices[role]);
    if (found.length === 1) indexes[role] = found[0];
    else if (found.length > 1 && AMBIGUOUS[role]) {
      problems.push({ line, code: AMBIGUOUS[role], value: found.map((index) => columns[index]).join(', ') });
    } else if (choices[role]) problems.push({ line, code: 'column_unknown', value: choices[role] });
    else if (NEEDED[role]) problems.push({ line, code: NEEDED[role], value: null });
  }
  const chosen = Object.fromEntries(Object.keys(NAMES).map((role) => [role, columns[indexes[role]] ?? null]));
  // Without headings the first runner would be taken for them, and lost.
  const isResult = readRaceTime(chosen.timeColumn ?? '') !== null || /^\d+$/.test(chosen.bibColumn);
  const isUnknown = problems.length > 0 && scoreHeadings(headings, {}) === 0;
  if (isResult || (isUnknown && headings.some((heading) => readRaceTime(heading) !== null))) {
    return { indexes, chosen, problems: [{ line, code: 'headings_missing', value: null }] };
  }
  return { indexes, chosen, problems };
}
