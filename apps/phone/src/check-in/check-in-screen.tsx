import { memo, type ReactElement } from 'react';
import { GuestGone } from '../event/guest-gone';
import { useEventPath, useListedParty } from '../event/use-open-event';
import type { Found } from '../guest-list/door-state';
import { goBack } from '../kit';
import { PartyCheckIn } from './party-check-in';

export const CheckInScreen = memo(function CheckInScreen({ partyId, soughtId }: Found): ReactElement {
  const party = useListedParty(partyId);
  const path = useEventPath();
  if (!party) return <GuestGone />;
  return <PartyCheckIn key={party.id} party={party} soughtId={soughtId} onClose={() => goBack(path)} />;
});
