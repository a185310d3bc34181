import type { Page } from '@playwright/test';
import { expect, test } from '../../support/browser';
import { rows, staffedEvent } from '../../support/phone';
import { GuestSheet } from '../manager/guest-sheet';
import { Visitor } from './visitor';
import { Walk } from './walk';

const SEEDS = (process.env.WALK_SEEDS ?? '1').split(',').map(Number);
const STEPS = Number(process.env.WALK_STEPS ?? 120);
const PARTIES = [
  ['Alzira Prado', 'Bento Quintas', 'Cecília Prado'],
  ['Dagoberto Reis'],
  ['Eulália Dias', undefined],
  ['Firmino Lins', 'Glória Lins'],
  ['Horácio Maia'],
  ['Iracema Luz'],
  ['Jandira Neves', 'Kleber Neves'],
  ['Leopoldo Vaz'],
];

test.use({ serviceWorkers: 'allow' });

/** An event with a receptionist's phone and, unless `plant` breaks that phone first, the producer's desk. */
async function openGround(server, open, plant?: (page: Page) => Promise<unknown>) {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  for (const [place, [name, ...companions]] of PARTIES.entries()) {
    await producer.addGuest(
      eventId,
      name!,
      { table: String(1 + (place % 3)), phone: `+555199999000${place}` },
      companions,
    );
  }
  const phone = await open(path, { as: receptionist });
  await plant?.(phone);
  const visitors = [await Visitor.at('The door', phone, rows(phone))];
  if (!plant) {
    const desk = await open(`/manager/events/${eventId}/guests`, { as: producer });
    visitors.push(await Visitor.at('The desk', desk, new GuestSheet(desk).names));
  }
  const logged = server.services.db.selectFrom('operations').select('operation').where('eventId', '=', eventId);
  return {
    visitors,
    guests: () => producer.guests(eventId),
    log: async () => (await logged.execute()).map(({ operation }) => operation),
  };
}

for (const seed of SEEDS) {
  test(`random use keeps the list in reach and changes only who was meant, seed ${seed}`, async ({ server, open }) => {
    test.setTimeout(60_000 + STEPS * 1500);
    const walk = new Walk(await openGround(server, open), seed);
    await walk.take(STEPS).catch((cause: unknown) => {
      throw new Error(`The walk failed after:\n${walk.trail.slice(-15).join('\n')}`, { cause });
    });
    expect(walk.checked, 'The walk changed nobody').toBeGreaterThan(0);
  });
}

test('offline, "Try again" on a page whose code has not loaded leaves the desk its list', async ({ server, open }) => {
  const [, desk] = (await openGround(server, open)).visitors as [Visitor, Visitor];
  await desk.setOffline(true);
  await desk.page.getByRole('link', { name: 'History' }).click();
  const asking = desk.page.waitForEvent('requestfailed', (request) => request.url().endsWith('/history'));
  await desk.page.getByRole('button', { name: 'Try again' }).click();
  await asking;
  await desk.reachList(15_000);
});

test('it catches a planted row that checks in its neighbour', async ({ server, open }) => {
  const ground = await openGround(server, open, (page) =>
    page.addInitScript(() => {
      function divert(click: MouseEvent) {
        const boxes = [...document.querySelectorAll('[data-testid=guest-row]')].map(
          (row) => row.previousElementSibling,
        );
        const place = boxes.findIndex((box) => box?.contains(click.target as Node));
        if (place < 0 || !click.isTrusted) return;
        click.stopImmediatePropagation();
        (boxes[(place + 1) % boxes.length] as HTMLElement).click();
      }
      addEventListener('click', divert, true);
    }),
  );
  await expect(new Walk(ground, 1).take(STEPS)).rejects.toThrow(/^Someone else was changed: .*, by attendance$/);
});

test('it catches a planted phone that stores no list', async ({ server, open }) => {
  const ground = await openGround(server, open, (page) =>
    page.addInitScript(() => {
      const bound = IDBKeyRange.bound.bind(IDBKeyRange);
      IDBKeyRange.bound = (from, to) => (String(from).includes('/list/') ? IDBKeyRange.only('') : bound(from, to));
    }),
  );
  await expect(new Walk(ground, 1, 3000).take(5)).rejects.toThrow('The door cannot reach the list');
});
