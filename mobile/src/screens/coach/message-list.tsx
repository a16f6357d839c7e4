import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { SheetList } from '@/components/sheet/sheet-list';
import { formatRelativeDay } from '@/domain/dates/format';
import { getLocalDate, type LocalDate } from '@/domain/dates/local-date';
import { selectThread, selectUnansweredQuestion } from '@/store/coach';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline, selectToday } from '@/store/selectors';
import { spacing } from '@/theme';
import type { CoachMessage } from '@/types/records';

import { MessageRow } from './message-row';
import { ReplyStatus } from './reply-status';

function getMessageDate({ createdAt }: CoachMessage): LocalDate {
  return getLocalDate(new Date(createdAt));
}

export function MessageList({ onRetry }: { onRetry: () => void }): ReactElement {
  const thread = useAppSelector(selectThread);
  const unanswered = useAppSelector(selectUnansweredQuestion);
  const isOnline = useAppSelector(selectIsOnline);
  const today = useAppSelector(selectToday);
  const listRef = useRef<FlashListRef<CoachMessage>>(null);
  const previousCount = useRef(thread.length);
  const previousHeight = useRef(0);

  useEffect(() => {
    const hasNewMessage = thread.length > previousCount.current;
    previousCount.current = thread.length;
    if (unanswered) listRef.current?.scrollToEnd({ animated: false });
    else if (hasNewMessage) {
      // A reply can be taller than the list, so reading starts at its top.
      void listRef.current?.scrollToIndex({ index: thread.length - 1, animated: false });
      AccessibilityInfo.announceForAccessibility('Coach replied');
    }
  }, [thread.length, unanswered]);

  // The keyboard or a notice would otherwise cover the latest message.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < previousHeight.current) listRef.current?.scrollToEnd({ animated: false });
    previousHeight.current = layout.height;
  }

  function getDayLabel(index: number): string | null {
    const date = getMessageDate(thread[index]);
    const isSameDay = index > 0 && getMessageDate(thread[index - 1]) === date;
    return isSameDay ? null : formatRelativeDay(date, today);
  }

  return (
    <View style={styles.list} onLayout={handleLayout}>
      <SheetList
        ref={listRef}
        tabIndex={0}
        data={thread}
        keyExtractor={({ id }) => id}
        getItemType={({ role }) => role}
        renderItem={({ item, index }) => (
          <MessageRow message={item} dayLabel={getDayLabel(index)} />
        )}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          // Offline, the screen's notice replaces a Retry that could not succeed.
          unanswered && (isOnline || unanswered.isWaiting) ? (
            <View style={styles.status}>
              <ReplyStatus {...unanswered} onRetry={onRetry} />
            </View>
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.sm },
  status: { paddingBottom: spacing.md },
});
