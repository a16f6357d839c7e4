import type { DevAccount } from '../dev-account';

export async function seedDemoGym(_apiUrl: string, _demoAccount: DevAccount): Promise<void> {}
