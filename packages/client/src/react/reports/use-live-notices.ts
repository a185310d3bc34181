import { linesOf, presenceOf, type EventList, type PersonLine } from '@guestlist/domain';
import { arrivalNotice } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useEvent, useEventState, useFromList } from '../event-context';
import { useTexts } from '../language';
import { useDoorDevices } from './use-caveats';
import { useWording } from './use-wording';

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
