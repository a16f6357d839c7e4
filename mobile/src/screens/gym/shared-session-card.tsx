import { compact } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/icon-button';
import { Avatar } from '@/components/layout/avatar';
import { PaddedCard } from '@/components/layout/card';
import { type Stat, StatGroup } from '@/components/layout/stat-group';
import { Text } from '@/components/text/text';
import { formatRelativeDay } from '@/domain/dates/format';
import { getSessionTitle } from '@/domain/sessions/labels';
import { formatNumber } from '@/domain/text/numbers';
import { formatDistance, getDefaultDistanceUnit } from '@/domain/units/distance';
import { useAppSelector } from '@/store/hooks';
import { selectToday, selectUnitSystem } from '@/store/selectors';
import { spacing } from '@/theme';
import type { SharedSession } from '@/types/gym';
import type { UnitSystem } from '@/types/records';

interface SharedSessionCardProps {
  displayName: string;
  session: SharedSession;
  /** For the viewer's own session. */
  onOpen?: () => void;
  children?: ReactNode;
}

function hasAmount({ roundCount, distanceM }: SharedSession): boolean {
  return roundCount > 0 || distanceM !== null;
}

function listStats(session: SharedSession, unitSystem: UnitSystem): Stat[] {
  const { distanceM, roundCount, intensity } = session;
  const unit = getDefaultDistanceUnit(session.discipline, unitSystem);
  return compact([
    { label: 'Minutes', value: formatNumber(session.durationMin) },
    roundCount > 0 && { label: 'Rounds', value: String(roundCount) },
    distanceM !== null && {
      label: unit,
      value: formatDistance(distanceM, unit).replace(` ${unit}`, ''),
    },
    !hasAmount(session) && intensity !== null && { label: 'Intensity', value: String(intensity) },
    { label: 'Load', value: formatNumber(session.load) },
  ]);
}

/** A session as the gym sees it: in the feed, and as the preview in session detail. */
export function SharedSessionCard({
  displayName,
  session,
  onOpen,
  children,
}: SharedSessionCardProps): ReactElement {
  const today = useAppSelector(selectToday);
  const unitSystem = useAppSelector(selectUnitSystem);
  const details = compact([
    displayName,
    session.routineName && getSessionTitle({ ...session, routineName: null }),
    formatRelativeDay(session.localDate, today),
  ]);
  // As a fourth figure, the intensity would not fit with large text.
  const footnote = compact([
    hasAmount(session) && session.intensity !== null && `Intensity ${session.intensity}`,
    session.techniques.join(', '),
  ]).join(' · ');
  return (
    <PaddedCard>
      <View style={styles.header}>
        <Avatar name={displayName} />
        <View style={styles.heading}>
          <Text variant="label">{getSessionTitle(session)}</Text>
          <Text variant="caption" color="muted">
            {details.join(' · ')}
          </Text>
        </View>
        {onOpen ? <IconButton icon={ChevronRight} label="Open session" onPress={onOpen} /> : null}
      </View>
      <StatGroup stats={listStats(session, unitSystem)} />
      {footnote ? (
        <Text variant="caption" color="muted">
          {footnote}
        </Text>
      ) : null}
      {children}
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
});
