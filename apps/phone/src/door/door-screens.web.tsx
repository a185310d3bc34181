/** In a browser the door's two screens are lifted out of the router, and neither waits for it. */
import type { EventSync } from '@guestlist/client';
import { router } from 'expo-router';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { createStore, useStore } from 'zustand';
import { CheckInScreen } from '../check-in/check-in-screen';
import type { Found } from '../guest-list/door-state';
import { GuestListScreen } from '../guest-list/guest-list-screen';
import { afterPaint } from '../kit';
import { useOnDuty } from '../platform/on-duty';
import { createLift, Lifted, useLift, type Showing } from './lifted-screen';
import { partyPath, useRoutedFound } from './party-address';

const list = createLift();
const party = createLift();
/** A party that was tapped, until the router has caught up, which covers the list or removes it. */
const tapped = createStore<Showing | undefined>(() => undefined);
list.showing.subscribe(() => tapped.setState(undefined, true));
const likelyEvent = createStore<EventSync | undefined>(() => undefined);

const holdList = (holder: HTMLElement | null): void => holder?.append(list.element);
const holdParty = (holder: HTMLElement | null): void => holder?.append(party.element);

export function GuestListRoute(): ReactElement {
  useOnDuty();
  const isInFront = useLift(list);
  return <div ref={isInFront ? holdList : undefined} className="lift-holder" />;
}

export function CheckInRoute(): ReactNode {
  useLift(party, useRoutedFound());
  return null;
}

/** The party shows at once, over the list, and the address follows. */
function openParty(found: Found): void {
  const shown = list.showing.getState();
  if (shown?.place !== 'front' || tapped.getState()) return;
  tapped.setState({ ...shown, ...found }, true);
  afterPaint(() => tapped.getState() && router.navigate(partyPath(`/events/${shown.event.eventId}`, found)));
}

/**
 * A covered list is not redrawn, which leaves the processor to the screen in front. Not React's `Activity`, under which
 * a component misses what its store did meanwhile.
 */
function List(): ReactNode {
  const [ahead, setAhead] = useState<Showing>();
  // As a transition, which gives way to a tap.
  useEffect(
    () => likelyEvent.subscribe((event) => startTransition(() => setAhead(event && { event, place: 'ahead' }))),
    [],
  );
  const shown = useStore(list.showing) ?? ahead;
  if (!shown) return null;
  return (
    <Lifted into={list} {...shown}>
      <Freeze freeze={shown.place === 'covered'}>
        <GuestListScreen isInFront={shown.place === 'front'} onOpen={openParty} />
      </Freeze>
    </Lifted>
  );
}

function Party(): ReactNode {
  const early = useStore(tapped);
  const shown = useStore(party.showing) ?? early;
  if (!shown?.partyId) return null;
  return (
    <>
      <div ref={holdParty} className="lifted" hidden={shown.place !== 'front'} />
      <Lifted into={party} {...shown}>
        <CheckInScreen partyId={shown.partyId} soughtId={shown.soughtId} />
      </Lifted>
    </>
  );
}

/** Goes beside the root navigator, and after it. */
export function DoorScreens(): ReactNode {
  return (
    <>
      <List />
      <Party />
    </>
  );
}

/** Draws this event's stored list off the page, so that opening it has only to show it. */
export function useDrawnAhead(event: EventSync | undefined): void {
  useEffect(() => {
    const cancel = afterPaint(() => likelyEvent.setState(event, true));
    return () => {
      cancel();
      likelyEvent.setState(undefined, true);
    };
  }, [event]);
}
