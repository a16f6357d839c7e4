import type { ReactionCount, ReactionEmoji } from '@/types/gym';

export const REACTION_LABELS: Record<ReactionEmoji, string> = {
  '🔥': 'Fire',
  '👊': 'Fist bump',
  '👏': 'Applause',
  '💪': 'Strong',
  '🥋': 'Oss',
};

export function findOwnEmoji(reactions: readonly ReactionCount[]): ReactionEmoji | null {
  return reactions.find(({ isOwn }) => isOwn)?.emoji ?? null;
}

/** The counts once the viewer's reaction is `ownEmoji`. null removes it. */
export function replaceOwnReaction(
  reactions: readonly ReactionCount[],
  ownEmoji: ReactionEmoji | null,
): ReactionCount[] {
  const counts = reactions.map(({ emoji, count, isOwn }) => ({
    emoji,
    count: count - Number(isOwn) + Number(emoji === ownEmoji),
    isOwn: emoji === ownEmoji,
  }));
  if (ownEmoji && !findOwnEmoji(counts)) counts.push({ emoji: ownEmoji, count: 1, isOwn: true });
  return counts.filter(({ count }) => count > 0);
}
