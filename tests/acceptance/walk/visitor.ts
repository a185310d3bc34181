import type { Operation } from '@guestlist/domain';
import type { Locator, Page, Request } from '@playwright/test';
import { expect } from '../../support/browser';
import { controlsOn, type Control } from './controls';

/** What a user presses to get back to the list, likeliest first. */
const WAYS_BACK = [
  /^(Discard|Leave)/,
  /^(Close|Cancel|Done)$/,
  /^(Clear|Show all)/,
  /^Guests$/,
  /^Back/,
  /^Continue as/,
  /Casamento/,
];

/** One device in the walk. */
export class Visitor {
  /** Every operation that it has put in its outbox, by id. */
  readonly saved = new Map<string, Operation>();
  isOffline = false;
  private readonly awaited = new Set<Request>();

  private constructor(
    readonly name: string,
    readonly page: Page,
    private readonly rows: Locator,
  ) {}

  /** `rows` are those of its guest list. */
  static async at(name: string, page: Page, rows: Locator): Promise<Visitor> {
    const visitor = new Visitor(name, page, rows);
    const { origin } = new URL(page.url());
    await page.context().route(
      (url) => url.origin !== origin,
      (route) => route.abort(),
    );
    page.on('dialog', (dialog) => void dialog.accept());
    page.on(
      'request',
      (request) =>
        (request.method() !== 'GET' || request.resourceType() === 'script' || request.url() === page.url()) &&
        visitor.awaited.add(request),
    );
    page.on('requestfinished', (request) => visitor.awaited.delete(request));
    page.on('requestfailed', (request) => visitor.awaited.delete(request));
    page.on('domcontentloaded', () => visitor.awaited.clear());
    await page.exposeFunction(
      'noteSaved',
      (operation: Operation) => visitor.saved.set(operation.deviceOpId, operation).size,
    );
    await page.addInitScript(() => {
      window.open = () => null;
      window.print = () => undefined;
      // oxlint-disable-next-line typescript/unbound-method -- It is called on the store below.
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (value, key) {
        if (typeof key === 'string' && key.includes('/queue/'))
          void Reflect.get(window, 'noteSaved')(JSON.parse(value).operation);
        return put.call(this, value, key);
      };
    });
    await expect(rows.first()).toBeVisible();
    if (visitor.isPhone) await page.waitForFunction(() => navigator.serviceWorker.controller);
    await visitor.reload();
    return visitor;
  }

  get isPhone(): boolean {
    return new URL(this.page.url()).pathname.startsWith('/app');
  }

  async press({ x, y }: Control, twice = false): Promise<void> {
    const { mouse, touchscreen } = this.page;
    for (const clickCount of twice ? [1, 2] : [1]) {
      if (this.isPhone) await touchscreen.tap(x, y);
      else {
        await mouse.move(x, y);
        await mouse.down({ clickCount });
        await mouse.up({ clickCount });
      }
    }
  }

  /** Only the app opens with no network, so the desk goes online first. */
  async reload(): Promise<void> {
    if (!this.isPhone) await this.setOffline(false);
    await this.page.reload();
    await this.untilLoaded();
  }

  private async untilLoaded(): Promise<void> {
    await expect(
      this.page.locator('button:visible, a:visible').first(),
      `${this.name} shows nothing after a reload`,
    ).toBeVisible();
    await this.settle();
  }

  /** The browser's Back, unless that would leave the app. */
  async back(): Promise<void> {
    const previous = await this.page.evaluate('navigation.entries()[navigation.currentEntry.index - 1]?.url');
    if (/\/(app|manager)/.test(String(previous))) await this.page.evaluate(() => history.back());
  }

  async setOffline(isOffline: boolean): Promise<void> {
    if (isOffline) await this.untilLoaded();
    this.isOffline = isOffline;
    await this.page.context().setOffline(isOffline);
  }

  /** Waits until the last step has been drawn, and what it sent has been answered. */
  async settle(): Promise<void> {
    const untilDrawn = () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    // It is tried again if the step reloads the page.
    await expect(() => this.page.evaluate(untilDrawn)).toPass({ timeout: 15_000 });
    await expect.poll(() => this.awaited.size, { intervals: [20] }).toBe(0);
  }

  /** Finds the way to the list with nothing but what the screen offers. */
  async reachList(timeout: number): Promise<void> {
    const pressed: string[] = [];
    const tryNext = async (): Promise<boolean> => {
      const search = this.page.getByRole('searchbox').filter({ visible: true });
      for (const box of await search.all()) if (await box.inputValue()) await box.fill('');
      const isUncovered = await this.rows.evaluateAll((rows) =>
        rows.some((row) => {
          const { left, top, height } = row.getBoundingClientRect();
          return row.contains(document.elementFromPoint(left + 8, top + height / 2));
        }),
      );
      if (isUncovered) return true;
      const controls = await controlsOn(this.page, []);
      const ways = WAYS_BACK.flatMap((wording) => controls.filter(({ label }) => wording.test(label)));
      const timesPressed = ({ label }: Control) => pressed.filter((each) => each === label).length;
      const [way] = ways.sort((a, b) => timesPressed(a) - timesPressed(b));
      if (way) pressed.push(way.label);
      await (way ? this.press(way) : this.page.keyboard.press('Escape'));
      return false;
    };
    await expect
      .poll(tryNext, { message: `${this.name} cannot reach the list`, timeout, intervals: [100, 200] })
      .toBe(true);
  }
}
