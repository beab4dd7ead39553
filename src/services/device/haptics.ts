import * as ExpoHaptics from 'expo-haptics';

import type { HapticPattern, Haptics } from '@/services/feedback';
import { runSafely } from '@/services/logger';

import { logger } from './logger';

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  heavy: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  play: (pattern) => void runSafely(logger, 'haptics_failed', PATTERN_PLAYERS[pattern]),
};
