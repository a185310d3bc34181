import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '../../../base/settings';
import { MockWhatsApp } from '../../../testing/mock-whatsapp';
import { cloudProvider } from './cloud-provider';

const HOUR_MS = 60 * 60_000;
let now = Date.UTC(2030, 0);
const meta = await MockWhatsApp.start(() => now);
afterAll(() => meta.stop());
const { WHATSAPP_API_URL: apiUrl, WHATSAPP_PHONE_NUMBER_ID: phoneNumberId, WHATSAPP_TOKEN: token } = meta.settings;
const providerWith = (changed = {}) => cloudProvider(readSettings({ ...meta.settings, ...changed }));

const letter = {
  kind: 'invitation',
  parameters: ['Lia', 'Gala', 'today', 'Answer.'],
  event: { setup: { language: 'pt-BR' } },
};
const invite = (to) => providerWith().send({ ...letter, messageId: randomUUID(), to });

test('verifying says whether the token or the sender is wrong, and sends nothing', async () => {
  expect(await providerWith().verify()).toBeUndefined();
  expect(await providerWith({ WHATSAPP_TOKEN: 'old' }).verify()).toMatchObject({ problem: 'credentials' });
  expect(await providerWith({ WHATSAPP_PHONE_NUMBER_ID: '7' }).verify()).toMatchObject({
    problem: 'account',
    detail: expect.stringContaining("ID '7' does not exist"),
  });
  expect(meta.accepted).toEqual([]);
});

/** What the provider never sends. It shows that the mock's window is in force. */
async function sendPlainText(to) {
  const body = JSON.stringify({ to, type: 'text', text: { body: 'Olá' } });
  const response = await fetch(`${apiUrl}/${phoneNumberId}/messages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  return (await response.json()).error?.code ?? 'accepted';
}

test('messages go outside the 24 hours after a reply, when plain text would be refused', async () => {
  const phone = '+5551991000001';
  expect([await sendPlainText(phone), (await invite(phone)).status]).toEqual([131047, 'sent']);
  meta.message(meta.sentTo(phone)[0], 'talvez');
  now += 23 * HOUR_MS;
  expect(await sendPlainText(phone)).toBe('accepted');
  now += 2 * HOUR_MS;
  expect([await sendPlainText(phone), (await invite(phone)).status]).toEqual([131047, 'sent']);
});

test('a foreign number keeps its "+", without which it would reach a stranger in the sender\'s country', async () => {
  expect(await invite('+351912345678')).toMatchObject({ status: 'sent', waId: '351912345678' });
  expect(await invite('351912345678')).toMatchObject({ status: 'sent', waId: '55351912345678' });
});
