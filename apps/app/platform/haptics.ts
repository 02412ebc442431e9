import * as Haptics from 'expo-haptics';

const EFFECTS = {
  tick: () => Haptics.selectionAsync(),
  right: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  wrong: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function vibrate(effect: keyof typeof EFFECTS): void {
  // A phone without a motor rejects.
  EFFECTS[effect]().catch(() => {});
}
