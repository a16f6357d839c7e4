import { applyChanges } from './collections';

test('a change of an unregistered type is left out of the collections', () => {
  const partner = { id: 'a', name: 'Ana' };
  const changes = [
    { type: 'mealPlan', id: 'b', entity: { id: 'b' }, isNew: true },
    { type: 'partner', id: 'a', entity: partner, isNew: true },
  ];
  expect(applyChanges({ partner: [] }, changes)).toEqual({ partner: [partner] });
});
