import { TODAY } from '../../../testing/builders';
import { buildHeartRateSchema, previewMaxHr } from './heart-rate-form';

const EMPTY_VALUES = { birthYear: '', maxHr: '', restingHr: '' };
const parseValues = (values) =>
  buildHeartRateSchema(TODAY).safeParse({ ...EMPTY_VALUES, ...values });

test('empty fields become null', () => {
  expect(parseValues({}).data).toEqual({ birthYear: null, maxHr: null, restingHr: null });
});

test.each([
  ['birthYear', { birthYear: '95' }],
  ['birthYear', { birthYear: '2028' }],
  ['maxHr', { maxHr: '251' }],
  ['maxHr', { maxHr: '180.5' }],
  ['restingHr', { restingHr: '19' }],
  ['restingHr', { restingHr: '110', maxHr: '110' }],
])('%s has the error for %j', (field, values) => {
  expect(parseValues(values).error.issues[0].path).toEqual([field]);
});

test('the preview uses the birth year while the max heart rate is incomplete', () => {
  expect(previewMaxHr({ birthYear: '1997', maxHr: '18' }, TODAY)).toBe(190);
});
