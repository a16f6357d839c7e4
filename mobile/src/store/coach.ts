import { createSelector } from '@reduxjs/toolkit';

import { describeModelError, type ModelFailure } from '@/api/describe-model-error';
import { formatContext } from '@/domain/coach/section';
import { buildReply, findUnansweredQuestion, listRecentTurns } from '@/domain/coach/thread';
import { buildUpsert } from '@/domain/records/changes';
import { createId } from '@/domain/records/ids';
import type { CoachMessage } from '@/types/records';

import { buildCoachContext } from './coach-context';
import { defineLocalValue } from './local-values';
import { saveRecords } from './records';
import { selectRecordById } from './selectors';
import type { AppThunk, RootState } from './state';

/** A request does not survive the process, although its stored state does. */
const PROCESS_ID = createId();

interface CoachRequest {
  questionId: string;
  processId: string;
  /** null while the request is pending. */
  failure: ModelFailure | null;
}

/** `failure` is null when the request was cut off by a restart, or made on another phone. */
export interface UnansweredQuestion {
  question: CoachMessage;
  isWaiting: boolean;
  failure: ModelFailure | null;
}

const lastRequest = defineLocalValue<CoachRequest | null>('coachRequest', null);

/** The unsent text of the message field. */
export const coachInput = defineLocalValue('coachInput', '');

export const selectThread = (state: RootState): readonly CoachMessage[] =>
  state.records.coachMessage;

export const selectUnansweredQuestion = createSelector(
  [selectThread, lastRequest.select],
  (thread, request): UnansweredQuestion | null => {
    const question = findUnansweredQuestion(thread);
    if (!question) return null;
    const isCurrent = request?.questionId === question.id && request.processId === PROCESS_ID;
    const failure = isCurrent ? request.failure : null;
    return { question, isWaiting: isCurrent && failure === null, failure };
  },
);

function saveRequest(question: CoachMessage, failure: ModelFailure | null): AppThunk {
  // The store is updated before the write, and no later process reads the value.
  return (dispatch) =>
    dispatch(lastRequest.save({ questionId: question.id, processId: PROCESS_ID, failure })).catch(
      () => undefined,
    );
}

/** Stores `question` unless it is a retry, then its reply. Rejects if `question` is not stored. */
export function askCoach(question: CoachMessage): AppThunk {
  return async (dispatch, getState, { api }) => {
    const isStored = (): boolean => !!selectRecordById(getState(), 'coachMessage', question.id);
    // After the thread was cleared, a newer question may be waiting.
    const isLatest = (): boolean => lastRequest.select(getState())?.questionId === question.id;
    void dispatch(saveRequest(question, null));
    if (!isStored()) await dispatch(saveRecords([buildUpsert('coachMessage', question)]));
    try {
      const body = {
        message: question.text,
        history: listRecentTurns(selectThread(getState())),
        context: formatContext(buildCoachContext(getState())),
      };
      const { text } = await api.send((client) => client.POST('/coach', { body }));
      // The thread may have been cleared meanwhile, and Undo may yet restore `question`.
      if (isStored()) {
        await dispatch(saveRecords([buildUpsert('coachMessage', buildReply(question, text))]));
      } else if (isLatest()) await dispatch(lastRequest.save(null));
    } catch (error) {
      if (isLatest()) await dispatch(saveRequest(question, describeModelError(error)));
    }
  };
}
