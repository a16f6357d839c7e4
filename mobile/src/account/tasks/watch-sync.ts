import { noop } from 'es-toolkit';
import { shallowEqual } from 'react-redux';

import { buildWatchContext } from '@/domain/watch/context';
import { subscribeToForeground } from '@/services/foreground';
import { selectProfile } from '@/store/selectors';
import type { RootState } from '@/store/state';
import { receiveWatchSession, watchProblem } from '@/store/watch';

import type { AccountTask } from '../account';

/** Sessions cannot be stored before the first complete pull, so they are requested again after it. */
function selectResendTriggers(state: RootState): unknown[] {
  return [selectProfile(state), state.sync.hasCompletedPull];
}

/** Links the watch to this account and stores its sessions. */
export const startWatchSync: AccountTask = ({ credentials, services: { watchLink }, store }) => {
  let resendTriggers = selectResendTriggers(store.getState());

  function sendContext(): void {
    const state = store.getState();
    // The watch answers with its queue, which reports any problem that remains.
    if (watchProblem.select(state)) store.dispatch(watchProblem.save(null)).catch(noop);
    watchLink.sendContext(buildWatchContext(credentials.userId, selectProfile(state), state.today));
  }

  const unsubscribeFunctions = [
    // Only recording the problem can fail here, and the store already shows it.
    watchLink.subscribeToSessions((json) => store.dispatch(receiveWatchSession(json)).catch(noop)),
    watchLink.subscribeToStatus(sendContext),
    subscribeToForeground(sendContext),
    store.subscribe(() => {
      const triggers = selectResendTriggers(store.getState());
      if (shallowEqual(triggers, resendTriggers)) return;
      resendTriggers = triggers;
      sendContext();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
};
