import { ApiUser, PASSWORD, startTestServer } from '@guestlist/server/testing';
import { afterAll, expect, test } from 'vitest';
import { setupLink } from '../../apps/server/src/core/links/links';

const server = await startTestServer();
afterAll(() => server.stop());
const administrator = await ApiUser.signUp(server.url, 'Alda', (await setupLink(server.services.db)).secret);
const codeOf = async (answer) => (await answer).body?.code;
const signIn = ({ login }) => server.nobody.send('POST', '/session', { login, password: PASSWORD });
const works = async ({ secret }) => (await server.nobody.send('POST', '/links/describe', { secret })).status === 200;

async function coproduced() {
  const [creator, coproducer] = [await server.signUp('Paula'), await server.signUp('Otto')];
  const eventId = await creator.createEvent();
  const at = `/events/${eventId}`;
  await creator.must('POST', `${at}/staff`, { login: coproducer.login, role: 'producer' });
  const roles = async (user = creator) =>
    (await user.must('GET', `${at}/staff`)).staff.map(({ displayName, role }) => `${displayName} ${role}`);
  return { creator, coproducer, eventId, at, roles };
}

test('a role changes by either route, and a former producer cannot return by their own invitation', async () => {
  const { creator, coproducer, at, roles } = await coproduced();
  const invitation = await coproducer.must('POST', `${at}/invitations`, { role: 'producer' });
  await creator.must('POST', `${at}/staff`, { login: coproducer.login });
  expect(await roles()).toEqual(['Paula producer', 'Otto producer']);

  await creator.must('POST', `${at}/staff`, { login: coproducer.login, role: 'receptionist' });
  expect(await roles()).toEqual(['Paula producer', 'Otto receptionist']);
  expect(await codeOf(coproducer.send('GET', `${at}/staff`))).toBe('forbidden');
  expect(await works(invitation)).toBe(false);

  await creator.must('PATCH', `${at}/staff/${coproducer.id}`, { role: 'producer' });
  expect(await roles(coproducer)).toEqual(['Paula producer', 'Otto producer']);
});

test('nobody removes or demotes the creator, who may leave if another producer stays', async () => {
  const { creator, coproducer, eventId, at, roles } = await coproduced();
  const door = await creator.admitByLink(eventId, 'door', 'Davi');
  const role = 'receptionist';
  const refused = [
    coproducer.send('DELETE', `${at}/staff/${creator.id}`),
    coproducer.send('PATCH', `${at}/staff/${creator.id}`, { role }),
    coproducer.send('POST', `${at}/staff`, { login: creator.login, role }),
    coproducer.send('PATCH', `${at}/staff/${coproducer.id}`, { role }),
    coproducer.send('PATCH', `${at}/staff/${door.id}`, { role: 'producer' }),
  ];
  expect(await Promise.all(refused.map(codeOf))).toEqual([
    'event_creator',
    'event_creator',
    'event_creator',
    'own_role',
    'needs_account',
  ]);
  await creator.must('DELETE', `${at}/staff/${creator.id}`);
  expect(await codeOf(coproducer.send('DELETE', `${at}/staff/${coproducer.id}`))).toBe('last_producer');
  expect(await roles(coproducer)).toEqual(['Davi receptionist', 'Otto producer']);
});

test('invitations are listed until used or cancelled, with their link for their maker alone', async () => {
  const { creator, coproducer, at } = await coproduced();
  const listed = async (user, path) => (await user.must('GET', `${path}/invitations`)).invitations;
  await ApiUser.signUp(server.url, 'Rita', (await creator.must('POST', `${at}/invitations`, {})).secret);
  const [toEvent, toServer] = [
    await creator.must('POST', `${at}/invitations`, { role: 'producer' }),
    await administrator.must('POST', '/invitations'),
  ];
  expect(await listed(creator, at)).toMatchObject([{ role: 'producer', madeBy: 'Paula', link: toEvent }]);
  const [[seen], [own]] = [await listed(coproducer, at), await listed(administrator, '')];
  expect(JSON.stringify(seen)).not.toContain(toEvent.secret);

  expect(await codeOf(coproducer.send('DELETE', `${at}/invitations/${own.id}`))).toBe('invitation_gone');
  await coproducer.must('DELETE', `${at}/invitations/${seen.id}`);
  expect([await works(toEvent), await works(toServer)]).toEqual([false, true]);
  await administrator.must('DELETE', `/invitations/${own.id}`);
  expect([await works(toServer), await listed(creator, at), await listed(administrator, '')]).toEqual([false, [], []]);
});

