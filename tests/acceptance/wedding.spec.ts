/** A wedding of 450 in Portuguese, from the couple's spreadsheet to the caterer's bill. */
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { checkInIntents, everyoneIn } from '@guestlist/domain';
import { ApiUser, MockWhatsApp, PASSWORD, startTestServer, type TestServer } from '@guestlist/server/testing';
import type { Page } from '@playwright/test';
import { expect, PHONE, test } from '../support/browser';
import { button, expectCounter, radio, row, searchBox, textbox } from '../support/phone';

const fixture = (name) => fileURLToPath(new URL(`../../packages/sheets/fixtures/${name}`, import.meta.url));
/** What the workbook holds, as written down apart from the importer. */
const { parties } = JSON.parse(readFileSync(fixture('expected.json'), 'utf8')).find(
  ({ file }) => file === 'wedding-450.xlsx',
);
const headsIn = (some) => some.reduce((sum, { companions }) => sum + 1 + companions.length, 0);
const [HOUR, DAY] = [3_600_000, 86_400_000];
const BRAZIL = { locale: 'pt-BR' };

let meta: MockWhatsApp;
let server: TestServer;
let skipped = 0;
const now = () => Date.now() + skipped;

test.beforeAll(async () => {
  meta = await MockWhatsApp.start(now);
  server = await startTestServer({ ...meta.settings, WHATSAPP_MESSAGES_PER_SECOND: '80' }, { now });
  meta.serverUrl = server.url;
});
test.afterAll(async () => {
  await meta.stop();
  await server.stop();
});

async function checkIn(door: Page, name: string) {
  await searchBox(door).fill(name);
  await row(door, name).first().click();
  await button(door, 'Check-in de todos').click();
  await expect(door.getByTestId('place-card')).toContainText(name);
}

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, `${name}: baixar PDF`).click()]);
  expect(readFileSync(await file.path(), 'latin1')).toMatch(/^%PDF-/);
}

