import { useTexts } from '@guestlist/client/react';
import { phoneDoor } from '@guestlist/messages/phone-door';
import type { ReactElement } from 'react';
import { PartyCheckIn } from '../check-in/party-check-in';
import { useListedParty } from '../event/use-open-event';
import { Empty, themedStyles, View } from '../kit';
import { choose, useChosen } from './door-state';

/** On a tablet, the chosen party lies beside the list. */
export function PartyPane(): ReactElement {
  const t = useTexts(phoneDoor);
  const { chosen } = useChosen();
  const party = useListedParty(chosen?.partyId);
  return (
    <View style={useStyles().pane}>
      {party ? (
        <PartyCheckIn
          key={party.id}
          party={party}
          soughtId={chosen?.soughtId}
          isBesideList
          onClose={() => choose(undefined)}
        />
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
