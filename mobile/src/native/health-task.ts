import type { AccountManager } from '@/account/account-manager';

export function defineHealthTask(_accountManager: AccountManager): void {}
