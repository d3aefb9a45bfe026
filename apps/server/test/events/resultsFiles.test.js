import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_RESULT_ROWS } from '@bus-ticket-running/contract';
import { readResultsFile } from '../../src/features/events/results/read.js';

const categories = [
  { code: '10K', name: null, distanceM: 10_000 },
  { code: 'HM', name: 'Half Marathon', distanceM: 21_098 },
];

/** Each row as `BIB result`, then each problem as `line code`. */
async function read(content, choices) {
  const file = await readResultsFile(Buffer.from(content), {
    categories,
    chosenCategory: categories[0],
    ...choices,
  });
  return [
    ...file.rows.map(({ bib, status, resultSec }) => `${bib} ${resultSec ?? status}`),
    ...file.problems.map(({ line, code }) => `${line} ${code}`),
  ];
}

const ORDINARY_FILES = {
  'commas and a quoted fraction': 'Bib,Time\n1,"00:45:27,03"\n2,DNF\n',
  'semicolons under a title':
    'Hasil lomba; 10K\r\n\r\nNo. BIB;Nama;Waktu\r\n1;A, B;00:45:27,03\r\n2;C;dnf\r\n',
  'tabs in UTF-16': Buffer.from('\uFEFFBIB\tChip Time\r\n10k-1\t45:28\r\n10K 0002\tDNF\r\n', 'utf16le'),
  'Windows-1252 names': Buffer.from('bib,name,time\n1,Ré,45:28\n2,Zoë,DNF', 'latin1'),
  'old Mac line ends': 'bib,time\r1,45:28\r2,DNF\r',
  'padded and quoted cells': 'bib , time\n "1" , "45:28"\n="0002",  DNF ',
  'a status column': 'Bib#,Time (h:mm:ss),Status\n1,0:45:28,Finished\n2,0:20:11,DNF',
  'a status only where needed': 'bib,time,status\n1,45:28\n2,,DNF',
  'a mark in the place column': 'Place,Bib,Time\n1,1,45:28\nDNF,2,44:00',
  'net beside gun': 'Bib,Gun Time,Net Time,Pace\n1,46:00,45:28,4:33\n2,DNF,DNF,',
  'page breaks and a footer': 'bib,time\n1,45:28\n,\nbib,time\n2,DNF\nPrinted at 10:15',
  'a row of units': 'bib,name,time\n-,-,h:mm:ss\n1,A,45:28\n2,B,DNF',
  'a word for the separator': 'sep=;\nbib;time\n1;0.45.28\n2;D.N.F.',
};
for (const [name, content] of Object.entries(ORDINARY_FILES)) {
  test(`reads ${name}`, async () => assert.deepEqual(await read(content), ['10K-0001 2728', '10K-0002 dnf']));
}

const DOUBTFUL_FILES = {
  'hours and minutes without seconds': ['bib,time\n1,1:21', '2 time_doubtful'],
  "a spreadsheet's 45 hours": ['bib,time\n1,45:28:00', '2 time_doubtful'],
  'a time of day': ['bib,time\n1,12:45:28 AM', '2 time_unreadable'],
  'decimal minutes': ['bib,time\n1,45.28', '2 time_unreadable'],
  'no time': ['bib,time\n1,', '2 time_missing'],
  'a status of its own': ['bib,time,status\n1,45:28,Protest', '2 status_unreadable'],
  'a finisher who did not finish': ['bib,time,status\n1,DNF,OK', '2 status_conflict'],
  "another event's BIB": ['bib,time\n5K-1,45:28', '2 bib_unreadable'],
  'a time with no BIB': ['bib,time\n,45:28', '2 bib_unreadable'],
  'a line with another separator': ['bib,time\n1;45:28', '2 bib_unreadable'],
  'a comma in a name': ['bib,name,time,pace\n1,Runner, A,45:28,4:33', '2 row_misaligned'],
  'two time columns': ['bib,time,Time\n1,45:28,46:00', '1 time_column_needed'],
  'only a split time': ['bib,5K time\n1,22:00', '1 time_column_needed'],
  'a number that may be the place': ['No,time\n1,45:28', '1 bib_column_needed'],
  'no headings': ['1,45:28\n2,46:00', '1 headings_missing'],
  'an unclosed quote': ['bib,name,time\n1,"A,45:28\n2,B,46:00', '2 file_unreadable'],
  'a workbook': ['PK\x03\x04\x14\x00,\x00\nabc', '1 file_unreadable'],
  'no rows': ['bib,time\n', '1 file_empty'],
  nothing: ['', '1 file_empty'],
  'too many rows': [`bib,time\n${'1,45:28\n'.repeat(MAX_RESULT_ROWS + 1)}`, '50002 file_too_long'],
};
for (const [name, [content, problem]] of Object.entries(DOUBTFUL_FILES)) {
  test(`names ${name}`, async () => assert.deepEqual(await read(content), [problem]));
}

