/** Stores a small event as this release keeps it, on the server and on a device that has unsent work. */
import fs from 'node:fs';
import { checkInIntents, everyoneIn, walkInIntents } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import { MemoryStorage } from '@guestlist/client/testing';
import { startTestServer } from '@guestlist/server/testing';
import { writeBackup } from '../../apps/server/src/features/backups/write-backup';
import { startDevice } from '../support/device';

const [name] = process.argv.slice(2);
if (!name) throw new Error('Name the format, such as 0.1.0');
const folder = new URL(`fixtures/${name}/`, import.meta.url);
fs.mkdirSync(folder, { recursive: true });

const server = await startTestServer();
const producer = await server.signUp('Paula');
const eventId = await producer.createEvent();
const field = { id: crypto.randomUUID(), label: 'Diet', kind: 'text' as const, options: [] };
await producer.apply(eventId, [{ kind: 'field.add', field }]);
await producer.addGuests(eventId, generateGuests(12, 1));
await producer.addGuest(eventId, 'Zoë Łuk', { notes: 'Arrives late', values: { [field.id]: 'Vegan' } });
await producer.must('POST', `/events/${eventId}/imports?name=list.csv`, Buffer.from('Name,Table\nLia Reis +1,4'));

const storage = new MemoryStorage();
const online = await startDevice(await producer.hire(eventId, 'Rita'), { storage });
await online.event(eventId).sync();
const [first, second] = await producer.guests(eventId);
await online.event(eventId).submit(checkInIntents(everyoneIn(first!)));
await online.event(eventId).sync();
online.close();

const network = { ...online.platform.network, fetch: () => Promise.reject(new Error('offline')) };
const offline = await startDevice(server.nobody, { storage, network });
const event = offline.event(eventId);
await event.opened;
await event.submit([
  ...checkInIntents([second!]),
  ...walkInIntents({ id: crypto.randomUUID(), name: 'Ana', companions: [] }),
]);
const { counts, pending } = event.state.getState();
offline.close();

const expected = {
  at: Date.now(),
  eventId,
  login: producer.login,
  guests: await producer.guests(eventId),
  counts,
  pending,
};
fs.writeFileSync(new URL('expected.json', folder), JSON.stringify(expected));
fs.writeFileSync(new URL('device.json', folder), JSON.stringify([...storage.records]));
await writeBackup(server.services.database, expected.at, fs.createWriteStream(new URL('server.backup.gz', folder)));
await server.stop();
