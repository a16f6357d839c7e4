import type { Href } from 'expo-router';

import { formatDay } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import { type Collections, findRecordById } from '@/domain/records/collections';
import { RECORD_REGISTRY } from '@/domain/records/registry';
import { getSessionTitle } from '@/domain/sessions/labels';
import { getLoggerHref } from '@/screens/logger/logger-links';
import type { Entity, RecordKey, RecordType } from '@/types/records';

/** The screen on which a record of each type is edited. */
const EDIT_HREFS: Partial<Record<RecordType, (id: string) => Href>> = {
  absence: () => '/time-away',
  belt: () => '/martial-arts',
  camp: (id) => `/camps/${id}`,
  coachMessage: () => '/coach',
  competition: (id) => `/competitions/${id}`,
  exercise: (id) => `/exercises/${id}`,
  healthReading: () => '/readiness',
  injury: (id) => `/injuries/${id}`,
  partner: (id) => `/partners/${id}`,
  profile: () => '/settings',
  route: (id) => `/sessions/${id}`,
  sessionShare: (id) => `/sessions/${id}`,
  skill: () => '/skills',
  template: () => '/templates',
  weighIn: () => '/camps',
};

interface WriteDescription {
  title: string;
  subtitle?: string;
  editHref?: Href;
}

export function describeWrite(
  { type, id }: RecordKey,
  records: Collections,
  today: LocalDate,
): WriteDescription {
  const { label } = RECORD_REGISTRY[type];
  const entity = findRecordById(records[type], id) as Entity | undefined;
  if (!entity) return { title: label, subtitle: 'Deleted' };
  if ('localDate' in entity) {
    return {
      title: getSessionTitle(entity),
      subtitle: formatDay(entity.localDate, today),
      editHref: getLoggerHref(entity),
    };
  }
  const editHref = EDIT_HREFS[type]?.(id);
  if ('name' in entity) return { title: entity.name, subtitle: label, editHref };
  return {
    title: label,
    subtitle: 'date' in entity ? formatDay(entity.date, today) : undefined,
    editHref,
  };
}
