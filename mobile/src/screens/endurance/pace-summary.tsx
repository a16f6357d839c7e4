import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { type Stat, StatGroup } from '@/components/layout/stat-group';
import { formatClock, formatDay } from '@/domain/dates/format';
import { findComparableSession } from '@/domain/endurance/comparison';
import {
  formatPace,
  formatPaceChange,
  getPaceConvention,
  getSpeedMps,
} from '@/domain/endurance/pace';
import { formatChange, formatNumber } from '@/domain/text/numbers';
import { convertFromMetres, formatDistance, getDefaultDistanceUnit } from '@/domain/units/distance';
import { UNIT_LABELS } from '@/domain/units/labels';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectToday, selectUnitSystem } from '@/store/selectors';
import { spacing } from '@/theme';
import type { TrainingSession, UnitSystem } from '@/types/records';

type DistanceSession = TrainingSession & { distanceM: number };

function hasDistance(session: TrainingSession | undefined): session is DistanceSession {
  return typeof session?.distanceM === 'number';
}

function buildStats(session: DistanceSession, unitSystem: UnitSystem): Stat[] {
  const unit = getDefaultDistanceUnit(session.discipline, unitSystem);
  const convention = getPaceConvention(session, unitSystem);
  const [distance] = formatDistance(session.distanceM, unit).split(' ');
  const stats = [
    { label: UNIT_LABELS[unit], value: distance },
    {
      label: `${convention.kind === 'pace' ? 'Pace' : 'Speed'} ${convention.unit}`,
      value: formatPace(getSpeedMps(session), convention),
    },
  ];
  if (session.avgHr !== null) stats.push({ label: 'Avg bpm', value: formatNumber(session.avgHr) });
  return stats;
}

/** Such as "0:08 /km faster, ↑ 0.4 km, ↓ 3 bpm". */
function describeChanges(
  session: DistanceSession,
  previous: DistanceSession,
  unitSystem: UnitSystem,
): string {
  const unit = getDefaultDistanceUnit(session.discipline, unitSystem);
  const convention = getPaceConvention(session, unitSystem);
  const distanceChange = formatChange(
    convertFromMetres(session.distanceM - previous.distanceM, unit),
    1,
  );
  const heartRateChange =
    session.avgHr && previous.avgHr ? formatChange(session.avgHr - previous.avgHr) : null;
  const parts = compact([
    formatPaceChange(getSpeedMps(session), getSpeedMps(previous), convention),
    distanceChange && `${distanceChange} ${unit}`,
    heartRateChange && `${heartRateChange} bpm`,
  ]);
  return parts.join(', ') || 'Same distance and pace';
}

export function PaceSummary({ session }: { session: TrainingSession }): ReactElement | null {
  const sessions = useAppSelector(selectSessions);
  const unitSystem = useAppSelector(selectUnitSystem);
  const today = useAppSelector(selectToday);
  const previous = useMemo(() => findComparableSession(sessions, session), [sessions, session]);
  const movingTimeRow =
    session.movingSec === null ? null : (
      <Row title="Moving time" value={formatClock(session.movingSec)} />
    );
  if (!hasDistance(session)) return movingTimeRow && <Card>{movingTimeRow}</Card>;

  const loggedUnit = session.distanceUnit;
  const hasOtherUnit =
    loggedUnit !== null && loggedUnit !== getDefaultDistanceUnit(session.discipline, unitSystem);
  return (
    <Card>
      <View style={styles.stats}>
        <StatGroup stats={buildStats(session, unitSystem)} />
      </View>
      {movingTimeRow}
      {hasOtherUnit ? (
        <Row title="Logged as" value={formatDistance(session.distanceM, loggedUnit)} />
      ) : null}
      {hasDistance(previous) ? (
        <Row
          title={`Against ${formatDay(previous.localDate, today)}`}
          subtitle={describeChanges(session, previous, unitSystem)}
          onPress={() => router.push(`/sessions/${previous.id}`)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ stats: { padding: spacing.lg } });
