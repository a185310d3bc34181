import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { useFonts } from 'expo-font';

export const serifFont: string = 'SourceSerif4_600SemiBold';

/** Sets up what surrounds the app on this platform. True once screens can be drawn. */
export function useShell(): boolean {
  const [loaded, error] = useFonts({ [serifFont]: SourceSerif4_600SemiBold });
  return loaded || error !== null;
}

/** What starts a release that has been downloaded. On a phone that is the store's job. */
export function useNewRelease(): (() => void) | undefined {
  return undefined;
}
