import { sumBy } from 'es-toolkit';

import type { Collections } from '@/domain/records/collections';
import { RECORD_TYPES } from '@/domain/records/registry';
import type { RecordType } from '@/types/records';

const GROUP_LABELS = {
  sessions: 'Sessions',
  martialArts: 'Belts, skills and competitions',
  health: 'Health days',
  other: 'Camps, injuries and more',
};

type Group = keyof typeof GROUP_LABELS;

/** null for a type that is not counted: part of a session, or not created by the athlete. */
const GROUP_BY_TYPE: Record<RecordType, Group | null> = {
  absence: 'other',
  belt: 'martialArts',
  camp: 'other',
  coachMessage: 'other',
  competition: 'martialArts',
  exercise: 'other',
  healthReading: 'health',
  injury: 'other',
  partner: 'other',
  profile: null,
  route: null,
  session: 'sessions',
  sessionShare: null,
  skill: 'martialArts',
  syncStatus: null,
  template: 'other',
  weighIn: 'other',
};

export interface DataGroup {
  label: string;
  count: number;
}

function countRecords(records: Collections, type: RecordType): number {
  if (type !== 'healthReading') return records[type].length;
  return new Set(records.healthReading.map(({ date }) => date)).size;
}

/** What deletion erases. Empty groups are left out, except for the sessions. */
export function summarizeData(records: Collections): DataGroup[] {
  return Object.entries(GROUP_LABELS).flatMap(([group, label]) => {
    const types = RECORD_TYPES.filter((type) => GROUP_BY_TYPE[type] === group);
    const count = sumBy(types, (type) => countRecords(records, type));
    return count > 0 || group === 'sessions' ? { label, count } : [];
  });
}
