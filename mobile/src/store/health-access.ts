import { defineLocalValue } from './local-values';

/** `denied` also covers iOS, which hides a denial, once nothing was readable for 28 days. */
export type HealthAccess = 'unasked' | 'skipped' | 'granted' | 'denied';

export const healthAccess = defineLocalValue<HealthAccess>('healthAccess', 'unasked');
