import { range } from 'es-toolkit';

import { addDays, getLocalDate, getWeekStart, type LocalDate } from '@/domain/dates/local-date';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { PROFILE_ID } from '@/domain/records/ids';
import { buildSession } from '@/domain/sessions/session';
import { buildLocalStart } from '@/domain/sessions/start-time';
import type { Gym, ReactionEmoji } from '@/types/gym';
import type { TrainingSession } from '@/types/records';

import { type DevAccount, signInToDevServer } from '../dev-account';
import { createRandom } from '../random';

const HISTORY_DAY_COUNT = 14;
const EMOJI: ReactionEmoji[] = ['🔥', '🔥', '👊', '👏'];

type Workout = Pick<TrainingSession, 'discipline' | 'durationMin'> & Partial<TrainingSession>;

const WORKOUTS: Workout[] = [
  {
    discipline: 'bjj',
    routineName: 'Competition class',
    durationMin: 105,
    intensity: 8,
    rounds: range(8).map(() => ({ workSec: 300, restSec: 60, avgHr: null })),
    techniques: ['Knee cut', 'Arm drag'],
  },
  { discipline: 'running', routineName: 'Tempo run', durationMin: 42, distanceM: 9_100 },
  { discipline: 'muay_thai', durationMin: 75, intensity: 7, techniques: ['Teep', 'Switch kick'] },
  { discipline: 'strength', routineName: 'Lower body', durationMin: 55, intensity: 6 },
  { discipline: 'wrestling', durationMin: 90, intensity: 9, techniques: ['Single leg'] },
];

/** Each member trains every `intervalDays` days. */
const MEMBERS = [
  { displayName: 'Marcus', intervalDays: 2 },
  { displayName: 'Priya', intervalDays: 3 },
  { displayName: 'Tom', intervalDays: 4 },
  { displayName: 'Sofia', intervalDays: 2 },
];

export async function readGym({ api }: DevAccount): Promise<Gym> {
  const { gym } = await api.send((client) => client.GET('/gyms/current'));
  if (!gym) throw new Error('The account is not a member of a gym');
  return gym;
}

function buildSharedSessions(
  index: number,
  today: LocalDate,
  membershipId: string,
): RecordChange[] {
  const daysAgoList = range(index % 2, HISTORY_DAY_COUNT, MEMBERS[index].intervalDays);
  return daysAgoList.flatMap((daysAgo, sessionIndex) => {
    const session = buildSession({
      ...buildLocalStart(addDays(today, -daysAgo), 7 * 60),
      ...WORKOUTS[(index + sessionIndex) % WORKOUTS.length],
    });
    const share = { id: session.id, membershipId };
    return [buildUpsert('session', session), buildUpsert('sessionShare', share)];
  });
}

async function addMember(
  apiUrl: string,
  gym: Gym,
  index: number,
  today: LocalDate,
): Promise<DevAccount> {
  const { displayName } = MEMBERS[index];
  const account = await signInToDevServer(
    apiUrl,
    `${displayName}.${gym.id}@example.com`.toLowerCase(),
  );
  await account.api.send((client) => client.POST('/gyms/join', { body: { code: gym.joinCode } }));
  const { membership } = await readGym(account);
  await account.pushChanges([
    buildUpsert('profile', {
      id: PROFILE_ID,
      displayName,
      birthYear: null,
      maxHr: null,
      restingHr: null,
      unitSystem: 'metric',
      disciplines: ['bjj'],
      importSources: [],
      createdAt: membership.joinedAt,
    }),
    ...buildSharedSessions(index, today, membership.id),
  ]);
  return account;
}

async function addReactions({ api }: DevAccount, seed: number): Promise<void> {
  const random = createRandom(seed);
  const { items } = await api.send((client) => client.GET('/gyms/current/feed'));
  for (const { id, ownSessionId } of items.slice(0, 8)) {
    if (ownSessionId || random.getBoolean(0.3)) continue;
    const request = { params: { path: { item_id: id } }, body: { emoji: random.pickItem(EMOJI) } };
    await api.send((client) => client.PUT('/gyms/current/feed/{item_id}/reaction', request));
  }
}

/** Makes `demoAccount` the creator of a gym whose challenge began last week. */
export async function seedDemoGym(
  apiUrl: string,
  demoAccount: DevAccount,
  today = getLocalDate(new Date()),
): Promise<void> {
  const { api } = demoAccount;
  const weekStart = addDays(getWeekStart(today), -7);
  await api.send((client) => client.POST('/gyms', { body: { name: 'Northside Grappling' } }));
  await api.send((client) =>
    client.PUT('/gyms/current/challenge', { body: { weekStart, metric: 'minutes', target: 210 } }),
  );
  const gym = await readGym(demoAccount);
  const accounts = [demoAccount];
  for (const index of range(MEMBERS.length)) {
    accounts.push(await addMember(apiUrl, gym, index, today));
  }
  for (const [index, account] of accounts.entries()) {
    await account.api.send((client) =>
      client.PUT('/gyms/current/challenge/entry', { body: { weekStart } }),
    );
    await addReactions(account, index + 1);
  }
}
