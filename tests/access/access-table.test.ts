import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { rules } from '@guestlist/domain';
import { ApiUser, startTestServer } from '@guestlist/server/testing';
import { afterAll, expect, test } from 'vitest';
import { listen } from '../support/listen';

const E = '/events/:eventId';

/** Written from docs/operator/security.md, not from the endpoints' own `access`. */
// prettier-ignore
const ROUTES = {
  anyone: [
    'GET /health', 'GET /server', 'GET /openapi.json', 'POST /accounts', 'POST /session', 'POST /session/refresh',
    'POST /links/describe', 'POST /links/join', 'POST /links/reset', 'POST /hand-ins', 'POST /rsvp/page', 'PUT /rsvp/page',
    'POST /receipts/check', 'POST /rsvp/inbound', 'GET /rsvp/whatsapp', 'POST /rsvp/whatsapp', 'GET /server/probe',
    'GET /pictures/:pictureId', 'GET /rsvp/calendar.ics', 'GET /rsvp/unsubscribe/:token', 'POST /rsvp/unsubscribe/:token',
    'POST /venue/greeting', 'POST /venue/operations', 'POST /venue/changes', 'POST /venue/hand-ins',
  ],
  signedIn: ['GET /events', 'DELETE /session'],
  account: [
    'POST /events', 'POST /links/accept', 'PATCH /account', 'PUT /account/password', 'DELETE /account/other-sessions',
    'GET /account/second-factor', 'POST /account/second-factor', 'PUT /account/second-factor', 'POST /account/second-factor/removal',
    'GET /account/sessions', 'DELETE /account/sessions/:sessionId', 'GET /account/sign-ins',
  ],
  administrator: [
    'POST /venue/events',
    'GET /backup', 'GET /accounts', 'PATCH /accounts/:userId', 'DELETE /accounts/:userId', 'POST /password-resets',
    'GET /invitations', 'POST /invitations', 'DELETE /invitations/:invitationId', 'GET /rsvp/inbound-secret',
    'GET /server/settings', 'PUT /server/address', 'POST /server/address/test', 'GET /server/network', 'PUT /server/network',
    'POST /server/network/test', 'PUT /server/whatsapp', 'POST /server/whatsapp/test', 'PUT /server/email', 'POST /server/email/test',
    'GET /backups', 'POST /backups', 'PUT /backups/second-folder', 'POST /backups/uploads', 'GET /backups/:reason/:name',
    'POST /backups/:reason/:name/restore', 'GET /sign-ins',
  ],
  member: [`GET ${E}/guests`, `POST ${E}/operations`],
  host: [`GET ${E}/rsvp/host-invitations`, `PUT ${E}/rsvp/host-invitations/:partyId`],
  editor: [`POST ${E}/readings`],
  door: ['POST /attendance', `GET ${E}/attendance`, `GET ${E}/counts`, `GET ${E}/search`, `POST ${E}/devices`],
  producer: [
    `PUT ${E}/links/venue`, `DELETE ${E}/links/venue`, `GET ${E}/venue`, `DELETE ${E}/venue/setbacks/:deviceOpId`,
    `POST ${E}/venue/producer-links`, `POST ${E}/venue/finish`,
    `PUT ${E}/hosts/:hostId/link`, `DELETE ${E}/hosts/:hostId/link`,
    `GET ${E}/host-links`, `POST ${E}/host-links`, `GET ${E}/host-links.xlsx`,
    `DELETE ${E}`, `GET ${E}/answers`, `POST ${E}/pictures`,
    `GET ${E}/staff`, `POST ${E}/staff`, `DELETE ${E}/staff/:userId`, `POST ${E}/invitations`,
    `PATCH ${E}/staff/:userId`, `GET ${E}/invitations`, `DELETE ${E}/invitations/:invitationId`,
    `GET ${E}/links/:kind`, `PUT ${E}/links/:kind`, `DELETE ${E}/links/:kind`, `GET ${E}/history`, `GET ${E}/client-removals`,
    `POST ${E}/imports`, `GET ${E}/imports`, `POST ${E}/imports/:importId/undo`, `POST ${E}/uploads`,
    `POST ${E}/uploads/:uploadId/preview`, `POST ${E}/uploads/:uploadId/import`, `GET ${E}/uploads/:uploadId`,
    `POST ${E}/uploads/:uploadId/review`, `GET ${E}/place-in-line`,
    `DELETE ${E}/uploads/:uploadId`, `GET ${E}/export.xlsx`, `GET ${E}/export.csv`, `POST ${E}/export`, `GET ${E}/template`,
    `GET ${E}/report`, `GET ${E}/document`, `GET ${E}/devices`, `POST ${E}/devices/:deviceId/users/:userId/write-off`,
    `POST ${E}/devices/roll-call`,
    `GET ${E}/hand-ins`, `POST ${E}/hand-ins/:userId`, `POST ${E}/erasure`, `POST ${E}/people/:personId/erasure`,
    'POST /rsvp/send', `GET ${E}/rsvp`, `GET ${E}/rsvp/preview`, `POST ${E}/rsvp/retry`, `DELETE ${E}/rsvp/queue`,
    `POST ${E}/rsvp/rehearsal`, `DELETE ${E}/rsvp/rehearsal`, `POST ${E}/rsvp/inbox/:replyId`, `POST ${E}/rsvp/contacts`,
    `POST ${E}/rsvp/inbox/:replyId/undo`, `POST ${E}/rsvp/contacts/:partyId/undo`,
    `PUT ${E}/rsvp/contacts/:partyId`, `GET ${E}/rsvp/pages/:partyId`, `GET ${E}/rsvp/pending`,
    `POST ${E}/rsvp/preview`, `POST ${E}/rsvp/sample`, `POST ${E}/rsvp/test`, `GET ${E}/rsvp/stops`,
    `DELETE ${E}/rsvp/stops/:partyId`, `GET ${E}/rsvp/inbox/:replyId/audio`,
  ],
};
const ACCOUNTS = ['stranger', 'receptionist', 'removed', 'producer'];
const ADMITTED: Record<string, string[]> = {
  signedIn: [...ACCOUNTS, 'door', 'client', 'host', 'otherHost', 'disabled'],
  account: ACCOUNTS,
  administrator: [],
  member: ['producer', 'receptionist', 'door', 'client', 'host', 'otherHost'],
  host: ['host', 'otherHost'],
  editor: ['producer', 'client', 'host', 'otherHost'],
  door: ['producer', 'receptionist', 'door'],
  producer: ['producer'],
};
/** Run last, in this order, since each takes away what the others need. */
const LAST = [`DELETE ${E}/links/:kind`, `POST ${E}/erasure`, `DELETE ${E}`, 'DELETE /session'];
const PRIVATE = 'Segredíssimo';

