import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCodeFile } from '../../src/features/rewards/codeFile.js';

const READABLE = {
  'a list': 'AB-01\nAB-02',
  'a padded list from Windows, with gaps': '\uFEFF AB-01 \r\n\r\n\u200BAB-02\u00A0\r\n',
  'one line': 'AB-01, AB-02',
  'a row pasted from a spreadsheet': 'AB-01\tAB-02',
  'a list with empty cells after it': 'AB-01;;\nAB-02;;',
  'one column': 'Kode Voucher\nAB-01\nAB-02',
  'a table with a title and semicolons':
    'Voucher\nJanuari\n\nNo;Kode;Nilai\n1;AB-01;25,5\n2;"AB-02";25,5\n;;',
  'a product code beside the voucher code': 'Code,Voucher code\nSKU-1,AB-01\nSKU-1,AB-02',
  'two exports joined': 'code,value\nAB-01,1\ncode,value\nAB-02,1',
  "Excel's Unicode text": Buffer.from('\uFEFFCode\tValue\r\nAB-01\t1\r\nAB-02\t1', 'utf16le'),
  'cells forced to be text': `code\n="AB-01"\n'AB-02`,
};

for (const [name, content] of Object.entries(READABLE)) {
  test(`codes are read from ${name}`, async () => {
    assert.deepEqual(await readCodeFile(Buffer.from(content)), ['AB-01', 'AB-02']);
  });
}

test('zeros and case are kept', async () => {
  assert.deepEqual(await readCodeFile(Buffer.from('001234\n991234')), ['001234', '991234']);
  assert.deepEqual(await readCodeFile(Buffer.from('aB3dE\nXy9zQ')), ['aB3dE', 'Xy9zQ']);
});

const REFUSED = {
  nothing: ['\n \n', 'empty'],
  'only a heading': ['Code', 'empty'],
  'a workbook': ['PK\x03\x04\x14\x00,\x00\nabc', 'unreadable', 1],
  'a table with no heading': ['AB-01,25000\nAB-02,25000', 'noHeading', 1],
  'two columns of codes': ['Code,Kode\nAB-01,CD-01', 'twoHeadings', 1],
  'a shifted row': ['Value,Code\n25000,AB-01\n25,5000,AB-02', 'misaligned', 3],
  'a row with no code': ['Code,Value\nAB-01,1\n,1', 'missing', 3],
  'codes with spaces between': ['AB-01 AB-02', 'notCode', 1],
  'an unknown heading': ['Token\nAB-01', 'word', 1],
  'a total': ['Code,Value\nAB-01,1\nTotal,1', 'word', 3],
  'a total under codes without digits': ['Code\nKOPIHEMAT\nTEHMANIS\nTotal', 'word', 4],
  'a title over codes without digits': ['Promo\nKOPIHEMAT\nTEHMANIS', 'word', 1],
  'a rounded number': ['Code\n1.23457E+15', 'rounded', 2],
  'dropped zeros': ['Code\n991234\n1234', 'lostZeros', 3],
  'too many': [Array.from({ length: 10_001 }, (_, number) => `AB-${number}`).join('\n'), 'tooMany'],
};

for (const [name, [content, problem, line]] of Object.entries(REFUSED)) {
  test(`a file of ${name} is refused, with its line`, () =>
    assert.rejects(readCodeFile(Buffer.from(content)), { code: 'bad_codes', details: { problem, line } }));
}
