import { expect, test } from '../../support/browser';
import { button, person, radio, row, rows, searchBox, staffedEvent, textbox } from '../../support/phone';
import { storedIn } from '../../support/stored';

async function join(page) {
  await textbox(page, 'Your name').fill('Davi');
  await button(page, 'Join').click();
  await expect(searchBox(page)).toBeVisible();
}

test('a field reaches the door only as far as the producer sends it, and a phone as four digits', async ({
  server,
  open,
}) => {
  const { producer, eventId, path } = await staffedEvent(server);
  const file = Buffer.from('Name,Phone,CPF,Wristband\nLia Prado,51998765432,529.982.247-25,Gold');
  await producer.must('POST', `/events/${eventId}/imports?name=list.csv`, file);
  const door = await open((await producer.must('PUT', `/events/${eventId}/links/door`)).url);
  await join(door);
  await searchBox(door).fill('51 99876-5432');
  await expect(rows(door)).toHaveText([/Lia Prado.*Phone: …5432/]);
  await searchBox(door).fill('');
  expect(await storedIn(door)).not.toMatch(/998765432|529\.982/);

  const editor = await open(`${path}/fields`, { as: producer });
  async function send(label, use) {
    await button(editor, `Edit field: ${label}`).click();
    await radio(editor, use).click();
    await button(editor, 'Save').click();
  }
  await expect(rows(door)).not.toContainText('Gold');
  await send('Wristband', 'Shown on the row');
  await expect(rows(door)).toContainText('Gold');
  await send('CPF', 'Only searchable');
  await searchBox(door).fill('982');
  await expect(rows(door)).toContainText('CPF: …982…');
  await row(door, 'Lia Prado').click();
  await expect(person(door, 'Lia Prado')).toContainText('Wristband: Gold');
  await expect(person(door, 'Lia Prado')).not.toContainText('CPF');
  await send('CPF', 'Not sent to the door');
  await expect.poll(() => storedIn(door)).not.toContain('529.982');
});

test("WhatsApp's browser is warned of, storage is asked to stay, and with no wake lock a video plays", async ({
  server,
  open,
}) => {
  const { producer, eventId } = await staffedEvent(server);
  const userAgent = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) Mobile/15E148 Safari/604.1 [WAiOS/2.26.31]';
  const page = await open('/app/', { userAgent });
  await page.addInitScript(() => {
    Reflect.deleteProperty(Navigator.prototype, 'wakeLock');
    const done = (window.done = []);
    navigator.storage.persist = async () => done.push('persist') > 0;
    const play = Reflect.get(HTMLMediaElement.prototype, 'play');
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => done.push('video'));
    };
  });
  await page.goto((await producer.must('PUT', `/events/${eventId}/links/door`)).url);
  await expect(page.getByText('This page is open inside WhatsApp')).toBeVisible();
  await join(page);
  await expect(async () => {
    await searchBox(page).click();
    expect(await page.evaluate(() => window.done)).toEqual(expect.arrayContaining(['persist', 'video']));
  }).toPass({ timeout: 15_000 });
});

test('each front end tells a browser that is too old so, in its language', async ({ server, browser }) => {
  const { producer, eventId } = await staffedEvent(server);
  const { id } = await producer.addGuest(eventId, 'Lia Prado');
  const client = await producer.must('PUT', `/events/${eventId}/links/client`);
  const guest = await producer.must('GET', `/events/${eventId}/rsvp/pages/${id}`);
  const page = await browser.newPage({ locale: 'pt-BR' });
  await page.addInitScript(() => Reflect.deleteProperty(window, 'BroadcastChannel'));
  for (const url of [`${server.url}/app/`, `${server.url}/manager/`, client.url, guest.url]) {
    await page.goto(url);
    await expect(page.getByRole('heading')).toHaveText(['Este navegador é antigo demais']);
  }
  await page.close();
});