test('a lost cell that would pass the gun time off as the net time is named', async () => {
  const file = 'bib,club,net,gun\n1,A,45:28,46:00\n2,47:00,48:00';
  assert.deepEqual(await read(file), ['10K-0001 2728', '3 row_misaligned']);
});

test('chosen columns outrank detected ones', async () => {
  const file = 'No,Net,Gun Time,Gun Time\n1,45:28,46:00,47:00';
  assert.deepEqual(await read(file, { bibColumn: 'no', timeColumn: 'gun time' }), ['10K-0001 2760']);
  assert.deepEqual(await read(file, { bibColumn: 'No', timeColumn: 'Gun Time (4)' }), ['10K-0001 2820']);
  assert.deepEqual(await read(file, { bibColumn: 'No', timeColumn: 'Chip' }), ['1 column_unknown']);
  assert.deepEqual(await read('1,45:28\n2,46:00', { bibColumn: '1', timeColumn: '45:28' }), [
    '1 headings_missing',
  ]);
});

test("a bare number's category is its row's, else the chosen one, else asked for once", async () => {
  const file = 'Category,Bib,Time\nhalf marathon,1,1:40:00\nM40,1,45:28\nM40,2,46:00\n,hm2,1:41:00';
  assert.deepEqual(await read(file), ['HM-0001 6000', '10K-0001 2728', '10K-0002 2760', 'HM-0002 6060']);
  assert.deepEqual(await read(file, { chosenCategory: undefined }), [
    'HM-0001 6000',
    'HM-0002 6060',
    '3 category_needed',
  ]);
});

const OTHER_RACES = {
  'another distance': 'Category,Bib,Time\n42K,1,3:10:00',
  'a distance among other words': 'Kategori,Bib,Time\nPutra 42.195 km Umum,1,3:10:00',
  'a distance in words': 'Race,Bib,Time\nFull Marathon,1,3:10:00',
  "one of the event's codes among other words": 'Category,Bib,Time\nHM Master,1,1:40:00',
  'a race beside an age group': 'Category,Race,Bib,Time\nM40,42K,1,3:10:00',
  'a bare distance': 'Distance (km),Bib,Time\n42.2,1,3:10:00',
  "a category that is not its BIB's": 'Category,Bib,Time\nHM,10K-1,1:40:00',
};
for (const [name, content] of Object.entries(OTHER_RACES)) {
  test(`a row with ${name} is not given to a 10K runner`, async () =>
    assert.deepEqual(await read(content), ['2 category_conflict']));
}

test("an unknown name in a column of the event's categories is named", async () => {
  const file = 'Category,Bib,Time\n10K,1,45:28\nFun Run,2,46:00';
  assert.deepEqual(await read(file), ['10K-0001 2728', '3 category_conflict']);
});

test('divisions, titles and other spellings of the chosen distance are no conflict', async () => {
  for (const label of [
    'M40-44',
    'Umum Putri',
    '10 KM Open',
    '10,0km',
    '6.2 miles',
    'Marathon 42K Sample 2027',
  ]) {
    assert.deepEqual(await read(`Category;Bib;Time\n${label};1;45:28`), ['10K-0001 2728'], label);
  }
});
