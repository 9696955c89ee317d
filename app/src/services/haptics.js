import * as Haptics from 'expo-haptics';

// Some phones have no haptic engine, and no action depends on the buzz.
const ifPossible = (feedback) => () => void Promise.allSettled([feedback()]);

export const haptics = {
  medium: ifPossible(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  heavy: ifPossible(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)),
  success: ifPossible(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failure: ifPossible(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
