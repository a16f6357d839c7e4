import { createSelector } from '@reduxjs/toolkit';

import { getDefaultSettings, type TimerSettings } from '@/domain/timer/settings';
import { changeSettings, type TimerRun } from '@/domain/timer/timer-run';

import { defineLocalValue } from './local-values';
import { selectProfile } from './selectors';
import type { AppThunk } from './state';

const lastSettings = defineLocalValue<TimerSettings | null>('timerSettings', null);

/** Stored from the start until it is ended, so it survives a restart of the app. */
export const timerRun = defineLocalValue<TimerRun | null>('timerRun', null);

/** The settings of the current run, or else of the next one. */
export const selectTimerSettings = createSelector(
  [timerRun.select, lastSettings.select, selectProfile],
  (run, settings, profile): TimerSettings =>
    run?.settings ?? settings ?? getDefaultSettings(profile?.disciplines),
);

/** Does nothing without a run. */
export function updateTimerRun(update: (run: TimerRun, nowMs: number) => TimerRun): AppThunk {
  return async (dispatch, getState, { services }) => {
    const run = timerRun.select(getState());
    if (run) await dispatch(timerRun.save(update(run, services.clock.now().getTime())));
  };
}

/** Applies to the rest of the current run, and to later runs. */
export function saveTimerSettings(settings: TimerSettings): AppThunk {
  return async (dispatch) => {
    await Promise.all([
      dispatch(lastSettings.save(settings)),
      dispatch(updateTimerRun((run, nowMs) => changeSettings(run, settings, nowMs))),
    ]);
  };
}
