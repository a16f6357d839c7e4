import type { AccountTask } from '../account';

export const startDuplicateMatching: AccountTask = () => () => undefined;
