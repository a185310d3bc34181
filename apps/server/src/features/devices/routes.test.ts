import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../testing';

test('a device that reports just as its event is deleted is told that the event is gone', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const { db, devices } = server.services;
  const hear = devices.hear.bind(devices);
  vi.spyOn(devices, 'hear').mockImplementationOnce(async (...report) => {
    await db.deleteFrom('events').where('id', '=', eventId).execute();
    return hear(...report);
  });

  const report = { deviceId: randomUUID(), readyOffline: true, waiting: 0, state: 'on_shift' };
  expect(await producer.send('POST', `/events/${eventId}/devices`, report)).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
