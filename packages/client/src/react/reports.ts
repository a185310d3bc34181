import {
  billingForms,
  caveatsOf,
  doubtsIn,
  linesOf,
  listDevices,
  listHandIns,
  namedApart,
  presenceOf,
  type BillingForms,
  type Caveat,
  type DoorDevice,
  type EventList,
  type LookAlikeWalkIn,
  type PersonLine,
} from '@guestlist/domain';
import { arrivalNotice, Wording } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { reportScreens } from '@guestlist/messages/report-screens';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useClient } from './client-context';
import { useEvent, useEventState, useFromList } from './event-context';
import { useLanguage, useTexts } from './language';
import { useEndpoint } from './use-endpoint';

const POLLING = { refetchInterval: 5000 };
const NO_DEVICES: DoorDevice[] = [];

export function useWording(): Wording {
  const setup = useEventState((state) => state.setup);
  const language = useLanguage();
  return useMemo(() => {
    if (!setup) throw new Error('The list is not on this device yet');
    return new Wording(setup, language);
  }, [setup, language]);
}

function byNaturalName(a: DoorDevice, b: DoorDevice): number {
  return a.displayName.localeCompare(b.displayName, undefined, { numeric: true });
}

/** The door devices as last known, no two under one name. While the server is out of reach they are `stale`. */
export function useDoorDevices(): { devices: DoorDevice[]; status: 'loading' | 'current' | 'stale' } {
  const { data, isError } = useEndpoint(listDevices, { params: { eventId: useEvent().eventId } }, POLLING);
  const devices = useMemo(() => (data ? namedApart(data.devices).sort(byNaturalName) : NO_DEVICES), [data]);
  return { devices, status: isError ? 'stale' : data ? 'current' : 'loading' };
}

/** Why the report is provisional, if it is. */
export function useCaveats(): { caveats: Caveat[]; lookAlikes: LookAlikeWalkIn[] } {
  const { devices, status } = useDoorDevices();
  const held = useEndpoint(listHandIns, { params: { eventId: useEvent().eventId } }, POLLING);
  const isBehind = useEventState((state) => !state.complete || state.connection === 'paused');
  const doubts = useFromList(doubtsIn);
  const known = caveatsOf({ devices, handIns: held.data?.handIns ?? [] }, doubts);
  const isBlind = isBehind || status === 'stale' || held.isError;
  return { caveats: isBlind ? [{ kind: 'doors_unknown' }, ...known] : known, lookAlikes: doubts.lookAlikes };
}

export function useBillingForms(): BillingForms {
  const t = useTexts(reportScreens);
  const { platform } = useClient();
  return billingForms({ heads: t('problem.heads'), money: t('problem.money'), reason: t('problem.reason') }, () =>
    platform.newId(),
  );
}

const notableArrivals = (list: EventList): PersonLine[] => linesOf(list, 'notable');

export interface LiveNotice {
  text: string;
  isTrouble: boolean;
}

/** Tells the producer of each VIP and walk-in that someone else lets in, and of each device that falls silent. */
export function useLiveNotices(onNotice: (notice: LiveNotice) => void): void {
  const event = useEvent();
  const t = useTexts(liveTexts);
  const say = useWording();
  const arrivals = useFromList(notableArrivals);
  const complete = useEventState((state) => state.complete);
  const { devices } = useDoorDevices();
  const arrived = useRef<Set<string>>(undefined);
  const heard = useRef<Set<string>>(new Set());

  const announce = useEffectEvent((lines: PersonLine[]) => {
    const { list } = event.state.getState();
    const news = lines.filter(
      ({ id }) => presenceOf(list?.person(id) ?? { entries: [] }).standing[0]?.by !== event.user.id,
    );
    if (news.length > 0) onNotice({ text: arrivalNotice(news, say), isTrouble: false });
  });
  useEffect(() => {
    // Those who were already in when the list loaded are not news.
    const known = arrived.current;
    arrived.current = complete ? new Set(arrivals.map(({ id }) => id)) : undefined;
    if (known) announce(arrivals.filter(({ id }) => !known.has(id)));
  }, [arrivals, complete]);

  const warn = useEffectEvent((name: string) => onNotice({ text: t('notice.silent', { name }), isTrouble: true }));
  useEffect(() => {
    for (const device of devices) {
      const key = device.userId + device.deviceId;
      if (!device.silent) heard.current.add(key);
      else if (heard.current.delete(key)) warn(device.displayName);
    }
  }, [devices]);
}
