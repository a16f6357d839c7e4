import { TODAY } from '../../../testing/builders';
import { buildReadingChanges, getReadingFormValues, readingFormSchema } from './reading-form';

test.each([
  [{ sleepHours: '7', sleepMinutes: '12' }, [432]],
  [{ sleepHours: '0' }, [1]],
  [{}, []],
])('the sleep fields %j store the readings %j', (fields, expected) => {
  const values = readingFormSchema.parse({ ...getReadingFormValues([], TODAY), ...fields });
  expect(buildReadingChanges([], TODAY, values).map(({ entity }) => entity.value)).toEqual(
    expected,
  );
});
