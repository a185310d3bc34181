import { useClient, useSession, useTexts } from '@guestlist/client/react';
import { phoneAccount } from '@guestlist/messages/phone-account';
import type { ReactNode } from 'react';
import { Button } from '../kit';
import { startAt } from '../shell/start-at';

/** From a way in, back to the lists of whoever is signed in already. It needs no network. */
export function ContinueButton({ isMain, eventId }: { isMain?: boolean; eventId?: string }): ReactNode {
  const t = useTexts(phoneAccount);
  const client = useClient();
  const { user } = useSession();

  function goOn(): void {
    const [first, second] = client.directory.state.getState().events ?? [];
    const id = eventId ?? (second ? undefined : first?.id);
    startAt(id === undefined ? '/events' : `/events/${id}`);
  }

  return (
    user && (
      <Button kind={isMain ? 'main' : 'outline'} label={t('continueAs', { name: user.displayName })} onPress={goOn} />
    )
  );
}
