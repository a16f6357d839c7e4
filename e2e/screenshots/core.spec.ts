import { createDemoAccount, test } from '../support/fixtures';
import { captureScreen } from './capture';

test('light loggers', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/log/team' });
  await phone.fill('Notes', 'Kept');
  await captureScreen(phone, 'logger-team');
  await phone.open('/log/team');
  await phone.tap('Start');
  await captureScreen(phone, 'logger-start');
  await phone.tap('Done');
  await phone.tap('Discard draft');
  await captureScreen(phone, 'toast');
});
