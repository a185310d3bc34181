import { randomUUID } from 'node:crypto';
import { startTestServer } from '@guestlist/server/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const paula = await server.signUp('Paula');

async function imported(csv, eventId?) {
  const id = eventId ?? (await paula.createEvent());
  return {
    ...(await paula.must('POST', `/events/${id}/imports?name=${randomUUID()}.csv`, Buffer.from(csv))),
    eventId: id,
  };
}
const LIST = 'Nome,E-mail,Mesa\nAna Prado,ana@example.com,1\nBia Reis,Bia <bia@example.com>,2\nCaio Luz,caio@example,2';

test('an import reads addresses, and keeps in the notes what is not one', async () => {
  const { eventId, warnings } = await imported(LIST);
  const guests = Object.fromEntries((await paula.guests(eventId)).map((guest) => [guest.name, guest]));
  expect(['Ana Prado', 'Bia Reis', 'Caio Luz'].map((name) => guests[name].email)).toEqual([
    'ana@example.com',
    'bia@example.com',
    undefined,
  ]);
  expect(guests['Caio Luz'].notes).toContain('caio@example');
  expect(warnings).toMatchObject([{ row: 4 }]);
});

test('an export has personal links only when asked, and no import stores them', async () => {
  const { eventId } = await imported(LIST);
  const exported = async (query) => (await paula.fetch('GET', `/events/${eventId}/export.csv${query}`)).text();
  const [guest] = await paula.guests(eventId);
  const { url } = await paula.must<{ url: string }>('GET', `/events/${eventId}/rsvp/pages/${guest.id}`);
  expect(await exported('')).not.toContain('/i/');
  const csv = await exported('?links=true');
  expect(csv.split('\n').find((line) => line.includes(url))).toContain(guest.name);

  expect(await imported(csv, eventId)).toMatchObject({ added: 0, updated: 0 });
  for (const file of [
    csv,
    `Nome,Link\nAna Prado,${url}\nBia Reis,${url.slice(0, -2)}AA\nCaio Luz,${url.slice(0, -2)}BA`,
  ]) {
    const guests = await paula.guests((await imported(file)).eventId);
    expect(guests).toHaveLength(3);
    expect(JSON.stringify(guests)).not.toContain('/i/');
  }
});
