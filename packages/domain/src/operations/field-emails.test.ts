import { expect, test } from 'vitest';
import { emailsFromField } from './field-intents';

const person = (id, contact, more = {}) => ({ id, values: contact ? { contact } : {}, companions: [], ...more });
function moved(...parties) {
  const { keepsField, intents } = emailsFromField({ parties: () => parties }, 'contact', 1);
  const emails = intents.flatMap(({ personIds, changes }) =>
    changes?.email ? `${personIds[0]} ${changes.email}` : [],
  );
  expect(intents.some(({ kind }) => kind === 'field.delete')).toBe(!keepsField);
  return { keepsField, emails };
}

test("a field of addresses becomes the e-mail, a companion's if the guest has none, and is then deleted", () => {
  const parties = [person('ana', 'a@example.com'), person('bia', '', { companions: [person('rui', 'r@example.com')] })];
  expect(moved(...parties)).toEqual({ keepsField: false, emails: ['ana a@example.com', 'bia r@example.com'] });
});

test('no e-mail is replaced, and the field stays while it holds anything else', () => {
  expect(moved(person('ana', 'a@example.com', { email: 'own@example.com' }))).toEqual({ keepsField: true, emails: [] });
  expect(moved(person('ana', 'ask her mother')).keepsField).toBe(true);
  expect(moved(person('ana', 'a@example.com', { companions: [person('rui', 'r@example.com')] })).keepsField).toBe(true);
});
