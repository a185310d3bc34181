import { useKeepAwake } from 'expo-keep-awake';

/** What a phone needs while it works a door: a screen that stays on, and storage that stays put. */
export function useOnDuty(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
