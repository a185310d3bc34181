import { EventContext, useEndpoint, useTexts } from '@guestlist/client/react';
import { readPlaceInLine } from '@guestlist/domain';
import { jobLineTexts } from '@guestlist/messages/job-line';
import { notifications } from '@mantine/notifications';
import { use, useEffect } from 'react';

const ASK_EVERY_MS = 1500;

/** Mounted while the server works on a file. If that must wait for other large files, a notice counts them down. */
export function PlaceInLine(): null {
  const t = useTexts(jobLineTexts);
  const eventId = use(EventContext)?.eventId ?? '';
  const options = { enabled: eventId !== '', refetchInterval: ASK_EVERY_MS };
  const { data, isFetchedAfterMount } = useEndpoint(readPlaceInLine, { params: { eventId } }, options);
  const message = isFetchedAfterMount && data?.ahead ? t('waiting', { count: data.ahead }) : undefined;
  useEffect(() => {
    if (!message) return undefined;
    const id = notifications.show({ message, loading: true, autoClose: false, withCloseButton: false });
    return () => void notifications.hide(id);
  }, [message]);
  return null;
}
