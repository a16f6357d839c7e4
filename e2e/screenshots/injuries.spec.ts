import { createAccount, createDemoAccount, test } from '../support/fixtures';
import { captureScreen, captureScrolled } from './capture';

test('injuries and time away', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/injuries' });
  await phone.expectText('Left knee');
  await captureScreen(phone, 'injuries-list');
  await phone.tap('Left knee');
  await phone.expectText('Pain history');
  await captureScreen(phone, 'injuries-detail');
  await captureScrolled(phone, 'injuries-detail-history');
  await phone.tap('Update pain');
  await phone.tap('Pain 7');
  await captureScreen(phone, 'injuries-update-pain');
  await phone.open('/time-away');
  await phone.expectText('Planned break');
  await captureScreen(phone, 'time-away-list');
  await phone.tap('Add time away');
  await phone.tap('Previous month');
  await phone.tap('Previous month');
  await phone.tap('Thursday 5 November');
  await phone.tap('Thursday 12 November');
  await phone.expectText('This overlaps');
  await captureScreen(phone, 'time-away-overlap');
});

test('a first injury, offline', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/time-away' });
  await phone.expectText('No time away');
  await captureScreen(phone, 'time-away-empty');
  await phone.open('/injuries');
  await phone.expectText('No injuries');
  await captureScreen(phone, 'injuries-empty');
  await phone.setOffline(true);
  await phone.tap('Add injury');
  await phone.tap('Save injury');
  await phone.expectText('type a body part');
  await captureScreen(phone, 'injuries-form-error');
  await phone.tap('Left knee');
  await captureScreen(phone, 'injuries-body-map');
  await phone.tap('Head');
  await phone.tap('Save injury');
  await phone.expectText('Resolve');
  await captureScreen(phone, 'injuries-concussion');
  await phone.setOffline(false);
  await phone.open('/readiness');
  await phone.expectText('Active injuries');
  await captureScrolled(phone, 'injuries-readiness');
});
