import {parseCoordinates} from '../../../core/eventMode/coordinates';

test.each([
  '38.775, -9.09',
  '38.775,-9.09',
  ' (38.775  −9.09) ',
  '38,775; -9,09',
  '38,775, -9,09',
  '38.775° N, 9.09° W',
  '38°46′30″N 9°05′24″w',
])('parseCoordinates reads %s', text => {
  expect(parseCoordinates(text)).toEqual({lat: 38.775, lng: -9.09});
});

test.each(['', 'Lisbon', '38.77', '91, 0', '0, 181', '1, 2, 3', '38°61′N 9°05′W'])(
  'parseCoordinates rejects "%s"',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
