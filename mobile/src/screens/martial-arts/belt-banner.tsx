import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltSurface } from '@/components/belt/belt-graphic';
import { Touchable } from '@/components/controls/touchable';
import { EngravedLabel } from '@/components/hardware/engraved-label';
import { formatRecord, joinLabels } from '@/domain/competitions/labels';
import { hasRecord } from '@/domain/competitions/match-stats';
import { getArtLabel, getRankNoun } from '@/domain/ranks/arts';
import { describeRank, resolveRank } from '@/domain/ranks/ranks';
import { formatHours } from '@/domain/ranks/training-totals';
import { useAppSelector } from '@/store/hooks';
import {
  selectArtMatchStats,
  selectArtTraining,
  selectPrimaryArt,
  selectPromotions,
  selectTrainedArts,
} from '@/store/martial-arts';
import { radii, shadows, sizes, spacing } from '@/theme';
import { BELT_COLORS, BELT_SHADING } from '@/theme/belt-colors';

function openProfile(): void {
  router.push('/martial-arts');
}

function EmptyChannel({ art }: { art: string }): ReactElement {
  const training = useAppSelector((state) => selectArtTraining(state, art));
  const stats = useAppSelector((state) => selectArtMatchStats(state, art));
  const hasArt = useAppSelector(selectTrainedArts).length > 0;
  const summary = joinLabels([
    getArtLabel(art),
    hasRecord(stats) && formatRecord(stats),
    training.sessionCount > 0 && `${formatHours(training)} h`,
  ]);
  const artLabel = getRankNoun(art) === 'belt' ? 'Add your belt' : summary;
  return (
    <Touchable haptic="press" onPress={openProfile} style={[styles.banner, styles.channel]}>
      <EngravedLabel>{hasArt ? artLabel : 'Add a martial art'}</EngravedLabel>
    </Touchable>
  );
}

/** The belt that the dashboard wears. It extends through its parent's side padding. */
export function BeltBanner(): ReactElement {
  const art = useAppSelector(selectPrimaryArt);
  const belt = useAppSelector((state) => selectPromotions(state, art)).at(-1);
  if (!belt) return <EmptyChannel art={art} />;

  const rank = resolveRank(belt);
  const { fill, label } = BELT_COLORS[rank.color];
  return (
    <Touchable
      aria-label={`${getArtLabel(art)} ${describeRank(rank, belt.stripeCount)}`}
      haptic="press"
      onPress={openProfile}
      style={[styles.banner, styles.belt, { backgroundColor: fill }]}
    >
      <BeltSurface rank={rank} stripeCount={belt.stripeCount} height={sizes.beltBanner} />
      {/* On a two-colour belt, a patch of the main colour keeps the label legible. */}
      <View style={[styles.label, rank.pattern && { backgroundColor: fill }]}>
        <EngravedLabel color={label}>{`${getArtLabel(art)} ${rank.title}`}</EngravedLabel>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { height: sizes.beltBanner, marginHorizontal: -spacing.xl, justifyContent: 'center' },
  channel: {
    paddingHorizontal: spacing.xl,
    backgroundColor: BELT_SHADING.channel,
    boxShadow: shadows.recess,
  },
  belt: { boxShadow: shadows.raised },
  label: {
    alignSelf: 'flex-start',
    maxWidth: '54%',
    marginLeft: spacing.lg,
    padding: spacing.xs,
    borderRadius: radii.segment,
  },
});
