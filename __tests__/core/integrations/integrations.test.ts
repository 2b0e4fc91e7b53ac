import {findCallerIds, parseCallerLabel} from '../../../core/integrations/callRecordings';
import {parsePairingCode} from '../../../core/integrations/pairingCodes';
import {isOngoingPeriod, parseProfileUrl} from '../../../core/integrations/profiles';
import {buildContact} from '../../support/factories';

test.each([
  ['BCDFG-23456', 'BCDFG-23456'],
  [' bcdfg 23456\n', 'BCDFG-23456'],
  ['BCDFG–23456', 'BCDFG-23456'],
  ['BCDFG-2345', null],
  ['Good evening', null],
])('parsePairingCode(%j) returns %j', (text, expected) => {
  expect(parsePairingCode(text)).toBe(expected);
});

test.each([
  ['https://pt.linkedin.com/in/ines/?trk=feed', 'https://www.linkedin.com/in/ines'],
  ['https://www.linkedin.com/in/ines/en', 'https://www.linkedin.com/in/ines'],
  ['https://www.linkedin.com/in/ines/details/skills/', null],
  ['https://www.linkedin.com/company/tidewater', null],
  ['https://linkedin.com.example.com/in/ines', null],
])('parseProfileUrl(%j) returns %j', (url, expected) => {
  expect(parseProfileUrl(url)).toBe(expected);
});

test.each([
  ['Mar 2024 - Present', true],
  ['mars 2024 - aujourd’hui', true],
  ['2024年3月 - 現在', true],
  ['Feb 2021 - Mar 2024', false],
  ['May 2022', false],
])('isOngoingPeriod(%j) returns %j', (period, expected) => {
  expect(isOngoingPeriod(period)).toBe(expected);
});

test.each([
  ['Call recording Maya Chen_270112_093015.m4a', 'Maya Chen'],
  ['Call +442079460123_270112_093015.m4a', '+442079460123'],
  ['통화 녹음 김민수_270112_093015.m4a', '김민수'],
  ['Maya Chen(02079460123)_20270112093015.mp3', 'Maya Chen (02079460123)'],
  ['02079460123(02079460123)_20270112093015.mp3', '02079460123'],
  ['20270112_093015.123+0100_in_+442079460123_Maya Chen.oga', '+442079460123 Maya Chen'],
  ['Callum Reid 2027-01-12 09-30-15.m4a', 'Callum Reid'],
  ['20270112_093015.amr', ''],
])('parseCallerLabel(%j) returns %j', (fileName, expected) => {
  expect(parseCallerLabel(fileName)).toBe(expected);
});

test.each([
  ['Call with 020 7946 0123', ['chen']],
  ['Call with Zoë (+442079460123)', ['chen']],
  ['Call with Maya Chen', ['chen']],
  ['Call with zoe', ['zoe']],
  ['Call with Mayantha', []],
])('findCallerIds(%j) returns %j', (title, expectedIds) => {
  const contacts = [
    buildContact({id: 'maya', name: 'Maya'}),
    buildContact({id: 'chen', name: 'Maya Chen', phones: ['+442079460123']}),
    buildContact({id: 'zoe', name: 'Zoë'}),
  ];

  expect(findCallerIds(title, contacts, 'GB')).toEqual(expectedIds);
});
