import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { hasOverlap } from '@/domain/absences/absence';
import { AbsenceRow } from '@/screens/time-away/absence-row';
import { useAppSelector } from '@/store/hooks';
import type { Camp } from '@/types/records';

export function CampAbsencesSection({ camp }: { camp: Camp }): ReactElement | null {
  const range = { startDate: camp.startDate, endDate: camp.eventDate };
  const absences = useAppSelector((state) => state.records.absence).filter((absence) =>
    hasOverlap(absence, range),
  );
  if (absences.length === 0) return null;
  return (
    <Section title="Time away">
      <Card>
        {absences.map((absence) => (
          <AbsenceRow key={absence.id} absence={absence} />
        ))}
      </Card>
    </Section>
  );
}
