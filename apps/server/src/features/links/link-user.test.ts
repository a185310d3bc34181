import type { SessionGrant } from '@guestlist/domain';
import { afterAll, expect, test } from 'vitest';
import { ApiUser, startTestServer } from '../../testing';

let skipped = 0;
const server = await startTestServer({}, { now: () => Date.now() + skipped });
afterAll(() => server.stop());

test('an earlier token makes someone the same user only by the same kind of link to the same event', async () => {
  const producer = await server.signUp('Paula');
  const [eventId, otherEventId] = [await producer.createEvent(), await producer.createEvent()];
  const link = async (id: string, kind: string) => (await producer.must('PUT', `/events/${id}/links/${kind}`)).secret;
  const [door, client, otherDoor] = [
    await link(eventId, 'door'),
    await link(eventId, 'client'),
    await link(otherEventId, 'door'),
  ];
  const join = (secret: string, earlierToken?: string) =>
    server.nobody.must<SessionGrant>('POST', '/links/join', { secret, displayName: 'Dora', earlierToken });
  const isSameUser = async (secret: string, { token, user }) => (await join(secret, token)).user.id === user.id;

  const [dora, signedOut] = [await join(door), await join(door)];
  await new ApiUser(server.url, signedOut).must('DELETE', '/session');
  skipped = 2 * 3_600_000;
  expect(await isSameUser(door, dora)).toBe(true);
  expect(await isSameUser(client, dora)).toBe(false);
  expect(await isSameUser(otherDoor, dora)).toBe(false);
  expect(await isSameUser(door, producer.grant)).toBe(false);
  expect(await isSameUser(door, signedOut)).toBe(false);
  expect(await isSameUser(door, { ...dora, token: `a${dora.token}` })).toBe(false);
  expect((await new ApiUser(server.url, dora).send('GET', '/events')).status).toBe(401);
});
