import { formatChange, parseDecimal } from './numbers';

test.each([
  ['82.5', 82.5],
  [' 82,5 ', 82.5],
  [',5', 0.5],
  ['', null],
  ['1e3', NaN],
  ['1,2,3', NaN],
  ['Infinity', NaN],
])('parseDecimal(%j) is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  [1_090, '↑ 1,090'],
  [-12, '↓ 12'],
  [-0.2, null],
])('formatChange(%d) is %s', (difference, expected) => {
  expect(formatChange(difference)).toBe(expected);
});
