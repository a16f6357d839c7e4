import { noop } from 'es-toolkit';

import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { getWeekStart } from '@/domain/dates/local-date';
import { replaceOwnReaction } from '@/domain/gym/reactions';
import type { ChallengeMetric, FeedEntry, ReactionEmoji } from '@/types/gym';

import { feedCache, formerGymName, ownReactionsCache } from './gym-cache';
import { type GymTopic, refreshGym, runExclusively, saveGym } from './gym-refresh';
import type { AppThunk } from './state';

interface CommandOptions {
  /** By default, everything that the screens show. */
  topics?: readonly GymTopic[];
  /** Runs after a success and before any other gym request. */
  updateCache?: AppThunk;
}

/** Sends `request`, then refreshes `topics`. A failed refresh does not reject. */
function sendCommand(
  request: Parameters<ApiClient['send']>[0],
  { topics, updateCache }: CommandOptions = {},
): AppThunk {
  return async (dispatch, _getState, { api }) => {
    try {
      await dispatch(
        runExclusively(async () => {
          await api.send(request);
          if (updateCache) await dispatch(updateCache);
        }),
      );
    } catch (error) {
      // A refusal can mean that the cache is out of date.
      if (error instanceof ApiError && error.status) await dispatch(refreshGym()).catch(noop);
      throw error;
    }
    await dispatch(refreshGym(topics)).catch(noop);
  };
}

export function createGym(name: string): AppThunk {
  return sendCommand((client) => client.POST('/gyms', { body: { name } }));
}

export function joinGym(code: string): AppThunk {
  return sendCommand((client) => client.POST('/gyms/join', { body: { code } }));
}

export function renameGym(name: string): AppThunk {
  return sendCommand((client) => client.PATCH('/gyms/current', { body: { name } }), {
    topics: ['gym'],
  });
}

export function replaceJoinCode(): AppThunk {
  return sendCommand((client) => client.POST('/gyms/current/code'), { topics: ['gym'] });
}

export function leaveGym(): AppThunk {
  return sendCommand((client) => client.DELETE('/gyms/current/membership'), {
    async updateCache(dispatch) {
      await Promise.all([dispatch(saveGym({ gym: null })), dispatch(formerGymName.save(null))]);
    },
  });
}

export function removeMember(membershipId: string): AppThunk {
  const params = { path: { membership_id: membershipId } };
  return sendCommand((client) =>
    client.DELETE('/gyms/current/members/{membership_id}', { params }),
  );
}

export function setChallenge(challenge: { metric: ChallengeMetric; target: number }): AppThunk {
  return (dispatch, getState) => {
    const body = { ...challenge, weekStart: getWeekStart(getState().today) };
    return dispatch(sendCommand((client) => client.PUT('/gyms/current/challenge', { body })));
  };
}

export function joinChallenges(): AppThunk {
  return (dispatch, getState) => {
    const body = { weekStart: getWeekStart(getState().today) };
    return dispatch(sendCommand((client) => client.PUT('/gyms/current/challenge/entry', { body })));
  };
}

export function leaveChallenges(): AppThunk {
  return sendCommand((client) => client.DELETE('/gyms/current/challenge/entry'));
}

function cacheOwnReaction({ id, session }: FeedEntry, emoji: ReactionEmoji | null): AppThunk {
  return async (dispatch, getState, { services }) => {
    const pages = feedCache.select(getState()).map((page) => ({
      ...page,
      items: page.items.map((entry) =>
        entry.id === id
          ? { ...entry, reactions: replaceOwnReaction(entry.reactions, emoji) }
          : entry,
      ),
    }));
    const reactions = ownReactionsCache
      .select(getState())
      .filter(({ feedItemId }) => feedItemId !== id);
    const createdAt = services.clock.now().toISOString();
    if (emoji) reactions.push({ feedItemId: id, sessionDate: session.localDate, emoji, createdAt });
    await Promise.all([
      dispatch(feedCache.save(pages)),
      dispatch(ownReactionsCache.save(reactions)),
    ]);
  };
}

/** null removes the reaction. The socket's event refreshes the feed afterwards. */
export function setReaction(entry: FeedEntry, emoji: ReactionEmoji | null): AppThunk {
  const path = '/gyms/current/feed/{item_id}/reaction';
  const params = { path: { item_id: entry.id } };
  return sendCommand(
    (client) =>
      emoji ? client.PUT(path, { params, body: { emoji } }) : client.DELETE(path, { params }),
    { topics: [], updateCache: cacheOwnReaction(entry, emoji) },
  );
}
