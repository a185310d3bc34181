import { ApiUser } from '@guestlist/server/testing';
import { By } from 'selenium-webdriver';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../scripts/free-port';
import { Command, scratchFolder } from '../support/command';
import { browsers, openBrowser } from './browsers';

const PATIENCE = { timeout: 30_000, interval: 200 };

function handsOn(browser) {
  const find = (xpath) => browser.findElement(By.xpath(xpath));
  return {
    // Firefox's driver refreshes as Shift+F5 does, which goes around the service worker.
    reload: async () => browser.get(await browser.getCurrentUrl()),
    sees: (text) => vi.waitFor(async () => expect(await find('//body').getText()).toContain(text), PATIENCE),
    counts: (label) => vi.waitFor(() => find(`//*[starts-with(@aria-label, "${label}")]`), PATIENCE),
    type: (label, text) => vi.waitFor(() => find(`//input[@aria-label="${label}"]`).sendKeys(text), PATIENCE),
    press: (name) =>
      vi.waitFor(() => find(`//*[@aria-label="${name}" or text()="${name}"] | //label[.="${name}"]`).click(), PATIENCE),
  };
}

test.each(Object.keys(browsers))(
  'on %s a guest answers, and the door works online and off',
  { timeout: 300_000 },
  async (name) => {
    const data = scratchFolder();
    const settings = { DATA_DIR: data.path, PORT: String(await freePort()), OPEN_SIGNUP: 'true' };
    let server = await Command.serve(settings);
    onTestFinished(() => server.stop().then(() => data.remove()));
    const producer = await ApiUser.signUp(server.url, 'Paula');
    const eventId = await producer.createEvent();
    const at = `/events/${eventId}`;
    const vera = await producer.addGuest(eventId, 'Vera Quintana', { table: '7' });
    const rui = await producer.addGuest(eventId, 'Rui Dias');
    await producer.addGuest(eventId, 'João Conceição', { table: '12' });
    const browser = await openBrowser(name);
    const { sees, counts, type, press, reload } = handsOn(browser);

    await browser.get((await producer.must('GET', `${at}/rsvp/pages/${vera.id}`)).url);
    // WebKitGTK's driver can lose a click on a page that has only just been drawn.
    await vi.waitFor(() => press('Vai').then(() => browser.findElement(By.css('input:checked'))), PATIENCE);
    await press('Enviar resposta');
    await sees('1 pessoa confirmada');

    await browser.get((await producer.must('PUT', `${at}/links/door`)).url);
    await type('Your name', 'Rita');
    await press('Join');
    await counts('Not arrived: 3');
    await type('Search', 'joao conseicao');
    await press('Check in João Conceição');
    await counts('Present: 1');
    await producer.checkIn(eventId, rui.id);
    await counts('Present: 2');

    await browser.executeScript('return navigator.serviceWorker.ready.then(() => true)');
    await server.stop();
    await reload();
    await type('Search', 'vera');
    await press('Check in Vera Quintana');
    await sees('Undo');
    await reload();
    await counts('Present: 3');

    server = await Command.serve(settings);
    await reload();
    await expect.poll(async () => (await producer.must('GET', `${at}/attendance`)).entries, PATIENCE).toHaveLength(3);
  },
);