/** These go around the router's checks. Files are public, and the stream has its own test below. */
const UNDECLARED = ['GET /', 'GET /app/*', `GET ${E}/stream`, 'GET /i/:handle', 'GET /manager/*'];

const registered = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const each of [method].flat()) registered.add(`${each === 'HEAD' ? 'GET' : each} ${url}`);
  }),
);
const server = await startTestServer();
afterAll(() => server.stop());
const served = server.router.endpoints.map(({ method, path }) => `${method} ${path}`);
await server.signUp('Administrator');

async function openEvent() {
  const [producer, stranger] = [await server.signUp('Paula'), await server.signUp('Otto')];
  const [eventId, otherEventId] = [await producer.createEvent(), await stranger.createEvent()];
  const field = { id: randomUUID(), label: 'Fee', kind: 'text' as const, options: [], private: true };
  await producer.apply(eventId, [{ kind: 'field.add', field }]);
  const [hostId, otherHostId] = [randomUUID(), randomUUID()];
  await producer.apply(eventId, [
    { kind: 'host.add', host: { id: hostId, name: 'Casa Prado' } },
    { kind: 'host.add', host: { id: otherHostId, name: 'Casa Lima' } },
  ]);
  const guest = await producer.addGuest(eventId, 'Lia Prado', { hostId, values: { [field.id]: PRIVATE } });
  const removed = await producer.hire(eventId, 'Rita');
  await producer.must('DELETE', `/events/${eventId}/staff/${removed.id}`);
  const disabled = await producer.admitByLink(eventId, 'client');
  await producer.must('DELETE', `/events/${eventId}/links/client`);
  const page = JSON.stringify(await producer.must('GET', `/events/${eventId}/rsvp/pages/${guest.id}`));
  const guestLink = new ApiUser(server.url, { ...producer.grant!, token: /#([\w.-]+)/.exec(page)![1]! });
  const receptionist = await producer.hire(eventId, 'Rui');
  const [door, client] = [
    await producer.admitByLink(eventId, 'door', 'Davi'),
    await producer.admitByLink(eventId, 'client'),
  ];
  const callers = {
    nobody: server.nobody,
    guestLink,
    stranger,
    removed,
    disabled,
    receptionist,
    door,
    client,
    host: await producer.admitByLink(eventId, { hostId }),
    otherHost: await producer.admitByLink(eventId, { hostId: otherHostId }),
    producer,
  };
  return { eventId, otherEventId, guest, callers };
}

test('every route has a line in the table', () => {
  expect(Object.values(ROUTES).flat().sort(), 'Add each new route to ROUTES, under who may call it').toEqual(
    [...served].sort(),
  );
});

test('no other route is registered with Fastify', () => {
  const undeclared = [...registered].filter((route) => !served.includes(route));
  expect(undeclared.sort(), 'Serve each new route with router.serve, which checks access').toEqual(UNDECLARED);
});

test('each route admits only those whom the table names, and shows private values only to a producer', async () => {
  const { eventId, guest, callers } = await openEvent();
  const params: Record<string, string> = { eventId, kind: 'door', partyId: guest.id };
  const faults: string[] = [];
  for (const route of [...served.filter((each) => !LAST.includes(each)), ...LAST]) {
    const [group = ''] = Object.entries(ROUTES).find(([, routes]) => routes.includes(route)) ?? [];
    const [method = '', template = ''] = route.split(' ');
    const path = `${template.replace(/:(\w+)/g, (_, name) => params[name] ?? randomUUID())}?q=lia`;
    for (const [name, user] of Object.entries(callers)) {
      const response = await user.fetch(method, path, method === 'GET' ? undefined : { eventId });
      const { status } = response;
      const text = await response.text();
      const isAdmitted = group === 'anyone' || ADMITTED[group]?.includes(name);
      // A link's user may lose their session with their event.
      const mayBeGone = group === 'anyone' || (group === 'signedIn' && !ACCOUNTS.includes(name));
      const isUnknownId = /:(?!eventId)\w+Id/.test(template) && status === 404;
      const isRefused = [401, 403, 404].includes(status);
      const isRight = isAdmitted ? !isRefused || isUnknownId || mayBeGone : isRefused;
      if (!isRight || status >= 500) faults.push(`${route} as ${name}: ${status}`);
      if (name !== 'producer' && text.includes(PRIVATE)) faults.push(`${route} shows ${name} a private value`);
      if (name === 'otherHost' && ['Prado', guest.id, String(guest.hostId)].some((each) => text.includes(each)))
        faults.push(`${route} shows a host another's guest`);
    }
  }
  expect(faults).toEqual([]);
});

test('each operation is open only to the roles named here', () => {
  const open = (role: string) =>
    rules
      .filter(({ roles }) => roles.some((each) => each === role))
      .map(({ kind }) => kind)
      .sort();
  const edits = ['companion.add', 'party.add', 'people.delete', 'people.edit'];
  expect(open('client')).toEqual([...edits, 'people.substitute']);
  expect(open('receptionist')).toEqual(['attendance', ...edits, 'people.reinstate', 'people.substitute', 'seat.name']);
  expect(open('guest')).toEqual(['people.edit', 'rsvp.record']);
});

test('streams admit only members, carry no private value, and close when access ends', async () => {
  const { eventId, guest, callers } = await openEvent();
  const streams = await Promise.all(
    Object.entries(callers).map(async ([name, user]) => ({ name, ...(await listen(user, eventId)) })),
  );
  const those = (holds: (stream: (typeof streams)[number]) => boolean) => streams.filter(holds).map(({ name }) => name);
  const { producer, receptionist } = callers;
  await producer.apply(eventId, [
    { kind: 'people.edit', personIds: [guest.id], changes: { name: 'Lia Nova' }, seenVersion: 99 },
  ]);
  await expect
    .poll(() => those(({ heard }) => heard().includes('Lia Nova')))
    .toEqual(['receptionist', 'door', 'client', 'host', 'producer']);
  expect(those(({ heard }) => heard().includes(guest.id))).not.toContain('otherHost');
  expect(those(({ heard }) => heard().includes(PRIVATE))).toEqual(['producer']);

  await producer.must('DELETE', `/events/${eventId}/staff/${receptionist.id}`);
  await producer.must('DELETE', `/events/${eventId}/links/client`);
  await expect.poll(() => those(({ isOpen }) => isOpen())).toEqual(['door', 'host', 'otherHost', 'producer']);
});

test("another event's ids reach nothing from inside a permitted request", async () => {
  const {
    eventId,
    otherEventId,
    guest,
    callers: { stranger, producer },
  } = await openEvent();
  const before = await producer.guests(eventId);
  const at = `/events/${otherEventId}`;
  const answers = [
    await stranger.checkIn(otherEventId, guest.id),
    await stranger.send('POST', `${at}/people/${guest.id}/erasure`),
    await stranger.send('GET', `${at}/rsvp/pages/${guest.id}`),
    await stranger.send('POST', '/events', { name: 'Copy', startsAt: '2030-01-01T00:00Z', copyOf: eventId }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await stranger.apply(otherEventId, [{ kind: 'people.delete', personIds: [guest.id] }])).toMatchObject([
    { refusal: { code: 'unknown_person' } },
  ]);
  const exported = await stranger.fetch('POST', `${at}/export`, { format: 'csv', personIds: [guest.id] });
  const history = await stranger.fetch('GET', `${at}/history?personId=${guest.id}`);
  expect((await exported.text()) + (await history.text())).not.toContain('Prado');
  expect(await producer.guests(eventId)).toEqual(before);
});

test('each kind of operation is forbidden to the roles that may not send it', async () => {
  const { eventId, guest, callers } = await openEvent();
  const [id, personIds] = [randomUUID(), [guest.id]];
  const producerOnly = [
    { kind: 'event.edit', changes: { name: 'Mine' } },
    { kind: 'field.add', field: { id, label: 'Mine', kind: 'text', options: [] } },
    { kind: 'field.edit', fieldId: id, changes: { private: false } },
    { kind: 'field.delete', fieldId: id },
    { kind: 'tables.edit', remove: ['1'] },
    { kind: 'people.restore', personIds },
    { kind: 'people.merge', keptId: guest.id, mergedId: id },
    { kind: 'people.unmerge', mergeId: id, keptId: guest.id, mergedId: id },
    { kind: 'seat.unsettle', settlementId: id, personId: guest.id, entryId: id },
    { kind: 'rsvp.record', personIds, rsvp: 'confirmed' },
    { kind: 'seat.settle', personId: guest.id, entryId: id },
    { kind: 'party.add', origin: 'list', party: { id, name: 'Mine', companions: [] } },
  ];
  const notAtTheDoor = [
    { kind: 'people.edit', personIds, changes: { name: 'Mine' }, seenVersion: 0 },
    { kind: 'people.delete', personIds },
  ];
  const notForTheClient = [
    { kind: 'attendance', personId: guest.id, action: 'in' },
    { kind: 'seat.name', personId: guest.id, name: 'Mine' },
    { kind: 'people.edit', personIds, changes: { notes: 'Mine' }, seenVersion: 0 },
  ];
  for (const [name, barred] of Object.entries({
    receptionist: notAtTheDoor,
    door: notAtTheDoor,
    client: notForTheClient,
    host: notForTheClient,
    otherHost: [...notForTheClient, ...notAtTheDoor],
  })) {
    const outcomes = await callers[name].apply(eventId, [...producerOnly, ...barred]);
    expect(new Set(outcomes.map(({ refusal }) => refusal?.code)), name).toEqual(new Set(['forbidden']));
  }
});
