import { formatDistance, getDefaultDistanceUnit } from '@/domain/units/distance';
import type { Schemas, TrainingSession, UnitSystem } from '@/types/records';

import { DISCIPLINES } from './disciplines';

export const SESSION_TYPE_LABELS: Record<Schemas['SessionType'], string> = {
  class: 'Class',
  drilling: 'Drilling',
  sparring: 'Sparring',
  pads: 'Pads',
  bag: 'Bag',
  open_mat: 'Open mat',
  competition: 'Competition',
};

export const ATTIRE_LABELS: Record<Schemas['Attire'], string> = { gi: 'Gi', no_gi: 'No-gi' };

type TitleFields = Pick<TrainingSession, 'discipline'> &
  Partial<Pick<TrainingSession, 'routineName' | 'activityName' | 'attire'>>;

/** The routine name, or else a name such as "BJJ no-gi". */
export function getSessionTitle(session: TitleFields): string {
  const name = session.routineName ?? session.activityName;
  if (name) return name;
  const { label } = DISCIPLINES[session.discipline];
  return session.attire ? `${label} ${ATTIRE_LABELS[session.attire].toLowerCase()}` : label;
}

/** The distance in the athlete's units where there is one, and otherwise the duration. */
export function formatSessionAmount(session: TrainingSession, unitSystem: UnitSystem): string {
  return session.distanceM === null
    ? `${session.durationMin} min`
    : formatDistance(session.distanceM, getDefaultDistanceUnit(session.discipline, unitSystem));
}
