// Preferences, drafts and small caches. They belong to one account on one phone and never sync.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from './state';

const setLocalValue = createAction<{ key: string; value: unknown }>('localValues/set');

// A plain reducer: Immer would freeze form values that react-hook-form still mutates.
export function reduceLocalValues(
  state: RootState['localValues'] = {},
  action: UnknownAction,
): RootState['localValues'] {
  if (!setLocalValue.match(action)) return state;
  return { ...state, [action.payload.key]: action.payload.value };
}

export interface LocalValue<Value> {
  select: (state: RootState) => Value;
  /** Updates the store at once, then persists. null restores the default. */
  save: (value: Value | null) => AppThunk;
}

export function defineLocalValue<Value>(key: string, defaultValue: Value): LocalValue<Value> {
  return {
    select: (state) => (state.localValues[key] as Value | null | undefined) ?? defaultValue,
    save:
      (value) =>
      (dispatch, _getState, { keyValueStore }) => {
        dispatch(setLocalValue({ key, value }));
        return keyValueStore.write(key, value);
      },
  };
}
