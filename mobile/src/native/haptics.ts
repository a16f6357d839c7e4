import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/services/haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = { play: (effect) => void EFFECTS[effect]() };
