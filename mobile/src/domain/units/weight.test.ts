import fc from 'fast-check';

import { convertFromKg, convertToKg } from './weight';

test('a weight typed in pounds reads back as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 110_200 }), (hundredths) => {
      expect(convertFromKg(convertToKg(hundredths / 100, 'lb'), 'lb')).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});
