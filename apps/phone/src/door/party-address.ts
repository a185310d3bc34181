import { useLocalSearchParams } from 'expo-router';
import type { Found } from '../guest-list/door-state';

export function partyPath(eventPath: string, { partyId, soughtId }: Found): string {
  return `${eventPath}/party/${partyId}${soughtId ? `?sought=${soughtId}` : ''}`;
}

export function useRoutedFound(): Found {
  const { partyId, sought } = useLocalSearchParams<{ partyId: string; sought?: string }>();
  return { partyId, soughtId: sought };
}
