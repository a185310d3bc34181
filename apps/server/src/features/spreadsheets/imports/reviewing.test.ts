import { writeSheets } from '@guestlist/sheets';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../testing';

const server = await startTestServer();
afterAll(() => server.stop());

const csv = (lines) => Buffer.from(lines.join('\n'));

/** The file, uploaded to a new event. */
async function uploaded(producer, file) {
  const eventId = await producer.createEvent();
  const { id } = await producer.must('POST', `/events/${eventId}/uploads`, file);
  const call =
    (route) =>
    (body = {}) =>
      producer.must('POST', `/events/${eventId}/uploads/${id}/${route}`, body);
  return { review: call('review'), import: call('import') };
}

test('a review sends one page of rows, found by number or by a line of the account', async () => {
  const producer = await server.signUp('Paula');
  const rows = Array.from({ length: 300 }, (_, at) => `Ana Prado${at % 100 === 0 ? ' +2' : ''};${at % 30}`);
  const { review } = await uploaded(producer, csv(['Nome;Mesa', ...rows]));
  const { people, account, page } = await review();
  expect([people, account.map((line) => line.people), page.rows.length, page.pages]).toEqual([306, [300, 6], 50, 6]);
  expect((await review({ view: { row: 222 } })).page.rows.map(({ row }) => row)).toContain(222);

  const view = { show: account[1].id };
  const three = [{ cells: { name: 'Ana Prado' } }, { guest: { name: 'Ana Prado' } }, {}];
  expect((await review({ view })).page.rows).toMatchObject([2, 102, 202].map((row) => ({ row, people: three })));
  const corrections = [{ kind: 'rows', sheet: '', rows: [2, 102, 202], role: 'leftOut' }];
  expect(await review({ view, corrections })).toMatchObject({ people: 297, page: { show: 'all' } });
});

test("corrections that were imported serve that account's next file, unattended too, and name nobody", async () => {
  const [paula, other] = [await server.signUp('Paula'), await server.signUp('Otto')];
  const header = ['Nome', 'Extra', 'RSVP'];
  const [sheet, wording] = ['Amigos da Zuleica', 'Depende do Teodoro'];
  const first = await writeSheets([
    { name: sheet, rows: [header, ['Ana Prado', '4', 'sim'], ['Bia Lemos', '5', wording], ['Caio Neves', '6', 'não']] },
  ]);
  const next = csv([header.join(), 'Davi Rocha,7,sim', `Eva Matos,8,${wording}`, 'Gil Dias,9,não']);
  const corrections = [
    { kind: 'column', sheet, column: 1, meaning: 'table' },
    { kind: 'answer', wording, meaning: 'declined' },
    { kind: 'rows', sheet, rows: [3], role: 'companion' },
  ];
  async function evaAfterUnattended(producer) {
    const eventId = await producer.createEvent();
    await producer.must('POST', `/events/${eventId}/imports`, next);
    const { table, rsvp } = (await producer.guests(eventId)).find(({ name }) => name === 'Eva Matos');
    return [table, rsvp];
  }

  const upload = await uploaded(paula, first);
  await upload.review({ corrections });
  expect(await evaAfterUnattended(paula)).toEqual([undefined, 'none']);
  await upload.import({ corrections });
  for (let time = 0; time < 2; time++) expect(await evaAfterUnattended(paula)).toEqual(['8', 'declined']);
  expect(await evaAfterUnattended(other)).toEqual([undefined, 'none']);
  const stored = await server.services.db.selectFrom('importLayouts').selectAll().execute();
  expect(JSON.stringify(stored)).not.toMatch(/zuleica|teodoro|prado/i);

  await (await uploaded(paula, next)).import({ afresh: true });
  expect(await evaAfterUnattended(paula)).toEqual([undefined, 'none']);
});

test('`sheets` and `columns` are obeyed as corrections are', async () => {
  const sheetOf = (name, guest) => ({
    name,
    rows: [
      ['Nome', 'Extra'],
      [guest, '4'],
    ],
  });
  const upload = await uploaded(
    await server.signUp('Paula'),
    await writeSheets([sheetOf('Noiva', 'Ana Prado'), sheetOf('Noivo', 'Rui Vale')]),
  );
  const { people, page } = await upload.review({
    sheets: ['Noivo'],
    columns: [{ sheet: 'Noivo', index: 1, meaning: 'table' }],
  });
  expect([people, page.rows[0].people[0].cells]).toEqual([1, { name: 'Rui Vale', table: '4' }]);
});

test('the total that a review promises leaves out the waiting list', async () => {
  const producer = await server.signUp('Paula');
  const at = `/events/${await producer.createEvent()}`;
  const corrections = [{ kind: 'column', sheet: '', column: 1, meaning: 'waiting' }];
  for (const [ana, bia, total] of [
    ['sim', '', 3],
    ['', 'sim', 4],
  ]) {
    const file = csv(['Nome;Espera', `Ana Prado +2;${ana}`, `Bia Lemos +1;${bia}`, 'Caio Neves;']);
    const { id } = await producer.must<{ id: string }>('POST', `${at}/uploads`, file);
    expect(await producer.must('POST', `${at}/uploads/${id}/review`, { corrections })).toMatchObject({ total });
    await producer.must('POST', `${at}/uploads/${id}/import`, { corrections });
    expect(await producer.must('GET', `${at}/counts`)).toMatchObject({ total });
  }
});

test('a guest who went from +3 to +1 is marked as having fewer in the file', async () => {
  const producer = await server.signUp('Paula');
  const at = `/events/${await producer.createEvent()}/uploads`;
  const send = async (route, ana) => {
    const { id } = await producer.must<{ id: string }>('POST', at, csv(['Nome;Mesa', `${ana};1`, 'Bia Lemos +1;2']));
    return producer.must('POST', `${at}/${id}/${route}`, {});
  };
  await send('import', 'Ana Prado +3');
  expect((await send('review', 'Ana Prado +1')).page).toMatchObject({
    show: 'changes',
    rows: [{ people: [{ cells: { name: 'Ana Prado' }, hasFewer: true }, {}], dropped: [{}, {}] }],
  });
});
