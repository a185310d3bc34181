import { useEventState, useTexts } from '@guestlist/client/react';
import { formatPhone, hostOf, isListed, presenceOf, rsvpOf, type NamedPerson } from '@guestlist/domain';
import { duplicateTexts } from '@guestlist/messages/manager-duplicates';
import { vocabulary } from '@guestlist/messages/vocabulary';

export const columns = ['phone', 'table', 'rsvp', 'presence', 'origin'] as const;
export type Column = (typeof columns)[number];

type Particulars = Partial<Record<Column | 'company', string>> & { name: string };

/** What tells two look-alikes apart, in words. */
export function useParticulars(): { labelOf: (column: Column) => string; describe: (who: NamedPerson) => Particulars } {
  const t = useTexts(duplicateTexts);
  const words = useTexts(vocabulary);
  const setup = useEventState((state) => state.setup);
  return {
    labelOf: (column) => (column === 'presence' ? t('presence') : words(`property.${column}`)),
    describe({ party, person }) {
      const isGuest = person.id === party.id;
      const companions = party.companions.filter(isListed);
      const names = companions.flatMap(({ name }) => name ?? []);
      if (names.length < companions.length) names.push(t('unnamed', { count: companions.length - names.length }));
      const ownCompany = names.length > 0 ? t('with', { names: names.join(', ') }) : undefined;
      const company = isGuest ? ownCompany : t('companionOf', { name: party.name });
      const host = setup && hostOf(setup, party);
      return {
        name: person.name ?? words('unnamedSeat'),
        company:
          [company, host && `${words('property.hostId')}: ${host.name}`].filter(Boolean).join(' · ') || undefined,
        phone: isGuest && party.phone ? formatPhone(party.phone, setup?.country) : undefined,
        table: person.table,
        rsvp: words(`rsvp.${rsvpOf(person, false)}`),
        presence: words(`status.${presenceOf(person).status}`),
        origin: words(`origin.${person.origin}`),
      };
    },
  };
}
