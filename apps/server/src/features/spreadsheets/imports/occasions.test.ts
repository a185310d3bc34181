import { everyoneIn, hostsOf, isInvited, listAt, occasionsOf, otherOccasions } from '@guestlist/domain';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../testing';

const server = await startTestServer();
const producer = await server.signUp('Paula');
afterAll(() => server.stop());

const FILE = `First Name,Last Name,Welcome Dinner,Ceremony,Reception
Tess,Alder,Attending,Attending,Attending
Owen,Garside,Declined,Attending,Attending
Nora,Dalby,,Attending,Declined
Hugh,Fenwick,No Response,No Response,No Response`;
const DINNER = { occasions: [{ column: 'Welcome Dinner', used: true }] };
const AT_DINNER = { Tess: 'confirmed', Owen: 'declined', Hugh: 'none' };

async function newEvent() {
  const id = await producer.createEvent({ country: 'US' });
  const at = `/events/${id}`;
  const send = async (step, file, choices = {}) => {
    const upload = await producer.must<{ id: string }>('POST', `${at}/uploads`, Buffer.from(file));
    return producer.must('POST', `${at}/uploads/${upload.id}/${step}`, choices);
  };
  const list = async () => (await server.services.views.read(id)).list;
  const idOf = async (name) => occasionsOf((await list()).setup).find((each) => each.name === name)?.id;
  return {
    id,
    at,
    send,
    list,
    export: async (format) => Buffer.from(await (await producer.fetch('GET', `${at}/export.${format}`)).arrayBuffer()),
    async invite(first, occasion, invited) {
      const personIds = (await producer.guests(id)).filter(({ name }) => name.startsWith(first)).map((each) => each.id);
      await producer.apply(id, [{ kind: 'occasion.invite', occasionId: await idOf(occasion), personIds, invited }]);
    },
    /** The answers of those invited, by first name. */
    async answersAt(name?) {
      const parties = [...listAt(await list(), await idOf(name)).parties()];
      const people = parties.flatMap((party) => everyoneIn(party).filter((person) => isInvited(party, person)));
      return Object.fromEntries(people.map((person) => [person.name?.split(' ')[0], person.rsvp]));
    },
  };
}

test('columns of answers are offered as occasions, and a revised file and its undo follow them', async () => {
  const event = await newEvent();
  expect((await event.send('preview', FILE)).occasions).toMatchObject([
    { name: 'Welcome Dinner', used: false },
    { name: 'Ceremony', used: false },
  ]);
  await event.send('import', FILE, DINNER);
  expect(await event.answersAt('Welcome Dinner')).toEqual(AT_DINNER);
  expect((await event.list()).setup.fields).toMatchObject([{ label: 'Ceremony' }]);

  const revised = await event.send('import', FILE.replace('Dalby,,', 'Dalby,Attending,'));
  expect(revised).toMatchObject({ added: 0, updated: 1 });
  expect(await event.answersAt('Welcome Dinner')).toEqual({ ...AT_DINNER, Nora: 'confirmed' });
  await producer.must('POST', `${event.at}/imports/${String(revised.id)}/undo`);
  expect(await event.answersAt('Welcome Dinner')).toEqual(AT_DINNER);
});

test('an undo takes away the hosts and occasions that the import made, unless someone who stays has them', async () => {
  const file =
    'Name,Sponsor,Welcome Dinner,Reception\nTess Alder,Acme,Attending,Attending\nOwen Garside,Acme,Declined,Attending\nNora Dalby,Birch,,Attending';
  const choices = { ...DINNER, corrections: [{ kind: 'column', sheet: '', column: 1, meaning: 'hostId' }] };
  const event = await newEvent();
  const names = async () => {
    const { setup } = await event.list();
    return [...hostsOf(setup), ...otherOccasions(setup)].map(({ name }) => name);
  };
  const done = await event.send('import', file, choices);
  expect(await names()).toEqual(['Acme', 'Birch', 'Welcome Dinner']);
  const nora = [...(await event.list()).parties()].find(({ name }) => name === 'Nora Dalby')!;
  await producer.checkIn(event.id, nora.id);
  await producer.must('POST', `${event.at}/imports/${String(done.id)}/undo`);
  expect(await names()).toEqual(['Birch']);
});

test('yes-or-no answers are refused, with what to send in their place', async () => {
  const event = await newEvent();
  await expect(event.send('import', FILE, { answers: { first_row_is_header: false } })).rejects.toThrow(/corrections/);
  expect(await event.send('import', FILE, { answers: {} })).toMatchObject({ added: 4 });
});

test('a column of invitations invites the whole row and answers for nobody, and errands are not offered', async () => {
  const event = await newEvent();
  const file = `Guest,+1 Name,Invited to Rehearsal Dinner?,Wedding gift sent,Dinner choice,Attending?
Ann Frey,Tom Frey,Yes,Yes,Fish,Yes
Raj Sen,,No,No,Beef,Yes`;
  const column = 'Invited to Rehearsal Dinner?';
  expect((await event.send('preview', file)).occasions).toMatchObject([{ column }]);
  await event.send('import', file, { occasions: [{ column, used: true }] });
  expect(await event.answersAt('Rehearsal Dinner')).toEqual({ Ann: 'none', Tom: 'none' });
});

test.each(['csv', 'xlsx'])('an export as %s carries occasions, to its own event and to another', async (format) => {
  const [event, other] = [await newEvent(), await newEvent()];
  await event.send('import', FILE, DINNER);
  await event.invite('Hugh', undefined, false);
  const exported = await event.export(format);

  expect(await other.send('preview', exported)).toMatchObject({ total: 3 });
  await other.send('import', exported);
  expect(await other.answersAt('Welcome Dinner')).toEqual(AT_DINNER);
  expect(await other.answersAt()).toEqual({ Tess: 'confirmed', Owen: 'confirmed', Nora: 'declined' });
  expect(await producer.must('GET', `${other.at}/counts`)).toMatchObject({ total: 3 });

  await event.invite('Nora', 'Welcome Dinner', true);
  expect(await event.send('import', exported)).toMatchObject({ added: 0, updated: 0 });
  expect(await event.answersAt('Welcome Dinner')).toEqual({ ...AT_DINNER, Nora: 'none' });
});
