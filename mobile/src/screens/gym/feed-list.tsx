import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { SheetList } from '@/components/sheet/sheet-list';
import { feedCache, selectFeedEntries } from '@/store/gym-cache';
import { dropLaterFeedPages, loadNextFeedPage } from '@/store/gym-refresh';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, spacing } from '@/theme';
import type { FeedEntry } from '@/types/gym';

import { ReactionBar } from './reaction-bar';
import { SharedSessionCard } from './shared-session-card';
import { UnloadedState } from './unloaded-state';
import { useGymCommand } from './use-gym-command';
import type { GymRefresh } from './use-gym-refresh';

function FeedCard({ entry }: { entry: FeedEntry }): ReactElement {
  const { displayName, session, ownSessionId } = entry;
  return (
    <View style={styles.card}>
      <SharedSessionCard
        displayName={displayName}
        session={session}
        onOpen={ownSessionId ? () => router.push(`/sessions/${ownSessionId}`) : undefined}
      >
        <ReactionBar entry={entry} />
      </SharedSessionCard>
    </View>
  );
}

function EmptyFeed({ status }: { status: GymRefresh }): ReactElement {
  const isLoaded = useAppSelector(feedCache.select).length > 0;
  if (!isLoaded) return <UnloadedState subject="the feed" status={status} />;
  return (
    <EmptyState
      icon={Users}
      title="Nothing shared yet"
      message="Open one of your sessions and turn on Share with gym."
      action={{ label: 'Choose a session', onPress: () => router.push('/history') }}
    />
  );
}

interface FeedListProps {
  header: ReactElement;
  status: GymRefresh;
}

export function FeedList({ header, status }: FeedListProps): ReactElement {
  const dispatch = useAppDispatch();
  const runCommand = useGymCommand();
  const entries = useAppSelector(selectFeedEntries);
  const nextCursor = useAppSelector(feedCache.select).at(-1)?.nextCursor;
  const [activity, setActivity] = useState<'refreshing' | 'paging' | null>(null);
  const canLoadMore = Boolean(nextCursor) && status.isOnline;
  useEffect(() => () => void dispatch(dropLaterFeedPages()), [dispatch]);

  async function refreshFeed(): Promise<void> {
    setActivity('refreshing');
    await status.refresh();
    setActivity(null);
  }

  async function loadMore(): Promise<void> {
    if (!canLoadMore || activity) return;
    setActivity('paging');
    await runCommand(loadNextFeedPage());
    setActivity(null);
  }

  return (
    <SheetList
      data={entries}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <FeedCard entry={item} />}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<EmptyFeed status={status} />}
      ListFooterComponent={
        canLoadMore ? (
          <Button
            label="Load older sessions"
            variant="secondary"
            isBusy={activity === 'paging'}
            onPress={loadMore}
          />
        ) : null
      }
      onEndReached={loadMore}
      refreshControl={
        <RefreshControl
          refreshing={activity === 'refreshing'}
          tintColor={colors.muted}
          onRefresh={refreshFeed}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  card: { paddingBottom: spacing.md },
});
