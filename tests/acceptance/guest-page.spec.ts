import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, expectAccessible, PHONE, test } from '../support/browser';

const DAY = 86_400_000;
const NAME = 'Lia & Rui </title><b>"$&"';

test("a producer dresses the event, tries it as a guest without answering, and the guests' and client's pages wear it", async ({
  server,
  open,
}) => {
  const paula = await server.signUp('Paula');
  const eventId = await paula.createEvent({ name: NAME, venue: 'Solar das Flores, 12' });
  await paula.addGuest(eventId, 'Ana Prado');
  const vera = await paula.addGuest(eventId, 'Vera Quintana', { table: '17' });
  const desk = await open(`/manager/events/${eventId}/look`, { as: paula });
  const preview = desk.frameLocator('iframe');
  const cover = desk.getByRole('group', { name: 'Cover picture' });
  const choose = (buffer) => cover.locator('input').setInputFiles({ name: 'capa.png', mimeType: 'image/png', buffer });

  await choose(Buffer.from('not a picture'));
  await expect(cover).toContainText('This is not a JPEG, PNG or WebP picture');
  await choose(
    await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'pink' } })
      .png()
      .toBuffer(),
  );
  await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 1440);
  await desk.getByRole('radio', { name: 'Romantic' }).check();
  await desk.getByLabel('Dress code').fill('Passeio <completo>');
  await desk.getByRole('combobox', { name: 'View as' }).fill('quin');
  await desk.getByRole('option', { name: 'Vera Quintana' }).click();
  await desk.getByLabel('Colour', { exact: true }).fill('ffff66');
  await expect(preview.getByText('Passeio <completo>')).toBeVisible();
  await expect(preview.getByRole('group', { name: 'Vera Quintana' })).toBeVisible();
  await preview.getByRole('button', { name: 'Eu vou' }).click();
  await expect(preview.getByText('1 pessoa confirmada')).toBeVisible();
  await desk.getByRole('button', { name: 'Save' }).click();
  await desk.getByLabel('Show guests their tables').click();

  const { url } = await paula.must<{ url: string }>('GET', `/events/${eventId}/rsvp/pages/${vera.id}`);
  await expect
    .poll(() => server.nobody.must('POST', '/rsvp/page', { secret: url.split('#')[1] }))
    .toMatchObject({ look: { colour: '#ffff66' }, occasions: [{ places: [{ rsvp: 'none', table: '17' }] }] });
  const page = await open(url, PHONE);
  await expect(page.getByRole('listitem').filter({ hasText: 'Sua mesa' })).toContainText('17');
  await expect(page.getByRole('link', { name: 'Abrir mapa' })).toHaveAttribute(
    'href',
    /query=Solar%20das%20Flores%2C%2012$/,
  );
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Responder ao convite' }).click();
  await expect(page.getByRole('button', { name: 'Eu vou' })).toBeInViewport();

  // A chat reads the page without its fragment, and runs no script.
  const chat = await open(url.split('#')[0]!, { javaScriptEnabled: false });
  await expect(chat.locator('[property="og:title"]')).toHaveAttribute('content', NAME);
  const image = await fetch((await chat.locator('[property="og:image"]').getAttribute('content'))!);
  expect(image.headers.get('content-type')).toBe('image/jpeg');
  expect(await chat.content()).not.toMatch(/Vera|Solar/);

  const client = await open((await paula.must<{ url: string }>('PUT', `/events/${eventId}/links/client`)).url, PHONE);
  await expect(client.locator('header img')).toHaveJSProperty('naturalWidth', 1440);
  await expect(client.getByRole('heading', { name: NAME })).toHaveCSS('font-family', /Cormorant/);
  await expectAccessible(client);

  await desk.getByRole('link', { name: 'History' }).click();
  await expect(desk.getByText('Romantic · Cover picture · #ffff66')).toBeVisible();
});

test('a guest confirms everyone for every occasion in one tap, pastes names, and sees it all in the receipt', async ({
  server,
  open,
}) => {
  const paula = await server.signUp('Paula');
  const startsAt = Date.now() + 9 * DAY;
  const eventId = await paula.createEvent({ startsAt: new Date(startsAt).toISOString() });
  const ana = await paula.addGuest(eventId, 'Ana Prado', {}, [undefined, undefined]);
  const [dinner, diet] = [randomUUID(), randomUUID()];
  await paula.apply(eventId, [
    { kind: 'occasion.add', occasion: { id: dinner, name: 'Jantar', startsAt: startsAt - DAY } },
    { kind: 'occasion.invite', occasionId: dinner, personIds: [ana.id], invited: true },
    { kind: 'field.add', field: { id: diet, label: 'Dieta', kind: 'text', options: [], asked: true } },
  ]);
  const page = await open(
    (await paula.must<{ url: string }>('GET', `/events/${eventId}/rsvp/pages/${ana.id}`)).url,
    PHONE,
  );
  const press = (name: string) => page.getByRole('button', { name }).click();
  const yes = { rsvp: 'confirmed' };

  await press('Todos vão');
  await expect(page.getByText('3 pessoas confirmadas')).toBeVisible();
  expect(await paula.guests(eventId)).toMatchObject([{ ...yes, occasions: { [dinner]: yes }, companions: [yes, yes] }]);

  await page.getByText('Colar uma lista de nomes').click();
  const pasted = page.getByLabel('Nomes, um por linha');
  await pasted.fill('1. ana prado\n2. Rui Prado\n\n- Érica\tLuz\nTio Zé');
  await press('Enviar resposta');
  await expect(page.getByText('Não sobrou lugar')).toBeVisible();
  await expect(pasted).toHaveValue('Tio Zé');

  await page.reload();
  const hers = page.getByRole('group', { name: 'Ana Prado' });
  await hers.getByRole('group', { name: 'Jantar' }).getByLabel('Não vai').check();
  await hers.getByLabel('Dieta').fill('Sem glúten');
  await press('Enviar resposta');
  await expect(page.getByRole('listitem').filter({ hasText: 'Ana Prado' })).toContainText(
    /JantarNão vai.*VaiDietaSem glúten/,
  );
  expect(await paula.guests(eventId)).toMatchObject([
    {
      ...yes,
      occasions: { [dinner]: { rsvp: 'declined' } },
      companions: [{ name: 'Rui Prado' }, { name: 'Érica Luz' }],
    },
  ]);
});
