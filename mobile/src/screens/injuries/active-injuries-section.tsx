import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import type { LocalDate } from '@/domain/dates/local-date';
import { isHeadInjury } from '@/domain/injuries/pain';

import { ConcussionGuidance } from './concussion-guidance';
import { ActiveInjuryRow } from './injury-row';
import { useActiveInjuries } from './use-active-injuries';

export function ActiveInjuriesSection({ date }: { date: LocalDate }): ReactElement | null {
  const injuries = useActiveInjuries(date);
  if (injuries.length === 0) return null;
  return (
    <Section title="Active injuries">
      <Card>
        {injuries.map((injury) => (
          <ActiveInjuryRow key={injury.id} injury={injury} date={date} />
        ))}
      </Card>
      {injuries.some(isHeadInjury) ? <ConcussionGuidance /> : null}
    </Section>
  );
}
