import { createId, deriveId } from '@/domain/records/ids';
import { LIMITS } from '@/types/limits.generated';
import type { CoachMessage, Schemas } from '@/types/records';

/** Sorts after every message of `thread`, even one from a phone whose clock is ahead. */
export function buildQuestion(
  text: string,
  thread: readonly CoachMessage[],
  now: Date,
): CoachMessage {
  const lastMessage = thread.at(-1);
  // 2 ms leaves room for a late reply to `lastMessage`.
  const minTimestampMs = lastMessage ? Date.parse(lastMessage.createdAt) + 2 : 0;
  const createdAt = new Date(Math.max(now.getTime(), minTimestampMs)).toISOString();
  return { id: createId(), role: 'user', text, createdAt };
}

/** Sorts directly after `question`. The derived id makes retries on any phone yield one reply. */
export function buildReply(question: CoachMessage, text: string): CoachMessage {
  const createdAt = new Date(Date.parse(question.createdAt) + 1).toISOString();
  return { id: deriveId('coachReply', question.id), role: 'coach', text, createdAt };
}

export function findUnansweredQuestion(thread: readonly CoachMessage[]): CoachMessage | undefined {
  const lastMessage = thread.at(-1);
  return lastMessage?.role === 'user' ? lastMessage : undefined;
}

/** The latest answered questions with their replies. Many models require alternating roles. */
export function listRecentTurns(thread: readonly CoachMessage[]): Schemas['CoachTurn'][] {
  return thread
    .flatMap((message, index) =>
      message.role === 'user' && thread.at(index + 1)?.role === 'coach'
        ? [message, thread[index + 1]]
        : [],
    )
    .slice(-LIMITS.CoachRequest.history.maxItems)
    .map(({ role, text }) => ({ role, text }));
}
