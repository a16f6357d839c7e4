import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text/text';
import type { MatchOutcome } from '@/domain/competitions/competition';
import { OUTCOME_LABELS } from '@/domain/competitions/labels';
import type { Medal } from '@/domain/competitions/match-stats';
import { colors, radii, sizes } from '@/theme';
import { MEDAL_COLORS } from '@/theme/belt-colors';

const OUTCOME_BADGE_SIZE = 32;
const MEDAL_NUMERALS: Record<Medal, string> = { gold: '1', silver: '2', bronze: '3' };
const OUTCOME_INITIALS: Record<MatchOutcome, string> = {
  win: 'W',
  loss: 'L',
  draw: 'D',
  no_contest: 'NC',
  bye: 'B',
  walkover: 'WO',
  scheduled: 'vs',
};

export function MedalBadge({ medal }: { medal: Medal }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${medal} medal`}>
      <LinearGradient colors={MEDAL_COLORS[medal]} style={[styles.badge, styles.medal]}>
        <Text variant="label" color="onLight" allowFontScaling={false}>
          {MEDAL_NUMERALS[medal]}
        </Text>
      </LinearGradient>
    </View>
  );
}

/** A medal without its numeral, for use beside a count. */
export function MedalDot({ medal }: { medal: Medal }): ReactElement {
  return <LinearGradient colors={MEDAL_COLORS[medal]} style={styles.dot} />;
}

interface OutcomeBadgeProps {
  outcome: MatchOutcome;
  size?: number;
}

export function OutcomeBadge({
  outcome,
  size = OUTCOME_BADGE_SIZE,
}: OutcomeBadgeProps): ReactElement {
  const isWin = outcome === 'win';
  return (
    <View
      accessible
      role="img"
      aria-label={OUTCOME_LABELS[outcome]}
      style={[styles.badge, styles.outcome, { width: size, height: size }, isWin && styles.win]}
    >
      <Text variant="captionBold" color={isWin ? 'onLight' : 'text'} allowFontScaling={false}>
        {OUTCOME_INITIALS[outcome]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  medal: { width: sizes.iconBadge, height: sizes.iconBadge, borderRadius: radii.pill },
  dot: { width: sizes.icon, height: sizes.icon, borderRadius: radii.pill },
  outcome: { borderRadius: radii.field, backgroundColor: colors.inactive },
  win: { backgroundColor: colors.green },
});
