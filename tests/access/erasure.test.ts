import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { MemoryStorage } from '@guestlist/client/testing';
import { ERASED_NAME, type Intent } from '@guestlist/domain';
import { RsvpDesk, startTestServer } from '@guestlist/server/testing';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startDevice, until } from '../support/device';

const server = await startTestServer();
afterAll(() => server.stop());
const producer = await server.signUp('Paula');
await server.services.db.updateTable('users').set({ administrator: true }).execute();

/** Every row of every table, with uploaded bytes read as text too. */
async function everythingStored() {
  const dump = gunzipSync(await (await producer.fetch('GET', '/backup')).arrayBuffer()).toString();
  return dump.replace(/\\\\x([\da-f]+)/g, (_, hex) => Buffer.from(hex, 'hex').toString());
}

const foundIn = (text: string, words: string[]) => words.filter((word) => text.includes(word));

/** An event in which a guest and a walk-in have left traces everywhere. Each of their details holds `tag`. */
async function eventWithTraces(tag: string, phone: string) {
  const desk = await RsvpDesk.open(producer);
  const { eventId } = desk;
  const at = `/events/${eventId}`;
  const csv = `Nome;Telefone;Mesa;Alergia;Acompanhante\nZuleica ${tag}a;${phone};4;${tag}b;Otto Fica\nBia Fica;;5;leite;\n`;
  await producer.must('POST', `${at}/imports?name=lista.csv`, Buffer.from(csv));
  await producer.must('POST', `${at}/uploads?name=de-novo.csv`, Buffer.from(csv));
  const guest = (await producer.guests(eventId)).find(({ name }) => name.includes(tag))!;
  const twin = await producer.addGuest(eventId, `Zu ${tag}c`, { notes: `${tag}d` });
  const edit = (changes: object): Intent => ({ kind: 'people.edit', personIds: [guest.id], changes, seenVersion: 99 });
  await producer.apply(eventId, [
    edit({ name: `Zuleica ${tag}e`, label: `Família ${tag}f` }),
    { kind: 'people.merge', keptId: guest.id, mergedId: twin.id },
  ]);
  const holderId = randomUUID();
  await desk.call('POST', '/contacts', { holderId });
  await desk.send();
  await desk.call('POST', '/rehearsal', { partyId: guest.id, text: `Talvez ${tag}j` });
  await desk.call('PUT', `/contacts/${guest.id}`, { holderId, outcome: 'no_answer', note: `${tag}g` });
  await producer.checkIn(eventId, guest.id);

  const leaver = await producer.hire(eventId, 'Rita');
  const { receipt } = await leaver.must('GET', `${at}/guests`);
  await producer.must('DELETE', `${at}/staff/${leaver.id}`);
  const handIn = (intent: Intent) =>
    server.nobody.must('POST', '/hand-ins', {
      secret: receipt,
      operations: [{ ...intent, deviceOpId: randomUUID(), at: Date.now() }],
    });
  await handIn(edit({ notes: `${tag}h` }));

  const storage = new MemoryStorage();
  const door = (await startDevice(await producer.hire(eventId, 'Davi'), { storage })).event(eventId);
  onTestFinished(door.watch());
  await until(door, ({ complete }) => complete);
  const walkIn = { id: randomUUID(), name: `Walter ${tag}i`, companions: [] };
  await door.submit([{ kind: 'party.add', party: walkIn, origin: 'walk_in' }]);
  await until(door, ({ pending }) => pending === 0);

  const traces = 'abcdefghij'
    .split('')
    .map((letter) => tag + letter)
    .concat(phone.slice(-8));
  expect(foundIn(await everythingStored(), traces)).toEqual(traces);
  const onDevice = () => JSON.stringify([...storage.records]);
  expect(foundIn(onDevice(), traces)).toContain(`${tag}i`);
  const totals = async () => {
    const { attended, walkIns } = await producer.must('GET', `${at}/report`);
    return { attended, walkIns, ...(await producer.must('GET', `${at}/counts`)) };
  };
  return { eventId, at, guest, walkIn, door, edit, handIn, traces, onDevice, totals };
}

test('erasing a person leaves nothing of them on the server or a device, and late work brings nothing back', async () => {
  const { eventId, at, guest, walkIn, edit, handIn, traces, onDevice, totals } = await eventWithTraces(
    'Quixab',
    '51 998761234',
  );
  const before = await totals();
  for (const { id } of [guest, walkIn]) await producer.must('POST', `${at}/people/${id}/erasure`);

  const late = await producer.apply(eventId, [
    edit({ name: 'Zuleica Quixabe' }),
    { kind: 'people.edit', personIds: [guest.companions[0]!.id], changes: { notes: 'Quixabd' }, seenVersion: 99 },
    { kind: 'seat.name', personId: guest.id, name: 'Quixaba' },
    { kind: 'party.add', party: walkIn, origin: 'walk_in' },
    edit({ table: '9' }),
  ]);
  expect(late.map((each) => ('refusal' in each ? each.refusal.code : each.status))).toEqual([
    'erased',
    'erased',
    'erased',
    'id_taken',
    'applied',
  ]);
  await handIn(edit({ notes: 'Quixabh' }));

  expect(foundIn(await everythingStored(), traces)).toEqual([]);
  await vi.waitFor(() => expect(foundIn(onDevice(), traces)).toEqual([]), 10_000);
  expect(foundIn(onDevice(), ['Otto Fica', 'Bia Fica', 'leite'])).toHaveLength(3);
  expect(await totals()).toEqual(before);
  expect((await producer.send('GET', `${at}/history?personId=${guest.id}`)).status).toBe(200);
  const again = await producer.must('POST', `${at}/imports?name=b.csv`, Buffer.from('Nome;Mesa\nBia Fica;6\n'));
  expect(again).toMatchObject({ added: 0, updated: 1 });
});

