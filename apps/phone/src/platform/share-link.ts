import { Share } from 'react-native';

/** `manual`: the link could not be handed on, and the user must copy it from the screen. */
export type Sharing = 'shared' | 'copied' | 'manual';

export async function shareLink(url: string): Promise<Sharing> {
  return Share.share({ message: url }).then(
    (): Sharing => 'shared',
    (): Sharing => 'manual',
  );
}
