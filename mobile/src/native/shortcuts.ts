import type { Shortcuts } from '@/services/shortcuts';

export const shortcuts: Shortcuts = {};
