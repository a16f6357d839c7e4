import { subMinutes } from 'date-fns/subMinutes';

import { getUtcOffsetMin } from '@/domain/dates/local-date';
import { createId } from '@/domain/records/ids';
import type { WatchContext } from '@/domain/watch/messages';
import type { WatchLink, WatchStatus } from '@/services/watch-link';

import messages from '../../targets/watch-messages.json';
import type { Fake } from './fake';

interface QueuedSession {
  id: string;
  accountId: string;
}

interface FakeWatchLink extends Fake<WatchLink> {
  context: WatchContext | null;
  /** The sessions that the phone has not acknowledged. */
  queue: QueuedSession[];
  /** Saves a session on the watch. `overrides` replaces fields of the shared fixture. */
  finishSession(overrides?: object): void;
  /** Sessions are delivered only while the status is `reachable`. */
  setStatus(status: WatchStatus): void;
  /** Delivers `json` whatever the queue holds, as a late or repeated transfer does. */
  deliver(json: string): void;
}

/** A watch that queues and resends as targets/watch does. */
export function createFakeWatchLink(): FakeWatchLink {
  const statusListeners = new Set<(status: WatchStatus) => void>();
  const sessionListeners = new Set<(json: string) => void>();
  let status: WatchStatus = 'reachable';

  function sendQueue(): void {
    if (status !== 'reachable') return;
    fake.queue
      .filter(({ accountId }) => accountId === fake.context?.accountId)
      .forEach((session) => fake.deliver(JSON.stringify(session)));
  }

  const fake: FakeWatchLink = {
    context: null,
    queue: [],
    subscribeToStatus(listener) {
      statusListeners.add(listener);
      listener(status);
      return () => statusListeners.delete(listener);
    },
    subscribeToSessions(listener) {
      sessionListeners.add(listener);
      return () => sessionListeners.delete(listener);
    },
    sendContext(context) {
      fake.context = context;
      sendQueue();
    },
    acknowledgeSession(sessionId) {
      fake.queue = fake.queue.filter(({ id }) => id !== sessionId);
    },
    async clear() {
      fake.queue = fake.queue.filter(({ accountId }) => accountId !== fake.context?.accountId);
      fake.context = null;
    },
    finishSession(overrides) {
      if (!fake.context) throw new Error('finishSession requires a context from sendContext');
      const start = subMinutes(new Date(), messages.session.durationMin);
      const session = {
        ...messages.session,
        id: createId(),
        accountId: fake.context.accountId,
        startAt: start.toISOString(),
        utcOffsetMin: getUtcOffsetMin(start),
        ...overrides,
      };
      fake.queue.push(session);
      sendQueue();
    },
    setStatus(nextStatus) {
      status = nextStatus;
      statusListeners.forEach((listener) => listener(status));
      sendQueue();
    },
    deliver: (json) => sessionListeners.forEach((listener) => listener(json)),
    panelActions: [
      { label: 'Watch: finish a boxing session', run: () => fake.finishSession() },
      { label: 'Watch: go out of range', run: () => fake.setStatus('installed') },
      { label: 'Watch: come back in range', run: () => fake.setStatus('reachable') },
      { label: 'Watch: unpair', run: () => fake.setStatus('notPaired') },
    ],
  };
  return fake;
}
