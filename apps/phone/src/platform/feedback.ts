import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function buzz(outcome: 'accepted' | 'refused'): void {
  const { Success, Warning } = NotificationFeedbackType;
  // Browsers may refuse to vibrate.
  notificationAsync(outcome === 'accepted' ? Success : Warning).catch(() => undefined);
}
