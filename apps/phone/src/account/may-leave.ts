import type { Client } from '@guestlist/client';
import { currentLanguage } from '@guestlist/client/react';
import { translator } from '@guestlist/messages';
import { phoneAccount } from '@guestlist/messages/phone-account';
import { confirm } from '../kit';

/** Before anything that signs the present user out: if work of theirs has not been sent, it asks. */
export async function mayLeave(client: Client): Promise<boolean> {
  const t = translator(phoneAccount, currentLanguage());
  const { user } = client.session.state.getState();
  const count = user ? [...(await client.unsentWork()).values()].reduce((sum, each) => sum + each, 0) : 0;
  if (!user || count === 0) return true;
  const detail = t(user.kind === 'door' ? 'unsentDoor' : 'unsentAccount', { name: user.displayName });
  return confirm({ title: t('unsent', { count }), detail, action: t('signOutAnyway') });
}
