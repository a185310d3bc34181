import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.stop());

test('a duplicate takes the contract and the staff with accounts only when asked, and never a deposit', async () => {
  const paula = await server.signUp('Paula');
  const copyOf = await paula.createEvent();
  const contract = { heads: 80, currency: 'BRL', headCents: 9000, extraCents: 9500, staffCents: 4000 } as const;
  await paula.apply(copyOf, [
    { kind: 'contract.edit', contract },
    { kind: 'adjustment.add', adjustment: { id: randomUUID(), kind: 'deposit', cents: 100, reason: 'Sinal' } },
  ]);
  await paula.hire(copyOf, 'Rita');
  await paula.admitByLink(copyOf, 'door', 'Bruno');
  async function duplicate(copy) {
    const at = `/events/${await paula.createEvent({ copyOf, copy })}`;
    const { staff } = await paula.must('GET', `${at}/staff`);
    const { setup } = await paula.must('GET', `${at}/guests`);
    return { billing: setup.billing, staff: staff.map(({ displayName, role }) => `${displayName} ${role}`) };
  }

  expect(await duplicate([])).toEqual({ staff: ['Paula producer'] });
  expect(await duplicate(['contract', 'staff'])).toMatchObject({
    billing: { contract, adjustments: [] },
    staff: ['Paula producer', 'Rita receptionist'],
  });
});

test('a duplicate takes the words of the messages when asked', async () => {
  const paula = await server.signUp('Paula');
  const copyOf = await paula.createEvent();
  const messages = { invitation: { text: 'Oi, {nome}!' } };
  await paula.apply(copyOf, [{ kind: 'event.edit', changes: { messages } }]);
  const id = await paula.createEvent({ copyOf, copy: ['texts'] });
  expect((await paula.must('GET', `/events/${id}/guests`)).setup.messages).toEqual(messages);
});
