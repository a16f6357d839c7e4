import type { AccountTask } from '../account';

export const startHealthSync: AccountTask = () => () => undefined;
