import type { Entity, RecordType } from '@/types/records';

interface RecordDefinition<T extends RecordType> {
  /** What the athlete calls one record of this type. */
  label: string;
  /** Collections stay sorted by this key, then by id, so every phone shows one order. */
  getSortKey?: (entity: Entity<T>) => string;
  /** Only the id is kept in memory; the content is read when it is shown. */
  isLazy?: boolean;
  /** Types whose record with the same id is deleted with this one. */
  dependentTypes?: RecordType[];
}

export const RECORD_REGISTRY: { [T in RecordType]: RecordDefinition<T> } = {
  absence: { label: 'Time away', getSortKey: (absence) => absence.startDate },
  belt: { label: 'Promotion', getSortKey: (belt) => belt.awardedAt },
  camp: { label: 'Camp', getSortKey: (camp) => camp.eventDate },
  coachMessage: { label: 'Coach message', getSortKey: (message) => message.createdAt },
  competition: { label: 'Competition', getSortKey: (competition) => competition.date },
  exercise: { label: 'Exercise', getSortKey: (exercise) => exercise.name },
  healthReading: { label: 'Health reading', getSortKey: (reading) => reading.date },
  injury: { label: 'Injury', getSortKey: (injury) => injury.startedAt },
  partner: { label: 'Sparring partner', getSortKey: (partner) => partner.name },
  profile: { label: 'Profile' },
  route: { label: 'Route', isLazy: true },
  session: {
    label: 'Session',
    getSortKey: (session) => session.localDate + session.startAt,
    dependentTypes: ['route', 'sessionShare'],
  },
  sessionShare: { label: 'Gym share' },
  skill: { label: 'Skill', getSortKey: (skill) => skill.name },
  syncStatus: { label: 'Health sync status', getSortKey: (status) => status.lastRunAt },
  template: { label: 'Template', getSortKey: (template) => template.name },
  weighIn: { label: 'Weigh-in', getSortKey: (weighIn) => weighIn.date },
};

export const RECORD_TYPES = Object.keys(RECORD_REGISTRY) as RecordType[];
