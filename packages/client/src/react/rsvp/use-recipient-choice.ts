import { compareText, hostsOf, isListed, type EventList, type Party } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useCallback, useState } from 'react';
import { useFromList } from '../event-context';
import { useTexts } from '../language';

export interface RecipientChoice {
  options: { value: string; label: string }[];
  value: string;
  choose: (value: string) => void;
  /** Missing for the whole list. */
  partyIds?: string[];
}

/** The options that take in this party. */
function optionsOf({ vip, phone, email, hostId, group }: Party): string[] {
  return [vip && 'vip', !phone && email && 'noPhone', hostId && `host ${hostId}`, group && `group ${group}`].flatMap(
    (value) => value || [],
  );
}

/** Which part of the list the next send is for. `ticked` are parties that the producer chose on another screen. */
export function useRecipientChoice(ticked?: string[]): RecipientChoice {
  const t = useTexts(rsvpTexts);
  const [value, choose] = useState(ticked ? 'ticked' : 'everyone');
  const survey = useCallback(
    (list: EventList) => {
      const parties = [...list.parties()].filter(isListed);
      // The chosen one stays though it has emptied, or the screen would show another in its place.
      const used = new Set([value, ...parties.flatMap(optionsOf)]);
      const groups = [...used].filter((each) => each.startsWith('group ')).sort(compareText);
      const filters = [
        ...(['vip', 'noPhone'] as const).map((each) => ({ value: each, label: t(`to.${each}`) })),
        ...hostsOf(list.setup).map(({ id, name }) => ({ value: `host ${id}`, label: t('to.host', { name }) })),
        ...groups.map((each) => ({ value: each, label: t('to.group', { name: each.slice('group '.length) }) })),
      ];
      const matching = parties.filter((party) => optionsOf(party).includes(value)).map(({ id }) => id);
      return { filters: filters.filter((filter) => used.has(filter.value)), matching };
    },
    [t, value],
  );
  const { filters, matching } = useFromList(survey);
  return {
    options: [
      { value: 'everyone', label: t('to.everyone') },
      ...(ticked ? [{ value: 'ticked', label: t('to.ticked', { count: ticked.length }) }] : []),
      ...filters,
    ],
    value,
    choose,
    partyIds: value === 'everyone' ? undefined : value === 'ticked' ? (ticked ?? []) : matching,
  };
}
