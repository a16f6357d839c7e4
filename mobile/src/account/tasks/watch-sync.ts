import type { AccountTask } from '../account';

export const startWatchSync: AccountTask = () => () => undefined;
