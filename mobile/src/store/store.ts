import { configureStore, type Store } from '@reduxjs/toolkit';

import type { AccountContext } from './account-context';
import { reduceLocalValues } from './local-values';
import { reduceQueue, reduceRecords } from './records';
import type { AppDispatch, RootState } from './state';
import { syncSlice } from './sync';
import { todaySlice } from './today';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Each account gets its own store, so a late dispatch cannot reach another account. */
export function createAccountStore(context: AccountContext, preloadedState: RootState): AppStore {
  return configureStore({
    reducer: {
      records: reduceRecords,
      queue: reduceQueue,
      sync: syncSlice.reducer,
      localValues: reduceLocalValues,
      today: todaySlice.reducer,
    },
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole log on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