test('a wedding of 450, in Portuguese', async ({ open }) => {
  test.slow();
  const paula = await server.signUp('Paula Prado');
  // The screens renew their tokens as the days pass. Direct calls to the API sign in again.
  const signIn = async () =>
    new ApiUser(server.url, await server.nobody.must('POST', '/session', { login: paula.login, password: PASSWORD }));
  const desk = await open('/manager/', { as: await signIn(), ...BRAZIL });
  const goTo = (name: string) => desk.getByRole('link', { name, exact: true }).click();
  const startsAt = now() + 3 * DAY;

  await test.step("import the couple's list", async () => {
    await goTo('Criar evento');
    await desk.getByLabel('Nome do evento').fill('Casamento de Lia e Rui');
    await desk.getByLabel('Local', { exact: true }).fill('Casa das Figueiras');
    await desk.getByLabel('Início').fill(new Date(startsAt - 3 * HOUR).toISOString().slice(0, 16));
    await button(desk, 'Criar evento').click();
    await goTo('Importar uma lista');
    await desk.locator('input[type=file]').setInputFiles(fixture('wedding-450.xlsx'));
    await expect(desk.getByRole('heading', { name: '450 pessoas em 210 convites' })).toBeVisible({ timeout: 60_000 });
    await button(desk, 'Importar').click();
    await expect(desk.getByText('Novos: 450.')).toBeVisible({ timeout: 60_000 });
  });
  const eventId = /events\/([^/]+)/.exec(desk.url())![1]!;
  const event = `/events/${eventId}`;

  await test.step('the bride adds two people and removes three from her phone', async () => {
    await goTo('Compartilhar');
    await button(desk, 'Criar e copiar o link').click();
    const bride = await open(await textbox(desk, 'Link do cliente').inputValue(), { ...PHONE, ...BRAZIL });
    await button(bride, 'Adicionar convidado').click();
    await bride.getByLabel('Nome', { exact: true }).fill('Vera Quintana');
    await bride.getByLabel('Celular').fill('51 98888-7777');
    await button(bride, 'Adicionar acompanhante').click();
    const companion = bride.getByRole('group', { name: 'Acompanhante 1' });
    await companion.getByLabel('Nome').fill('Theo Quintana');
    await companion.getByLabel('Faixa etária').selectOption('Criança');
    await button(bride, 'Salvar').click();
    await expect(button(bride, '452 Pessoas')).toBeVisible();
    await searchBox(bride).fill('douglas bitt');
    await bride.getByRole('button', { name: /^Douglas Silva Bittencourt/ }).click();
    await button(bride, 'Remover').click();
    await button(bride, 'Remover').click();
    await expect(button(bride, '449 Pessoas')).toBeVisible();
    await expect(button(desk, 'Restaurar Douglas Silva Bittencourt')).toBeVisible();
    await bride.close();
  });

  await test.step("a revised file adds a couple, and leaves the bride's changes alone", async () => {
    const lines = parties.map(({ name, phone, table, companions }) =>
      [name, phone, name === 'Hugo Reis' ? 3 : table, companions.map((each) => each.name).join(', ')].join(';'),
    );
    const revised = ['Nome;WhatsApp;Mesa;Acompanhantes', ...lines, 'Otto Weber;51 97777-6666;;Greta Weber'];
    await goTo('Convidados');
    await goTo('Importar');
    await desk
      .locator('input[type=file]')
      .setInputFiles({ name: 'lista-revisada.csv', mimeType: 'text/csv', buffer: Buffer.from(revised.join('\n')) });
    await expect(desk.getByText('A lista ficará com 451 pessoas.')).toBeVisible({ timeout: 60_000 });
    await button(desk, 'Importar').click();
    await expect(desk.getByText('Novos: 2. Atualizados: 1.')).toBeVisible({ timeout: 60_000 });
  });

  const guests = new Map((await paula.guests(eventId)).map((party) => [party.name, party]));
  const crowd = parties.slice(20, 180);
  const saidYes = crowd.filter(({ phone }) => phone);

  await test.step('send the RSVP, take replies of every kind, and remind the rest', async () => {
    await goTo('RSVP');
    await button(desk, 'Enviar RSVP aos pendentes').click();
    await desk.getByLabel('aceitaram receber mensagens').check();
    await button(desk, 'Enviar para 178').click();
    await expect(desk.getByText('Enviadas: 178. Entregues: 178.')).toBeVisible({ timeout: 60_000 });

    const sentTo = (name) => meta.sentTo(guests.get(name)!.phone!)[0]!;
    const says = (name, text, parts = {}) => meta.message(sentTo(name), text, parts);
    const taps = (name, at) => says(name, '', { type: 'button', button: { payload: sentTo(name).payloads[at] } });
    const messages = [
      taps('Ricardo Campos Maia', 0),
      taps('Gisele Damasceno Silva', 1),
      says('Camilla Ferreira Barbosa', 'Sim! 🎉'),
      says('Hugo Reis', 'Não'),
      says('Maria Nogueira', 'sim, mas só eu'),
      says('Túlio Leal Silva', '', { type: 'audio', audio: { voice: true } }),
      says('Olga Trindade', 'SAIR'),
      ...saidYes.map(({ name }) => taps(name, 0)),
    ];
    expect(await meta.post([{ messages }])).toBe(200);

    const inbox = desk.getByRole('region', { name: 'Caixa de entrada' });
    await expect(inbox).toContainText('sim, mas só eu');
    const settle = async (answers: Record<string, string>) => {
      const reply = inbox.getByRole('listitem').filter({ hasText: Object.keys(answers)[0] });
      for (const [name, answer] of Object.entries(answers))
        await reply.getByRole('group', { name }).getByRole('button', { name: answer, exact: true }).click();
      await reply.getByRole('button', { name: 'Salvar respostas' }).click();
      await expect(reply).toHaveCount(0);
    };
    await settle({ 'Maria Nogueira': 'Vai', 'Cláudia Nogueira': 'Não vai' });
    await settle({ 'Túlio Leal Silva': 'Vai' });

    const { url } = await paula.must<{ url: string }>('GET', `${event}/rsvp/pages/${guests.get('Vera Quintana')!.id}`);
    const vera = await open(url, { ...PHONE, ...BRAZIL });
    await expect(vera.getByLabel('Vai', { exact: true })).toHaveCount(2);
    for (const going of await vera.getByLabel('Vai', { exact: true }).all()) await going.check();
    await button(vera, 'Enviar resposta').click();
    await expect(vera.getByText('2 pessoas confirmadas')).toBeVisible();

    // Ricardo's 3, Camilla's 4, Maria, Túlio and Vera's 2.
    const tally = (name) => desk.getByRole('group', { name, exact: true });
    await expect(tally('Confirmado')).toContainText(new RegExp(`(?<!\\d)${headsIn(saidYes) + 11}\\s*pessoas`));
    await expect(tally('Recusou')).toContainText(/(?<!\d)3\s*pessoas/);

    skipped += 2 * DAY;
    const silent = 178 - saidYes.length - 8;
    await button(desk, 'Enviar lembretes').click();
    await desk.getByLabel('aceitaram receber mensagens').check();
    await button(desk, `Enviar para ${silent}`).click();
    await expect.poll(() => meta.accepted.length).toBe(178 + silent);
    expect(meta.sentTo(guests.get('Olga Trindade')!.phone!)).toHaveLength(1);
  });

  await test.step('seat everyone and print the fallback list', async () => {
    await goTo('Mesas');
    for (const name of ['Vera Quintana', 'Otto Weber']) {
      await button(desk, `Mover ${name} +1`).press('Enter');
      await desk.getByLabel('Para a mesa').fill('46');
      await desk.keyboard.press('Enter');
    }
    await expect(desk.getByText('Todos já têm mesa.')).toBeVisible();
    await goTo('Relatório');
    await desk.getByRole('tab', { name: 'No papel' }).click();
    await download(desk, 'Lista da recepção, de A a Z');
  });

  skipped = startsAt - Date.now();
  const [rita, bruno, caio] = await test.step('three receptionists join by the door link', async () => {
    await goTo('Equipe');
    await button(desk, 'Criar o link da recepção').click();
    const link = await textbox(desk, 'Link da recepção').inputValue();
    const join = async (name: string) => {
      const door = await open(link, BRAZIL);
      await textbox(door, 'Seu nome').fill(name);
      await button(door, 'Entrar').click();
      await expect(door.getByText(/^Funciona sem internet: 451 pessoas/)).toBeVisible();
      return door;
    };
    return [await join('Rita'), await join('Bruno'), await join('Caio')] as const;
  });

  const [ritasQueue, others] = [crowd.slice(0, 6), crowd.slice(6)];
  await test.step('Rita works offline through the rush', async () => {
    await goTo('Ao vivo');
    await rita.context().setOffline(true);
    for (const { name } of ritasQueue) await checkIn(rita, name);
    await checkIn(rita, 'Ricardo Campos Maia');
    await expectCounter(rita, 'Presentes', headsIn(ritasQueue) + 3);
  });

  await test.step('Bruno taps the wrong guest, and lets in a party that Rita also saw', async () => {
    await checkIn(bruno, 'Olga Trindade');
    await expectCounter(caio, 'Presentes', 1);
    await button(bruno, 'Desfazer').click();
    await expectCounter(caio, 'Presentes', 0);
    await checkIn(bruno, 'Ricardo Campos Maia');
    await checkIn(bruno, 'Vera Quintana');
  });

  await test.step('a family brings two extra children', async () => {
    await checkIn(caio, 'Camilla Ferreira Barbosa');
    await searchBox(caio).fill('camilla barbosa');
    await row(caio, 'Camilla Ferreira Barbosa').click();
    for (const name of ['Nina Barbosa', 'Teodoro Barbosa']) {
      await button(caio, 'Adicionar acompanhante').click();
      await textbox(caio, 'Nome').fill(name);
      await radio(caio, 'Criança').click();
      await textbox(caio, 'Autorizado por (opcional)').fill('A noiva');
      await button(caio, 'Adicionar e fazer check-in').click();
    }
    await button(caio, 'Concluir').click();
    await expectCounter(bruno, 'Extras', 2);
  });

  // The crowd, Ricardo's 3 (once), Vera's 2, Camilla's 4 and her 2 extra children. Three of them pay half.
  const attended = headsIn(crowd) + 11;
  await test.step('the rest arrive, Rita reconnects, and everyone ends their shift', async () => {
    const arriving = checkInIntents(others.flatMap(({ name }) => everyoneIn(guests.get(name)!)));
    await (
      await signIn()
    ).apply(
      eventId,
      arriving.map((intent) => ({ ...intent, at: now() })),
    );
    await rita.context().setOffline(false);
    for (const door of [rita, bruno]) await expectCounter(door, 'Presentes', attended);
    await expect(desk.getByRole('region', { name: 'Aparelhos da recepção' })).toContainText('Rita');
    for (const door of [rita, bruno, caio]) {
      await door.getByText(/^Funciona sem internet/).click();
      await button(door, 'Encerrar turno').click();
      await expect(door.getByText('Turno encerrado')).toBeVisible();
    }
  });

  await test.step('next morning, send the report and settle with the caterer', async () => {
    skipped += 14 * HOUR;
    await goTo('Relatório');
    await download(desk, 'Relatório do evento');
    await desk.getByRole('tab', { name: 'Acerto do buffet' }).click();
    await desk.getByLabel('Pagantes contratados').fill('300');
    await desk.getByLabel('Preço por pessoa').fill('180');
    await desk.getByLabel('Preço do excedente').fill('220,50');
    await button(desk, 'Salvar').click();
    await textbox(desk, 'Valor').fill('20.000');
    await desk.getByLabel('Motivo').fill('Pix de março');
    await button(desk, 'Adicionar').click();
    await expect(desk.getByText('Provisório')).toBeHidden();
    await button(desk, 'Fechar o acerto').click();
    await desk.getByRole('dialog').getByRole('button', { name: 'Fechar o acerto' }).click();
    await expect(desk.getByText(/^Fechado em .* por Paula Prado$/)).toBeVisible();
    await download(desk, 'Acerto do buffet');
  });

  await test.step('phone, manager and API agree with the sums', async () => {
    // R$ 54.000,00 for the contract, 46,5 extra heads at R$ 220,50, less the deposit.
    const [dueCents, due] = [4_425_325, '44.253,25'];
    expect(attended).toBe(348);
    const api = await signIn();
    expect(await api.must('GET', `${event}/counts`)).toMatchObject({ total: 453, present: attended, walkIns: 2 });
    expect(await api.must('GET', `${event}/report`)).toMatchObject({
      attended,
      provisional: false,
      statement: { bill: { dueCents } },
    });

    await expect(desk.getByRole('row', { name: 'Valor a pagar' })).toContainText(due);
    await goTo('Convidados');
    await expect(desk.getByTestId('count-total').locator('dd')).toHaveText('453');
    await expect(desk.getByTestId('count-present').locator('dd')).toHaveText(`${attended}`);

    const phone = await open(`/app${event}`, { as: await signIn(), ...BRAZIL });
    await expectCounter(phone, 'Presentes', attended);
    await expectCounter(phone, 'Não chegaram', 453 - attended);
    await phone.getByRole('tab', { name: 'Gerenciar' }).click();
    await phone.getByRole('button', { name: /^Relatório/ }).click();
    await expect(phone.getByRole('group', { name: `Compareceram: ${attended}`, exact: true })).toBeVisible();
    await expect(phone.getByRole('group', { name: 'Valor a pagar' }).first()).toContainText(due);
  });
});
