import type { HealthStore } from '@/services/health-store';

export const healthStore: HealthStore = { disconnect: async () => undefined };
