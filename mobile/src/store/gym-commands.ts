import { noop } from 'es-toolkit';

import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { getWeekStart } from '@/domain/dates/local-date';
import { findOwnEmoji, replaceOwnReaction } from '@/domain/gym/reactions';
import type { ChallengeMetric, FeedEntry, ReactionEmoji } from '@/types/gym';

import { feedCache } from './gym-cache';
import { GYM_TOPICS, type GymTopic, refreshGym, runExclusively } from './gym-refresh';
import type { AppThunk } from './state';

/** Sends `request`, then refreshes `topics`. Rejects only when `request` fails. */
function sendCommand(
  request: Parameters<ApiClient['send']>[0],
  topics: readonly GymTopic[] = GYM_TOPICS,
): AppThunk {
  return async (dispatch, _getState, { api }) => {
    try {
      await dispatch(runExclusively(async () => void (await api.send(request))));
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
  return sendCommand((client) => client.PATCH('/gyms/current', { body: { name } }), ['gym']);
}

export function replaceJoinCode(): AppThunk {
  return sendCommand((client) => client.POST('/gyms/current/code'), ['gym']);
}

export function leaveGym(): AppThunk {
  return sendCommand((client) => client.DELETE('/gyms/current/membership'));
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

function cacheOwnReaction(entryId: number, emoji: ReactionEmoji | null): AppThunk {
  return (dispatch, getState) => {
    const pages = feedCache.select(getState()).map((page) => ({
      ...page,
      items: page.items.map((entry) =>
        entry.id === entryId
          ? { ...entry, reactions: replaceOwnReaction(entry.reactions, emoji) }
          : entry,
      ),
    }));
    return dispatch(feedCache.save(pages));
  };
}

/** Shows the reaction at once, and reverts it if the request fails. null removes it. */
export function setReaction(entry: FeedEntry, emoji: ReactionEmoji | null): AppThunk {
  const path = '/gyms/current/feed/{item_id}/reaction';
  const params = { path: { item_id: entry.id } };
  const command = sendCommand(
    (client) =>
      emoji ? client.PUT(path, { params, body: { emoji } }) : client.DELETE(path, { params }),
    ['feed', 'ownReactions'],
  );
  return async (dispatch) => {
    await dispatch(cacheOwnReaction(entry.id, emoji));
    try {
      await dispatch(command);
    } catch (error) {
      await dispatch(cacheOwnReaction(entry.id, findOwnEmoji(entry.reactions)));
      throw error;
    }
  };
}
