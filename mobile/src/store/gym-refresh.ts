import { getErrorCode } from '@/api/api-error';
import { SerialQueue } from '@/domain/concurrency/serial-queue';
import { getWeekStart } from '@/domain/dates/local-date';
import type { FeedPage } from '@/types/gym';
import type { Schemas } from '@/types/records';

import type { AccountContext } from './account-context';
import {
  challengeCache,
  feedCache,
  formerGymName,
  gymCache,
  ownReactionsCache,
  selectGym,
} from './gym-cache';
import type { AppThunk } from './state';

const SCREEN_TOPICS = ['gym', 'feed', 'challenge'] as const;
/** `ownReactions` grows without limit and serves only the export, so no screen waits for it. */
export const GYM_TOPICS = [...SCREEN_TOPICS, 'ownReactions'] as const;
export type GymTopic = (typeof GYM_TOPICS)[number];

const queuesByAccount = new WeakMap<AccountContext, SerialQueue>();

/** Runs gym requests in order, so a slow response never overwrites a newer one. */
export function runExclusively(thunk: AppThunk): AppThunk {
  return (dispatch, _getState, context) => {
    const queue = queuesByAccount.get(context) ?? new SerialQueue();
    queuesByAccount.set(context, queue);
    return queue.run(() => dispatch(thunk));
  };
}

/** Also drops everything cached under an earlier membership. */
export function saveGym(response: Schemas['CurrentGymResponse']): AppThunk {
  return async (dispatch, getState) => {
    const previousGym = selectGym(getState());
    const membershipWrites =
      previousGym?.membership.id === response.gym?.membership.id
        ? []
        : [
            ...[feedCache, challengeCache, ownReactionsCache].map((cache) => cache.save(null)),
            formerGymName.save(previousGym && !response.gym ? previousGym.name : null),
          ];
    await Promise.all(
      [...membershipWrites, gymCache.save(response)].map((write) => dispatch(write)),
    );
  };
}

function fetchFeedPage({ api }: AccountContext, cursor?: string | null): Promise<FeedPage> {
  return api.send((client) => client.GET('/gyms/current/feed', { params: { query: { cursor } } }));
}

const MEMBER_LOADERS: Record<Exclude<GymTopic, 'gym'>, AppThunk> = {
  // Reloads every loaded page, since a session on any of them may have been unshared.
  async feed(dispatch, getState, context) {
    const pageCount = feedCache.select(getState()).length;
    const pages = [await fetchFeedPage(context)];
    while (pages.length < pageCount && pages.at(-1)?.nextCursor) {
      pages.push(await fetchFeedPage(context, pages.at(-1)?.nextCursor));
    }
    await dispatch(feedCache.save(pages));
  },
  async challenge(dispatch, getState, { api }) {
    const weekStart = getWeekStart(getState().today);
    const weeks = await api.send((client) =>
      client.GET('/gyms/current/challenge', { params: { query: { weekStart } } }),
    );
    await dispatch(challengeCache.save({ ...weeks, weekStart }));
  },
  async ownReactions(dispatch, _getState, { api }) {
    const reactions = await api.send((client) => client.GET('/gyms/current/reactions'));
    await dispatch(ownReactionsCache.save(reactions));
  },
};

export function refreshGym(topics: readonly GymTopic[] = SCREEN_TOPICS): AppThunk {
  return runExclusively(async (dispatch, getState, { api }) => {
    if (topics.includes('gym')) {
      await dispatch(saveGym(await api.send((client) => client.GET('/gyms/current'))));
    }
    if (!selectGym(getState())) return;
    const results = await Promise.allSettled(
      topics.map((topic) => topic !== 'gym' && dispatch(MEMBER_LOADERS[topic])),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return;
    if (getErrorCode(failure.reason) !== 'not_a_member') throw failure.reason;
    await dispatch(saveGym({ gym: null }));
  });
}

export function loadNextFeedPage(): AppThunk {
  return runExclusively(async (dispatch, getState, context) => {
    const cursor = feedCache.select(getState()).at(-1)?.nextCursor;
    if (!cursor) return;
    const page = await fetchFeedPage(context, cursor);
    await dispatch(feedCache.save([...feedCache.select(getState()), page]));
  });
}

/** Keeps later refreshes to one request once the feed is off screen. */
export function dropLaterFeedPages(): AppThunk {
  return runExclusively(async (dispatch, getState) => {
    const pages = feedCache.select(getState());
    if (pages.length > 1) await dispatch(feedCache.save(pages.slice(0, 1)));
  });
}
