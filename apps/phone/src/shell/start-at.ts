import { router } from 'expo-router';

/** Goes to a screen and leaves nothing behind the back button, as after a sign-in. */
export function startAt(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}
