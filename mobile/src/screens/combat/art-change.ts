import { addMinutes } from 'date-fns/addMinutes';
import { isEqual, pick } from 'es-toolkit';

import { proposeArtSession } from '@/domain/ranks/art-session';
import { buildArtFields, getSessionArt } from '@/domain/ranks/arts';
import { getArtCatalog, listSessionTypes } from '@/domain/techniques/catalog';
import { getSessionFormValues } from '@/screens/logger/session-form';
import type { TrainingSession } from '@/types/records';

import { type CombatFormValues, getCombatFormValues } from './combat-form';

const PLAN_FIELDS = [
  'start',
  'durationMin',
  'intensity',
  'sessionType',
  'attire',
  'roundPlan',
] as const;

type Plan = Pick<CombatFormValues, (typeof PLAN_FIELDS)[number]>;

function getPlan(session: TrainingSession): Plan {
  return pick({ ...getSessionFormValues(session), ...getCombatFormValues(session) }, PLAN_FIELDS);
}

/** The prefill of `art`, for each field that still holds the prefill of the current art. */
function getPrefillChanges(
  values: CombatFormValues,
  art: string,
  newSession: TrainingSession,
  sessions: readonly TrainingSession[],
): Partial<Plan> {
  const endTime = addMinutes(newSession.startAt, newSession.durationMin);
  const proposePlan = (planArt: string): Plan =>
    getPlan(proposeArtSession(planArt, sessions, endTime));
  // A session from the timer or from voice holds recorded values, which stay.
  if (!isEqual(getPlan(newSession), proposePlan(getSessionArt(newSession)))) return {};
  const currentPlan = proposePlan(getSessionArt(values));
  const uneditedFields = PLAN_FIELDS.filter((name) => isEqual(values[name], currentPlan[name]));
  return pick(proposePlan(art), uneditedFields);
}

/** The values that change when `art` is selected. `newSession` is null in an edit. */
export function getArtChanges(
  values: CombatFormValues,
  art: string,
  newSession: TrainingSession | null,
  sessions: readonly TrainingSession[],
): Partial<CombatFormValues> {
  const { sessionType, roundPlan } = values;
  return {
    ...buildArtFields(art),
    sessionType: listSessionTypes(art).find((type) => type === sessionType) ?? null,
    // Once there are rounds, their length is on screen and is the athlete's to change.
    roundPlan:
      roundPlan.roundCount > 0 ? roundPlan : { ...roundPlan, workSec: getArtCatalog(art).roundSec },
    ...(newSession && getPrefillChanges(values, art, newSession, sessions)),
  };
}
