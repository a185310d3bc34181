import { useTexts } from '@guestlist/client/react';
import { chatUrl, holdsMask, hostOf, type Party, type Person } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { phoneHosts } from '@guestlist/messages/phone-hosts';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSetup } from '../event/use-open-event';
import { Button } from '../kit';

/** For a VIP. Without the host's whole number, which the door link is not sent, WhatsApp asks whom to write to. */
export function TellHost({ party, arrival }: { party: Party; arrival: Person }): ReactNode {
  const t = useTexts(phoneHosts);
  const setup = useSetup();
  const { name, phone = '' } = hostOf(setup, party) ?? {};
  if (!party.vip || !name) return null;
  function open(): Promise<unknown> {
    const { table, name: guest = party.name } = arrival;
    const news = translator(phoneHosts, setup.language)('arrived', { guest, event: setup.name });
    const seat = table ? ` ${translator(vocabulary, setup.language)('tableNumber', { table })}.` : '';
    return Linking.openURL(chatUrl(holdsMask(phone) ? '' : phone, news + seat));
  }
  return <Button kind="plain" label={t('tell', { name })} onPress={open} />;
}
