import openapi from '../../../../server/openapi.json';
import { buildTestSession } from '../../../testing/builders';
import { getSessionFormValues, sessionFormSchema } from './session-form';

const { properties } = openapi.components.schemas.TrainingSession;

function parseForm(overrides) {
  return sessionFormSchema.safeParse({ ...getSessionFormValues(buildTestSession()), ...overrides });
}

test.each([
  ['durationMin', properties.durationMin.maximum, (size) => size],
  ['intensity', properties.intensity.anyOf[0].maximum, (size) => size],
  ['routineName', properties.routineName.anyOf[0].maxLength, (size) => 'a'.repeat(size)],
  ['notes', properties.notes.maxLength, (size) => 'a'.repeat(size)],
  ['tags', properties.tags.maxItems, (size) => Array(size).fill('a')],
  ['tags', properties.tags.items.maxLength, (size) => ['a'.repeat(size)]],
])("%s stops at the server's limit of %i", (name, limit, buildValue) => {
  expect(parseForm({ [name]: buildValue(limit) }).success).toBe(true);
  expect(parseForm({ [name]: buildValue(limit + 1) }).success).toBe(false);
});

test('text that PostgreSQL cannot store is removed, and emoji are kept', () => {
  expect(parseForm({ notes: 'a\0b\ud800 🥋' }).data.notes).toBe('ab 🥋');
});

test('a blank routine name becomes null', () => {
  expect(parseForm({ routineName: '  ' }).data.routineName).toBeNull();
});