test('a disabled account is shut out at once, and has its roles back when it is enabled', async () => {
  const { creator, coproducer, at, roles } = await coproduced();
  const invitation = await creator.must('POST', `${at}/invitations`, {});
  const reset = await administrator.must('POST', '/password-resets', { login: creator.login });
  await administrator.must('PATCH', `/accounts/${creator.id}`, { disabled: true });

  expect(await codeOf(creator.send('GET', '/events'))).toBe('not_signed_in');
  const { refreshToken } = creator.grant;
  expect((await server.nobody.send('POST', '/session/refresh', { refreshToken })).body.reason).toBe('revoked');
  expect(await codeOf(signIn(creator))).toBe('account_disabled');
  expect([await works(invitation), await works(reset)]).toEqual([false, false]);
  expect(await codeOf(coproducer.send('DELETE', `${at}/staff/${coproducer.id}`))).toBe('last_producer');

  await administrator.must('PATCH', `/accounts/${creator.id}`, { disabled: false });
  expect(await roles(new ApiUser(server.url, (await signIn(creator)).body))).toEqual([
    'Paula producer',
    'Otto producer',
  ]);
  expect(await codeOf(administrator.send('PATCH', `/accounts/${administrator.id}`, { disabled: true }))).toBe(
    'own_account',
  );
});

test('a deleted account leaves each event with a producer, and its name in the history', async () => {
  const { creator, coproducer, at, roles } = await coproduced();
  const alone = await creator.createEvent();
  await creator.checkIn(alone, (await creator.addGuest(alone, 'Lia')).id);
  const { receipt } = await creator.must('GET', `${at}/guests`);
  const find = async () => (await administrator.must('GET', `/accounts?q=${creator.login}`)).accounts;
  expect(await find()).toMatchObject([{ soleEvents: 1 }]);
  await administrator.must('DELETE', `/accounts/${creator.id}`);

  expect(await roles(coproducer)).toEqual(['Otto producer']);
  expect((await administrator.must('GET', '/events')).events).toMatchObject([{ id: alone, role: 'producer' }]);
  expect((await administrator.must('GET', `/events/${alone}/history`)).entries).toMatchObject([
    { by: 'Paula' },
    { by: 'Paula' },
  ]);
  expect(JSON.stringify(await server.nobody.must('POST', '/receipts/check', { receipts: [receipt] }))).toContain(
    '"removed"',
  );
  expect([await codeOf(signIn(creator)), await find()]).toEqual(['wrong_credentials', []]);
  expect(await codeOf(administrator.send('PATCH', `/accounts/${creator.id}`, { disabled: false }))).toBe('not_found');
  expect(await codeOf(administrator.send('DELETE', `/accounts/${administrator.id}`))).toBe('own_account');

  const again = await server.nobody.must('POST', '/accounts', {
    login: creator.login,
    password: PASSWORD,
    displayName: 'Another',
  });
  expect(await new ApiUser(server.url, again).must('GET', '/events')).toEqual({ events: [] });
});

test('an event that has ended gets no door link until its end is moved', async () => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent({ startsAt: '2020-05-01T20:00Z' });
  const path = `/events/${eventId}/links/door`;
  expect(await codeOf(producer.send('PUT', path))).toBe('event_ended');
  expect(await producer.must('GET', path)).toEqual({ ended: true });
  await producer.apply(eventId, [{ kind: 'event.edit', changes: { endsAt: Date.now() + 3_600_000 } }]);
  expect(await works(await producer.must('PUT', path))).toBe(true);
});
