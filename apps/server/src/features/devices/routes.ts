import { callDeviceRoll, listDevices, reportDevice, writeOffDevice } from '@guestlist/domain';
import { messageOf } from '../../base/operator-error';
import { SILENT_AFTER_MS } from '../../core/doors/device-register';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';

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
  router.serve(listDevices, async ({ eventId, author }) => ({
    devices: await devices.list(eventId, author.id),
    now: now(),
  }));
  router.serve(callDeviceRoll, ({ eventId }) => ({ askedAt: devices.callRoll(eventId) }));
  router.serve(writeOffDevice, ({ params }) => devices.writeOff(params));
}
