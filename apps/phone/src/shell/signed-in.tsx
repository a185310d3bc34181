import { useSession } from '@guestlist/client/react';
import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

/** A screen that needs a user. A guard for each, since a navigator around them all would slow every redraw. */
export function signedIn(Page: ComponentType): () => ReactElement {
  return function SignedInOnly() {
    const { user } = useSession();
    return user ? <Page key={user.id} /> : <Redirect href="/sign-in" />;
  };
}