test('erasing a companion leaves their guest as they were', async () => {
  const eventId = await producer.createEvent();
  const host = await producer.addGuest(eventId, 'Hugo Fica', { phone: '+5551991112222' }, [undefined]);
  const personId = host.companions[0]!.id;
  await producer.apply(eventId, [{ kind: 'seat.name', personId, name: 'Ximena Vaiembora' }]);
  await producer.must('POST', `/events/${eventId}/people/${personId}/erasure`);
  expect(await everythingStored()).not.toContain('Vaiembora');
  expect(await producer.guests(eventId)).toMatchObject([
    { name: 'Hugo Fica', phone: '+5551991112222', companions: [{ name: ERASED_NAME, erased: true }] },
  ]);
});

test('erasing a substitute leaves nothing of whoever held the seat before', async () => {
  const eventId = await producer.createEvent();
  const { id: personId } = await producer.addGuest(eventId, 'Tito Cedeu', { phone: '+5551991117777', notes: 'Cedeu' });
  await producer.apply(eventId, [{ kind: 'people.substitute', personId, name: 'Vera Assumiu' }]);
  const traces = ['Cedeu', 'Assumiu', '991117777'];
  expect(foundIn(await everythingStored(), traces)).toEqual(traces);
  await producer.must('POST', `/events/${eventId}/people/${personId}/erasure`);
  expect(foundIn(await everythingStored(), traces)).toEqual([]);
});

test("erasing a companion takes the party's notes, where imports and merges put their details", async () => {
  const eventId = await producer.createEvent();
  const csv = 'Convite;Nome;Telefone;Obs\nOs Reis;Paulo Reis;51991113333;\nOs Reis;Yara Sumiu;51991114444;celíaca\n';
  await producer.must('POST', `/events/${eventId}/imports?name=a.csv`, Buffer.from(csv));
  const [host] = await producer.guests(eventId);
  const personId = host!.companions[0]!.id;
  const twin = await producer.addGuest(eventId, 'Paulo R.', { notes: 'Pai de Yara Sumiu' });
  const note = (notes: string): Intent => ({
    kind: 'people.edit',
    personIds: [twin.id],
    changes: { notes },
    seenVersion: 99,
  });
  await producer.apply(eventId, [{ kind: 'people.merge', keptId: host!.id, mergedId: twin.id }, note('Sumiu ligou')]);
  await producer.must('POST', `/events/${eventId}/people/${personId}/erasure`);
  expect(foundIn(await everythingStored(), ['Sumiu', '99111-4444', 'celíaca'])).toEqual([]);
  expect(await producer.apply(eventId, [note('Chega tarde')])).toMatchObject([{ status: 'applied' }]);
});

test("erasing a companion takes the party's label, and an edit made before that does not bring it back", async () => {
  const eventId = await producer.createEvent();
  const label = 'Zacarias e Yolanda';
  const party = await producer.addGuest(eventId, 'Zacarias', { label }, ['Yolanda']);
  const early = {
    kind: 'people.edit' as const,
    personIds: [party.id],
    changes: { label },
    seenVersion: 1,
    at: Date.now() - 1,
  };
  await producer.must('POST', `/events/${eventId}/people/${party.companions[0]!.id}/erasure`);
  expect(await producer.apply(eventId, [early])).toMatchObject([{ refusal: { code: 'erased' } }]);
  expect(await everythingStored()).not.toContain('Yolanda');
});

test("an erased guest's companion can be given a phone, which goes when they are erased", async () => {
  const eventId = await producer.createEvent();
  const party = await producer.addGuest(eventId, 'Hugo', { phone: '+5551991115555' }, ['Iara']);
  const [personId, phone] = [party.companions[0]!.id, '+5551991116666'];
  await producer.must('POST', `/events/${eventId}/people/${party.id}/erasure`);
  await producer.apply(eventId, [{ kind: 'people.edit', personIds: [personId], changes: { phone }, seenVersion: 9 }]);
  expect(await producer.guests(eventId)).toMatchObject([{ phone }]);
  await producer.must('POST', `/events/${eventId}/people/${personId}/erasure`);
  expect(foundIn(await everythingStored(), ['991115555', '991116666'])).toEqual([]);
});

test('erasing an event keeps its totals, counts a late walk-in without a name, and takes no import', async () => {
  const { eventId, at, walkIn, traces, onDevice, totals } = await eventWithTraces('Xerem', '51 998765678');
  const before = await totals();
  await producer.must('POST', `${at}/erasure`);
  expect(await totals()).toEqual(before);

  await producer.apply(eventId, [{ kind: 'party.add', party: { ...walkIn, id: randomUUID() }, origin: 'walk_in' }]);
  expect(await totals()).toMatchObject({ total: 5 });
  for (const route of ['imports', 'uploads']) {
    const answer = await producer.send('POST', `${at}/${route}?name=a.csv`, Buffer.from('Nome\nZuleica Xerema\n'));
    expect(answer).toMatchObject({ status: 409, body: { code: 'erased' } });
  }
  expect(foundIn(await everythingStored(), traces)).toEqual([]);
  await vi.waitFor(() => expect(foundIn(onDevice(), [...traces, 'Fica', 'leite'])).toEqual([]), 10_000);
});
