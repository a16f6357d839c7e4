import { healthAccess } from './health-access';
import type { AppThunk } from './state';

export function requestHealthAccess(): AppThunk {
  return healthAccess.save('denied');
}
