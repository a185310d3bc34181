import { useLiveNotices } from '@guestlist/client/react/reports';
import { toast } from '../kit';

/** For the producer, on whichever of the event's screens is open. */
export function LiveNotices(): null {
  useLiveNotices(({ text, isTrouble }) => toast({ text, failed: isTrouble }));
  return null;
}
