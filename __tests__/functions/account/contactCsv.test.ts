import Papa from 'papaparse';
import {CSV_HEADER, formatContactRow} from '../../../functions/src/account/export/contactCsv';
import {buildContact} from '../../support/factories';

function exportRow(fields, dates = []) {
  return Papa.parse(CSV_HEADER + formatContactRow(buildContact(fields), dates), {header: true})
    .data[0];
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t1', '=1+1\nsecond line', '＝1+1'])(
  'the cell %j is marked as text',
  notes => {
    expect(exportRow({notes}).Notes).toBe(`'${notes}`);
  },
);

test('quotes, commas and line breaks stay inside their cell', () => {
  expect(exportRow({notes: 'Said "hi",\nthen left'}).Notes).toBe('Said "hi",\nthen left');
});

test.each([
  [1990, '1990-02-04'],
  [null, "'--02-04"],
])('a birthday with year %s is written as %s', (year, expectedCell) => {
  expect(exportRow({}, [{kind: 'birthday', month: 2, day: 4, year}]).Birthday).toBe(expectedCell);
});
