import { openGymSocket } from '@/api/gym-socket';
import { describeNotification, type SocketMessage } from '@/domain/gym/socket-messages';
import { subscribeToForeground } from '@/services/foreground';
import { selectGym } from '@/store/gym-cache';
import { GYM_TOPICS, type GymTopic, refreshGym } from '@/store/gym-refresh';
import { SyncScheduler } from '@/sync/sync-scheduler';

import type { AccountTask } from '../account';

/** Keeps the gym cache current, with a socket while the athlete is a member and online. */
export const startGymUpdates: AccountTask = ({ store, services, credentials }) => {
  const staleTopics = new Set<GymTopic>();
  const scheduler = new SyncScheduler(refreshStaleTopics);
  let closeSocket: (() => void) | null = null;
  let connectionKey: string | null = null;

  async function refreshStaleTopics(): Promise<void> {
    if (!store.getState().sync.isOnline) return;
    const topics = [...staleTopics];
    staleTopics.clear();
    try {
      await store.dispatch(refreshGym(topics));
    } catch (error) {
      topics.forEach((topic) => staleTopics.add(topic));
      throw error;
    }
  }

  function invalidateTopics(topics: readonly GymTopic[]): void {
    topics.forEach((topic) => staleTopics.add(topic));
    void scheduler.requestRun();
  }

  function handleMessage({ topics, notification }: SocketMessage): void {
    invalidateTopics(topics);
    const gym = selectGym(store.getState());
    if (!gym || !notification) return;
    services.pushService.deliver({ title: gym.name, ...describeNotification(notification) });
  }

  function reconnect(): void {
    const state = store.getState();
    closeSocket?.();
    closeSocket = null;
    invalidateTopics(GYM_TOPICS);
    if (!state.sync.isOnline || !selectGym(state)) return;
    closeSocket = openGymSocket({
      apiUrl: services.apiUrl,
      token: credentials.token,
      onMessage: handleMessage,
      // The refresh finds out why: it clears the gym, or its 401 signs the account out.
      onRefused: () => invalidateTopics(['gym']),
    });
  }

  function reconnectIfChanged(): void {
    const state = store.getState();
    // The date is included because the challenge's week follows it.
    const key = [state.sync.isOnline, state.today, selectGym(state)?.membership.id].join();
    if (key === connectionKey) return;
    connectionKey = key;
    reconnect();
  }

  void services.pushService.register();
  reconnectIfChanged();
  const unsubscribeStore = store.subscribe(reconnectIfChanged);
  // The system can drop a suspended app's socket without a close event.
  const unsubscribeForeground = subscribeToForeground(reconnect);
  return () => {
    unsubscribeStore();
    unsubscribeForeground();
    scheduler.stop();
    closeSocket?.();
  };
};
