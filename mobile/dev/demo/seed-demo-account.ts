import { getLocalDate } from '@/domain/dates/local-date';

import { signInToDevServer } from '../dev-account';
import { DEMO_EMAIL } from './demo-account';
import { buildDemoRecords } from './demo-records';
import { seedDemoGym } from './gym';

/** Fills the demo account, unless it already has records. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const account = await signInToDevServer(apiUrl, DEMO_EMAIL);
  const { changes } = await account.api.send((client) => client.GET('/sync'));
  if (changes.length > 0) return;
  await account.pushChanges(buildDemoRecords(getLocalDate(new Date())));
  await seedDemoGym(apiUrl, account);
}
