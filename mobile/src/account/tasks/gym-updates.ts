import type { AccountTask } from '../account';

export const startGymUpdates: AccountTask = () => () => undefined;
