import { resolveLink } from './links';

test.each([
  ['roundbook://log/combat', '/log/combat'],
  ['roundbook:///timer', '/timer'],
  ['roundbook://', '/'],
  ['/history?tag=gi', '/history?tag=gi'],
  ['exp+roundbook://expo-development-client', 'exp+roundbook://expo-development-client'],
])('%s opens %s', (link, expected) => {
  expect(resolveLink(link)).toBe(expected);
});

test.each([
  ['Combat%20workout', '/log/combat'],
  ['brazilian+jiu-jitsu', '/log/combat'],
  ['Kickboxing', '/log/combat'],
  ['weight%20lifting', '/log/strength'],
  ['Running', '/log/endurance'],
  ['yoga', '/log/mobility'],
  ['basketball', '/log/team'],
  ['boxing%20round%20timer', '/timer'],
  ['voice%20log', '/speak'],
  ['curling', '/log'],
  ['%E0%A4%A', '/log'],
])('the exercise name %s opens %s', (name, expected) => {
  expect(resolveLink(`roundbook://start-exercise?name=${name}`)).toBe(expected);
});

test('starting an exercise without a name opens the log picker', () => {
  expect(resolveLink('roundbook://start-exercise')).toBe('/log');
});
