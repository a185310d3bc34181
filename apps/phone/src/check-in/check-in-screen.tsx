import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GuestGone } from '../event/guest-gone';
import { useEventPath, useRoutedParty } from '../event/use-open-event';
import { goBack } from '../kit';
import { PartyCheckIn } from './party-check-in';

export function CheckInScreen(): ReactElement {
  const party = useRoutedParty();
  const path = useEventPath();
  const { sought } = useLocalSearchParams<{ sought?: string }>();
  if (!party) return <GuestGone />;
  return <PartyCheckIn key={party.id} party={party} soughtId={sought} onClose={() => goBack(path)} />;
}
