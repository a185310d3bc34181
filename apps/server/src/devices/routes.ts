import { listDevices, reportDevice, writeOffDevice } from '@guestlist/domain';
import type { Router } from '../http/router';
import { messageOf } from '../operator-error';
import type { Services } from '../services';
import { SILENT_AFTER_MS } from './device-register';

export function deviceRoutes(router: Router, { devices, log, now }: Services): void {
  const store = (quietMs: number): Promise<void> =>
    devices.store(quietMs).catch((error: unknown) => log.warn({ reason: messageOf(error) }, 'device times not stored'));
  const sweeper = setInterval(() => void store(SILENT_AFTER_MS), SILENT_AFTER_MS).unref();
  router.app.addHook('onClose', () => {
    clearInterval(sweeper);
    return store(0);
  });

  router.serve(reportDevice, ({ eventId, author, body }) =>
    devices.hear({ eventId, userId: author.id, displayName: author.displayName }, body),
  );
  router.serve(listDevices, async ({ eventId }) => ({ devices: await devices.list(eventId), now: now() }));
  router.serve(writeOffDevice, ({ params }) => devices.writeOff(params));
}
