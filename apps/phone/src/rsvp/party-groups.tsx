import { useGuestNames, type PartyGroup } from '@guestlist/client/react/rsvp';
import { useState, type ReactElement } from 'react';
import { Item, View } from '../kit';

const NAMES_SHOWN = 100;
const NOBODY: string[] = [];

function Group({ heading, partyIds }: PartyGroup): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const names = useGuestNames(isOpen ? partyIds : NOBODY);
  const detail = names.slice(0, NAMES_SHOWN).join(', ') + (names.length > NAMES_SHOWN ? '…' : '');
  return (
    <Item
      title={heading}
      detail={detail || undefined}
      onPress={partyIds.length > 0 ? () => setIsOpen(!isOpen) : undefined}
    />
  );
}

/** Each heading unfolds into its guests' names. */
export function PartyGroups({ groups }: { groups: PartyGroup[] }): ReactElement {
  return (
    <View>
      {groups.map((group) => (
        <Group key={group.heading} {...group} />
      ))}
    </View>
  );
}
