import { useRecyclingState } from '@shopify/flash-list';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipList } from '@/components/controls/chip-list';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icons/icon';
import { Text } from '@/components/text/text';
import { findOwnEmoji, REACTION_LABELS, replaceOwnReaction } from '@/domain/gym/reactions';
import { setReaction } from '@/store/gym-commands';
import { colors, radii, sizes, spacing } from '@/theme';
import type { FeedEntry, ReactionEmoji } from '@/types/gym';

import { useGymCommand } from './use-gym-command';

const ALL_EMOJI = Object.keys(REACTION_LABELS) as ReactionEmoji[];
const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

interface PendingReaction {
  /** null for a removal. */
  emoji: ReactionEmoji | null;
}

/** The counts so far. The last button replaces them with every emoji to choose from. */
export function ReactionBar({ entry }: { entry: FeedEntry }): ReactElement {
  const runCommand = useGymCommand();
  const [isChoosing, setIsChoosing] = useRecyclingState(false, [entry.id]);
  // Shown at once but never cached, so neither a refresh nor a failure can leave a wrong count.
  const [pending, setPending] = useRecyclingState<PendingReaction | null>(null, [entry.id]);
  const reactions = pending ? replaceOwnReaction(entry.reactions, pending.emoji) : entry.reactions;
  const ownEmoji = findOwnEmoji(reactions);
  const chips: { emoji: ReactionEmoji; count?: number }[] = isChoosing
    ? ALL_EMOJI.map((emoji) => ({ emoji }))
    : reactions;

  async function toggleReaction(emoji: ReactionEmoji): Promise<void> {
    const reaction = { emoji: emoji === ownEmoji ? null : emoji };
    setIsChoosing(false);
    setPending(reaction);
    await runCommand(setReaction(entry, reaction.emoji));
    setPending((latest) => (latest === reaction ? null : latest));
  }

  return (
    <ChipList>
      {chips.map(({ emoji, count }) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === ownEmoji}
          aria-label={count ? `${REACTION_LABELS[emoji]}: ${count}` : REACTION_LABELS[emoji]}
          haptic="selection"
          hitSlop={HIT_SLOP}
          onPress={() => toggleReaction(emoji)}
          style={[styles.chip, count ? styles.counted : null, emoji === ownEmoji && styles.own]}
        >
          <Text variant="chip">{count ? `${emoji} ${count}` : emoji}</Text>
        </Touchable>
      ))}
      <Touchable
        aria-label={isChoosing ? 'Close reactions' : 'React'}
        hitSlop={HIT_SLOP}
        onPress={() => setIsChoosing(!isChoosing)}
        style={styles.chip}
      >
        <Icon icon={isChoosing ? X : SmilePlus} />
      </Touchable>
    </ChipList>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  counted: { paddingHorizontal: spacing.md },
  own: { borderColor: colors.accent, backgroundColor: colors.accentDim },
});
