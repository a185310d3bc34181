import { PASSWORD } from '@guestlist/server/testing';
import { TOTP } from 'otpauth';
import { expect, expectAccessible, test } from '../../support/browser';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function signInUpToCode(page, login) {
  await page.getByLabel(/login/i).fill(login);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByLabel('Password').press('Enter');
  return async (code) => {
    await page.getByLabel('Verification code').fill(code);
    await page.getByLabel('Verification code').press('Enter');
  };
}

test('a second factor is asked for on the phone and at the desk, and a listed device is signed out', async ({
  server,
  open,
}) => {
  const paula = await server.signUp('Paula');
  await paula.createEvent();
  const page = await open('/manager/account', { as: paula });
  const dialog = page.getByRole('dialog');
  await button(page, 'Turn on').click();
  await dialog.getByLabel('Current password').fill(PASSWORD);
  await button(page, 'Continue').click();
  const app = new TOTP({ secret: (await dialog.locator('code').innerText()).replaceAll(' ', '') });
  await page.getByLabel('Six-digit code').fill(app.generate());
  await button(page, 'Confirm').click();
  const [recoveryCode] = (await dialog.locator('pre').innerText()).split('\n');
  await button(page, 'I have kept them').click();

  const desk = await open('/manager/');
  await (
    await signInUpToCode(desk, paula.login)
  )(recoveryCode);
  await expect(desk.getByText('Casamento de Lia e Rui')).toBeVisible();

  const phone = await open('/app/sign-in');
  const typeCode = await signInUpToCode(phone, paula.login);
  await typeCode(recoveryCode);
  await expect(phone.getByText('wrong, or was already used')).toBeVisible();
  await typeCode(app.generate({ timestamp: Date.now() + 30_000 }));
  await expect(phone.getByText('Casamento de Lia e Rui')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('region', { name: 'Your sign-ins' }).getByRole('listitem')).toHaveText([
    /Signed in.*verification code/,
    /Refused/,
    /Signed in.*recovery code/,
    /new account/,
  ]);
  await expectAccessible(page);
  await page
    .getByRole('button', { name: /^Sign out device: / })
    .first()
    .click();
  await button(dialog, 'Sign out device').click();
  await expect(dialog).toHaveCount(0);
  await phone.reload();
  await expect(button(phone, 'Sign in')).toBeVisible();
});

test('six months after an event, its producer is offered to erase its guests or keep them', async ({
  server,
  open,
}) => {
  const paula = await server.signUp('Paula');
  for (const [name, daysAgo] of [
    ['Gala', 200],
    ['Formatura', 400],
    ['Bodas', 100],
  ] as const) {
    const eventId = await paula.createEvent({
      name,
      startsAt: new Date(Date.now() - daysAgo * 86_400_000).toISOString(),
    });
    await paula.addGuest(eventId, 'Marina Costa');
  }
  const page = await open('/manager/', { as: paula });
  const offered = page.getByRole('region', { name: 'may no longer need' }).getByRole('listitem');
  await expect(offered).toHaveText([/Formatura/, /Gala/]);
  await button(page, 'Keep for six more months: Formatura').click();
  await page.reload();
  await expect(offered).toHaveText([/Gala/]);
  await button(page, 'Erase personal data').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Gala');
  await button(page, 'Erase for good').click();
  await expect(offered).toHaveCount(0);
});
