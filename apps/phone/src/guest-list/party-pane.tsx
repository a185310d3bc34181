import { useFromList, useTexts } from '@guestlist/client/react';
import { isListed, type EventList } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { useCallback, type ReactElement } from 'react';
import { PartyCheckIn } from '../check-in/party-check-in';
import { Empty, themedStyles, View } from '../kit';
import type { Found } from './door-state';

/** On a tablet, the chosen party lies beside the list. */
export function PartyPane({ chosen, onClose }: { chosen: Found | undefined; onClose: () => void }): ReactElement {
  const t = useTexts(phoneDoor);
  const party = useFromList(useCallback((list: EventList) => chosen && list.partyOf(chosen.partyId), [chosen]));
  return (
    <View style={useStyles().pane}>
      {party && isListed(party) ? (
        <PartyCheckIn key={party.id} party={party} soughtId={chosen?.soughtId} isBesideList onClose={onClose} />
      ) : (
        <Empty title={t(chosen ? 'gone' : 'checkIn')} detail={t('pickGuest')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  pane: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colours.paper,
    borderLeftWidth: 1,
    borderColor: colours.edge,
  },
}));
