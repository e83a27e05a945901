import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_EFFECTS = {
  save: () => notificationAsync(NotificationFeedbackType.Success),
  delete: () => impactAsync(ImpactFeedbackStyle.Medium),
  undo: () => impactAsync(ImpactFeedbackStyle.Light),
  drag: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
};

export function playHaptic(effectName: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a haptic engine can reject, which must not affect the action.
  HAPTIC_EFFECTS[effectName]().catch(() => undefined);
}
