import { randomUUID } from 'node:crypto';
import { startTestServer } from '@guestlist/server/testing';
import { afterAll, expect, test } from 'vitest';
import { listen } from '../support/listen';

const server = await startTestServer();
afterAll(() => server.stop());

const FILE = `Nome;Telefone;E-mail;CPF;Entrega;Empresa;Observações
Lia Prado;(51) 99876-5432;lia@example.com;529.982.247-25;Rua das Flores, 12;Acme;Filha: 11 91234-0000 ou bia@example.com
Rui Dias;(51) 99111-2222;rui@example.com;111.444.777-35;Av. Ipiranga, 6681;Zeta;`;
const CONTACTS = /998765432|91234-|@example/;
const SENSITIVE = /529\.982|Flores/;

async function importedEvent() {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const at = `/events/${eventId}`;
  await producer.must('POST', `${at}/imports?name=list.csv`, Buffer.from(FILE));
  const { setup, guests } = await producer.must('GET', `${at}/guests`);
  const fieldId = (label) => setup.fields.find((field) => field.label === label).id;
  return {
    producer,
    eventId,
    lia: guests.find(({ name }) => name === 'Lia Prado'),
    account: await producer.hire(eventId, 'Rita'),
    door: await producer.admitByLink(eventId, 'door', 'Davi'),
    client: await producer.admitByLink(eventId, 'client'),
    pulled: async (user) => JSON.stringify(await user.must('GET', `${at}/guests`)),
    found: async (user, q) =>
      (await user.must('GET', `${at}/search?q=${encodeURIComponent(q)}`)).guests.map(({ name }) => name),
    editField: (label, changes) => producer.apply(eventId, [{ kind: 'field.edit', fieldId: fieldId(label), changes }]),
  };
}

const edit = (id, changes) => ({ kind: 'people.edit', personIds: [id], changes, seenVersion: 99 });

test('no route or stream gives the door link a whole phone, an e-mail or a sensitive field', async () => {
  const { producer, eventId, lia, door, account, pulled, found } = await importedEvent();
  const streams = { door: await listen(door, eventId), account: await listen(account, eventId) };
  const host = { id: randomUUID(), name: 'Noiva', phone: '+5511998765432' };
  await producer.apply(eventId, [{ kind: 'host.add', host }, edit(lia.id, { table: 'Jasmim' })]);
  for (const { heard } of Object.values(streams)) await expect.poll(heard).toContain('Jasmim');

  let told = streams.door.heard();
  for (const { method, path } of server.router.endpoints.filter((each) => each.path.startsWith('/events'))) {
    const address = path.replace(':eventId', eventId).replace(/:\w+/g, lia.id);
    if (method === 'GET') told += await (await door.fetch(method, `${address}?q=lia`)).text();
  }
  expect(told).not.toMatch(CONTACTS);
  expect(told).not.toMatch(SENSITIVE);
  expect(await pulled(door)).toMatch(/"…5432"/);
  expect(await pulled(door)).toContain('Filha: …0000');
  for (const q of ['5432', '(51) 99876-5432', 'acm']) expect(await found(door, q)).toEqual(['Lia Prado']);
  for (const q of ['99876', 'example', '529.982']) expect(await found(door, q)).toEqual([]);

  expect(streams.account.heard()).toContain('+5551998765432');
  for (const q of ['99876', 'lia@example.com']) expect(await found(account, q)).toEqual(['Lia Prado']);
  expect(await pulled(account)).not.toMatch(SENSITIVE);
});

test("the door's and the client's view of a field are chosen apart, and `private` overrides both", async () => {
  const { eventId, door, client, pulled, found, editField } = await importedEvent();
  const whoHas = async (text) => [(await pulled(door)).includes(text), (await pulled(client)).includes(text)];
  expect(await whoHas('529.982.247-25')).toEqual([false, true]);
  await editField('CPF', { label: 'Código' });
  expect(await whoHas('Código')).toEqual([false, true]);
  await editField('CPF', { label: 'CPF', door: 'search', hiddenFromClient: true });
  expect(await whoHas('529.982.247-25')).toEqual([true, false]);
  expect(await found(door, '52998224725')).toEqual(['Lia Prado']);

  const { cursor } = await door.must('GET', `/events/${eventId}/guests`);
  const mustReload = async () => (await door.must('GET', `/events/${eventId}/guests?since=${String(cursor)}`)).reset;
  await editField('CPF', { door: 'row' });
  expect(await mustReload()).toBe(false);
  await editField('CPF', { private: true, hiddenFromClient: false });
  expect(await mustReload()).toBe(true);
  expect(await whoHas('529.982.247-25')).toEqual([false, false]);
});

test('a sensitive value typed later into a harmless field stays back', async () => {
  const { producer, eventId, door, pulled } = await importedEvent();
  const field = { id: randomUUID(), label: 'Outros', kind: 'text', options: [] };
  await producer.apply(eventId, [{ kind: 'field.add', field }]);
  await producer.addGuest(eventId, 'Ana', { values: { [field.id]: '09/03/1984' } });
  await producer.addGuest(eventId, 'Bia', { values: { [field.id]: 'Cadeirante' } });
  expect(await pulled(door)).toContain('Cadeirante');
  expect(await pulled(door)).not.toContain('09/03/1984');
});

test('the door link can correct its walk-in, and never writes a mask back', async () => {
  const { producer, eventId, door } = await importedEvent();
  const party = { id: randomUUID(), name: 'Ana', phone: '+5551988887777', notes: 'ana@example.com ok', companions: [] };
  await door.apply(eventId, [{ kind: 'party.add', origin: 'walk_in', party }]);
  const { phone, notes } = (await door.guests(eventId)).find(({ id }) => id === party.id);
  const edits = [{ phone }, { notes: `${notes}!` }, { name: 'Ana Luz' }].map((changes) => edit(party.id, changes));
  expect((await door.apply(eventId, edits)).map(({ status }) => status)).toEqual(['refused', 'refused', 'applied']);
  expect(await producer.guests(eventId)).toContainEqual(expect.objectContaining({ ...party, name: 'Ana Luz' }));
});
