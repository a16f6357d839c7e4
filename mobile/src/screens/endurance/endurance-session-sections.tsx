import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { describeBlock, listStepUnits } from '@/domain/endurance/intervals';
import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

import { CombineOffer } from './combine-offer';
import { PaceSummary } from './pace-summary';
import { RouteConsentNotice } from './route-consent-notice';
import { RouteSections } from './route-sections';
import { WeeklyDistanceChart } from './weekly-distance-chart';
import { ZoneChart } from './zone-chart';

/** The measured parts of session detail, for any discipline. Each appears only with its data. */
export function EnduranceSessionSections({ session }: { session: TrainingSession }): ReactElement {
  const units = listStepUnits(session.discipline, useAppSelector(selectUnitSystem));
  return (
    <>
      <CombineOffer session={session} />
      <PaceSummary session={session} />
      <RouteConsentNotice session={session} />
      <RouteSections session={session} />
      <ZoneChart session={session} />
      {session.intervals.length > 0 ? (
        <Section title="Intervals">
          <Card>
            {session.intervals.map((block, index) => (
              <Row key={index} {...describeBlock(block, units)} />
            ))}
          </Card>
        </Section>
      ) : null}
      <WeeklyDistanceChart session={session} />
    </>
  );
}
