import { buildTestSession } from '../mobile/testing/builders';
import { createAccountWith, expect, test } from './support/fixtures';

test('history goes to a date chosen from the calendar', async ({ openPhone }) => {
  const account = await createAccountWith(
    buildTestSession('2025-12-30', { routineName: 'Seminar' }),
    buildTestSession('2027-01-05', { routineName: 'Fundamentals' }),
  );
  const phone = await openPhone(account, { path: '/history' });
  for (const name of ['Search and tags', 'Go to date', 'Previous year']) await phone.tap(name);
  await phone.tap('Friday 2 January 2026');
  await phone.expectText('Up to 2 Jan 2026');
  await expect(phone.screen.getByText(/^(Seminar|Fundamentals)$/)).toHaveText(['Seminar']);
});

test('history filters by discipline, tag and text', async ({ openPhone }) => {
  const account = await createAccountWith(
    buildTestSession('2027-01-04', {
      discipline: 'boxing',
      routineName: 'Pad work',
      tags: ['Tired'],
    }),
    buildTestSession('2027-01-05', { routineName: 'Fundamentals', notes: 'Worked on frames' }),
    buildTestSession('2027-01-06', {
      discipline: 'running',
      routineName: 'Tempo',
      tags: ['Tired'],
    }),
  );
  const phone = await openPhone(account, { path: '/history' });
  const expectTitles = (...titles) =>
    expect(phone.screen.getByText(/^(Pad work|Fundamentals|Tempo)$/)).toHaveText(titles);
  await phone.tap('Combat');
  await expectTitles('Fundamentals', 'Pad work');
  await phone.tap('Boxing');
  await expectTitles('Pad work');
  for (const name of ['All', 'Search and tags', 'Tired']) await phone.tap(name);
  await expectTitles('Tempo', 'Pad work');
  await phone.tap('Tired');
  await phone.fill('Search sessions', 'FRAMES');
  await expectTitles('Fundamentals');
});
