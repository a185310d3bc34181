/** On a phone the door's two screens lie in the native stack, like any other. A browser's twin of this file differs. */
import type { EventSync } from '@guestlist/client';
import { router, useIsFocused } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { CheckInScreen } from '../check-in/check-in-screen';
import { useEventPath } from '../event/use-open-event';
import type { Found } from '../guest-list/door-state';
import { GuestListScreen } from '../guest-list/guest-list-screen';
import { useOnDuty } from '../platform/on-duty';
import { partyPath, useRoutedFound } from './party-address';

export function GuestListRoute(): ReactElement {
  useOnDuty();
  const path = useEventPath();
  const open = useCallback((found: Found) => router.navigate(partyPath(path, found)), [path]);
  return <GuestListScreen isInFront={useIsFocused()} onOpen={open} />;
}

export function CheckInRoute(): ReactNode {
  return <CheckInScreen {...useRoutedFound()} />;
}

export function DoorScreens(): ReactNode {
  return null;
}

export function useDrawnAhead(_event: EventSync | undefined): void {}
