import { buildBodyWeightSchema, formatWeightInput } from './body-weight-schema';

test('a weight typed in pounds reads back as typed', () => {
  expect(formatWeightInput(buildBodyWeightSchema('lb').parse('181,4'), 'lb')).toBe('181.4');
});

test('an unchanged weight keeps its stored value', () => {
  expect(buildBodyWeightSchema('lb', 82.3).parse(formatWeightInput(82.3, 'lb'))).toBe(82.3);
});

test.each(['33', '662', 'heavy'])('%s lb is refused', (text) => {
  expect(buildBodyWeightSchema('lb').safeParse(text).error.issues[0].message).toBe(
    'Enter a number from 34 to 661 lb.',
  );
});
