import type { RootState } from './state';

const SESSION_IDS = new Set<string>();

export const selectRecordSessionIds = (_state: RootState): ReadonlySet<string> => SESSION_IDS;
