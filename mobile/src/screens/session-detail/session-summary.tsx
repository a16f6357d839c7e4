import type { ReactElement } from 'react';

import { PaddedCard } from '@/components/layout/card';
import { StatGroup } from '@/components/layout/stat-group';
import { PageTitle } from '@/components/text/page-title';
import { formatTimeOfDay } from '@/domain/dates/format';
import { getEffectiveIntensity } from '@/domain/load/session-load';
import { getSessionTitle, SESSION_TYPE_LABELS } from '@/domain/sessions/labels';
import { getStartMinuteOfDay } from '@/domain/sessions/start-time';
import { formatChange, formatNumber } from '@/domain/text/numbers';
import type { TrainingSession } from '@/types/records';

const SOURCE_LABELS: Record<TrainingSession['source'], string | null> = {
  manual: null,
  voice: 'logged by voice',
  watch: 'from your watch',
  health: 'from your health data',
  csv_strava: 'from Strava',
  csv_hevy: 'from Hevy',
  csv_strong: 'from Strong',
  csv_fitbod: 'from Fitbod',
  csv_garmin: 'from Garmin',
};

function describeSession(session: TrainingSession): string {
  return [
    formatTimeOfDay(getStartMinuteOfDay(session)),
    session.routineName && getSessionTitle({ ...session, routineName: null }),
    session.sessionType && SESSION_TYPE_LABELS[session.sessionType].toLowerCase(),
    SOURCE_LABELS[session.source],
  ]
    .filter(Boolean)
    .join(', ');
}

interface SessionSummaryProps {
  session: TrainingSession;
  previous?: TrainingSession;
}

export function SessionSummary({ session, previous }: SessionSummaryProps): ReactElement {
  const loadChange = previous && formatChange(session.load - previous.load);
  return (
    <>
      <PageTitle title={getSessionTitle(session)} subtitle={describeSession(session)} />
      <PaddedCard>
        <StatGroup
          stats={[
            {
              value: formatNumber(session.load),
              // A no-break space keeps the arrow with its number when the label wraps.
              label: loadChange ? `Load, ${loadChange.replace(' ', '\u00A0')}` : 'Load',
            },
            { value: formatNumber(session.durationMin), label: 'Minutes' },
            {
              value: formatNumber(getEffectiveIntensity(session), 1),
              label: session.intensity === null ? 'Intensity, estimated' : 'Intensity',
            },
          ]}
        />
      </PaddedCard>
    </>
  );
}
