import { noop } from 'es-toolkit';

import { eraseLoggedVoiceNote } from '@/store/voice';

import type { AccountTask } from '../account';

/** Any logger can save a voice draft, so the saved sessions are watched here. */
export const startVoiceNoteCleanup: AccountTask = ({ store }) => {
  let checkedSessions: unknown;

  function eraseIfLogged(): void {
    const sessions = store.getState().records.session;
    if (sessions === checkedSessions) return;
    checkedSessions = sessions;
    // After a failed write, the next start erases the note.
    store.dispatch(eraseLoggedVoiceNote()).catch(noop);
  }

  eraseIfLogged();
  return store.subscribe(eraseIfLogged);
};
