import { proposeArtSession } from '@/domain/ranks/art-session';
import { getSessionFormValues } from '@/screens/logger/session-form';

import { buildTestSession, NOW } from '../../../testing/builders';
import { getArtChanges } from './art-change';
import { getCombatFormValues } from './combat-form';

const buildRounds = (count, workSec) => Array(count).fill({ workSec, restSec: 60, avgHr: null });

const SESSIONS = [
  buildTestSession('2027-01-04', { durationMin: 90, attire: 'gi', rounds: buildRounds(6, 300) }),
  buildTestSession('2027-01-06', {
    discipline: 'muay_thai',
    durationMin: 60,
    sessionType: 'pads',
    rounds: buildRounds(5, 180),
  }),
];
const PREFILLED_SESSION = proposeArtSession('muay_thai', SESSIONS, NOW);

function getValues(session) {
  return { ...getSessionFormValues(session), ...getCombatFormValues(session) };
}

test('a prefilled session takes the last values of the selected art', () => {
  expect(
    getArtChanges(getValues(PREFILLED_SESSION), 'bjj', PREFILLED_SESSION, SESSIONS),
  ).toMatchObject({
    discipline: 'bjj',
    durationMin: 90,
    attire: 'gi',
    roundPlan: { roundCount: 6, workSec: 300 },
  });
});

test('an edited field keeps its value', () => {
  const values = { ...getValues(PREFILLED_SESSION), durationMin: 45 };
  expect(getArtChanges(values, 'bjj', PREFILLED_SESSION, SESSIONS)).not.toHaveProperty(
    'durationMin',
  );
});

test('a session from the timer keeps rounds that equal the prefill', () => {
  const timedSession = { ...PREFILLED_SESSION, durationMin: 19 };
  expect(
    getArtChanges(getValues(timedSession), 'bjj', timedSession, SESSIONS).roundPlan,
  ).toMatchObject({
    roundCount: 5,
    workSec: 180,
  });
});

test('a session type that the art lacks is cleared', () => {
  expect(getArtChanges(getValues(SESSIONS[1]), 'wrestling', null, SESSIONS).sessionType).toBeNull();
});
