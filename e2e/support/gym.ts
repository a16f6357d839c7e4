import { buildUpsert } from '@/domain/records/changes';

import { readGym } from '../../mobile/dev/demo/gym';
import { createAccount } from './fixtures';

/** An account with `sessions`, in a new gym or in that of `gymMember`. */
export async function createGymMember(displayName, { gymMember = null, sessions = [] } = {}) {
  const changes = sessions.map((session) => buildUpsert('session', session));
  const account = await createAccount({ profile: { displayName }, changes });
  if (gymMember) {
    const { joinCode: code } = await readGym(gymMember);
    await account.api.send((client) => client.POST('/gyms/join', { body: { code } }));
  } else {
    await account.api.send((client) => client.POST('/gyms', { body: { name: 'Northside' } }));
  }
  return account;
}

export async function shareSessions(account, sessions) {
  const { id: membershipId } = (await readGym(account)).membership;
  await account.pushChanges(
    sessions.map(({ id }) => buildUpsert('sessionShare', { id, membershipId })),
  );
}

export async function chooseMenuAction(phone, label) {
  await phone.tap('More actions');
  await phone.tap(label);
}
