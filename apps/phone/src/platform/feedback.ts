import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// Browsers may refuse to vibrate or to hold the screen, and the door works without either.
const ignore = (): undefined => undefined;

export function buzz(outcome: 'accepted' | 'refused'): void {
  const { Success, Warning } = NotificationFeedbackType;
  notificationAsync(outcome === 'accepted' ? Success : Warning).catch(ignore);
}

export function useScreenAwake(): void {
  useEffect(() => {
    const hold = (): void => void activateKeepAwakeAsync().catch(ignore);
    hold();
    // A browser lets go of the lock whenever the page is hidden.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      foreground.remove();
      deactivateKeepAwake().catch(ignore);
    };
  }, []);
}
