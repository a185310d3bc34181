import { everyoneIn, peopleNamedBy, type Operation, type Party } from '@guestlist/domain';
import { Dice } from '../../simulation/world/dice';
import { expect } from '../../support/browser';
import { controlsOn, type Control } from './controls';
import type { Visitor } from './visitor';

/** These rightly take the list away, leave the language that the walk reads, or only make a file. */
const NEVER_PRESSED =
  /sign out|end (my )?shift|erase|archive|portugu|download|export|print|pdf|excel|csv|template|backup/i;
/** Where no guest is named, these end the event or someone's access, open another event, or work on in the background. */
const ONLY_FOR_A_GUEST = /delete|remove|revoke|turn off|disable|duplicate |create|sample|send|schedule/i;
const WAYS_TO_GO = new Set(['a', 'link', 'tab']);
const CHECK_WAY_BACK_EVERY = 12;

export interface Ground {
  visitors: Visitor[];
  /** The list as the server has it. */
  guests(): Promise<Party[]>;
  /** Every operation in the server's log. */
  log(): Promise<Operation[]>;
}

/** Whether an operation on this person is something that a step asked for. */
type Aim = (personId: string, operation: Operation) => boolean;
const NOBODY: Aim = () => false;

/** Random use of the real screens. It throws if a step changes someone whom it was not about, or the list is out of reach. */
export class Walk {
  /** The steps so far, in words. */
  readonly trail: string[] = [];
  /** How many changes were held against the person that their control named. */
  checked = 0;
  private readonly dice: Dice;
  private readonly people = new Map<string, { names: string[]; guestId: string }>();
  private readonly seen = new Set<string>();
  private readonly changed = new Set<string>();

  constructor(
    private readonly ground: Ground,
    seed: number,
    private readonly patienceMs = 15_000,
  ) {
    this.dice = new Dice(seed);
  }

  async take(steps: number): Promise<void> {
    const { dice, ground } = this;
    const before = await ground.guests();
    for (const party of before) {
      for (const { id, name } of everyoneIn(party))
        this.people.set(id, { names: name ? [name] : [], guestId: party.id });
    }
    for (const { deviceOpId } of await ground.log()) this.seen.add(deviceOpId);

    const aims = new Map<Visitor, Aim>();
    for (let step = 1; step <= steps; step++) {
      const visitor = dice.pick(ground.visitors)!;
      const [earlier = NOBODY, startedAt] = [aims.get(visitor), Date.now()];
      const aim = step % CHECK_WAY_BACK_EVERY === 0 ? await this.goBackToList(visitor) : await this.step(visitor);
      await visitor.settle();
      // On a slow machine, the step before may reach storage only now.
      await this.checkChanges(visitor, (id, made) => aim(id, made) || (made.at < startedAt && earlier(id, made)));
      aims.set(visitor, aim);
    }

    for (const visitor of ground.visitors) {
      this.trail.push(`${visitor.name} goes offline and reloads`);
      await visitor.setOffline(true);
      await visitor.reload();
      await this.goBackToList(visitor);
      await visitor.setOffline(false);
      await this.checkChanges(visitor, aims.get(visitor) ?? NOBODY);
    }
    await this.checkServer(before);
  }

  private async goBackToList(visitor: Visitor): Promise<Aim> {
    this.trail.push(`${visitor.name} looks for the list`);
    await visitor.reachList(this.patienceMs);
    return NOBODY;
  }

  private async step(visitor: Visitor): Promise<Aim> {
    const { dice } = this;
    if (dice.chance(0.82)) return this.press(visitor);
    const [told, act] = dice.pick<[string, () => Promise<void>]>([
      ['goes Back', () => visitor.back()],
      ['goes Back', () => visitor.back()],
      ['reloads', () => visitor.reload()],
      [visitor.isOffline ? 'goes online' : 'goes offline', () => visitor.setOffline(!visitor.isOffline)],
      ['scrolls', () => visitor.page.mouse.wheel(0, dice.pick([-900, 500])!)],
    ])!;
    this.trail.push(`${visitor.name} ${told}`);
    await act();
    return NOBODY;
  }

  private async press(visitor: Visitor): Promise<Aim> {
    const { dice } = this;
    const { page } = visitor;
    const all = await controlsOn(
      page,
      [...this.people.values()].flatMap(({ names }) => names),
    );
    const allowed = all.filter(
      ({ label, about }) => !NEVER_PRESSED.test(label) && (about.length > 0 || !ONLY_FOR_A_GUEST.test(label)),
    );
    const aboutGuests = allowed.filter(({ about }) => about.length > 0);
    const control = dice.pick(dice.chance(0.5) && aboutGuests.length > 0 ? aboutGuests : allowed);
    const [twice, types, text] = [dice.chance(0.3), dice.chance(0.6), dice.name()];
    if (!control) return NOBODY;
    const where = new URL(page.url()).pathname.replaceAll(/[\da-f-]{36}/g, '…');
    this.trail.push(
      `${visitor.name} ${twice ? 'double-clicks' : 'presses'} "${control.label}" [${control.about.join(', ')}] on ${where}`,
    );
    const aim = this.aimOf(control, page.url());
    await visitor.press(control, twice);
    if (types && ['input', 'textarea', 'gridcell'].includes(control.role)) {
      await page.keyboard.type(`${text}\n`);
    }
    return aim;
  }

  private aimOf({ label, role, names, about }: Control, url: string): Aim {
    const isAmong = (given: string[], id: string) => this.people.get(id)!.names.some((name) => given.includes(name));
    return (personId, { kind }) => {
      const { guestId, names: own } = this.people.get(personId)!;
      if (/undo|redo/i.test(label) && this.changed.has(personId)) return true;
      // A button that names nobody is about a selection or a whole screen.
      if (about.length === 0) return !WAYS_TO_GO.has(role) && (!url.includes('/party/') || url.includes(guestId));
      this.checked++;
      if (kind === 'attendance' && names.length > 0 && own.length > 0) return isAmong(names, personId);
      return isAmong(about, personId) || isAmong(about, guestId);
    };
  }

  /** A device's outbox tells what it changed even while it is offline. What the server changed for it is in the log. */
  private async checkChanges(visitor: Visitor, aim: Aim): Promise<void> {
    const isFromAnOutbox = ({ deviceOpId }: Operation) =>
      this.ground.visitors.some(({ saved }) => saved.has(deviceOpId));
    const byServer = (await this.ground.log()).filter((each) => !isFromAnOutbox(each));
    for (const operation of [...visitor.saved.values(), ...byServer]) {
      if (this.seen.has(operation.deviceOpId)) continue;
      this.seen.add(operation.deviceOpId);
      const newName = 'changes' in operation ? Reflect.get(operation.changes, 'name') : Reflect.get(operation, 'name');
      for (const id of peopleNamedBy(operation).filter((each) => this.people.has(each))) {
        const { names } = this.people.get(id)!;
        if (!aim(id, operation))
          throw new Error(`Someone else was changed: ${names[0] ?? 'a seat'}, by ${operation.kind}`);
        this.changed.add(id);
        if (newName) names.push(newName);
      }
    }
  }

  /** All that was saved gets there, and the parties that no step was about are as they were. */
  private async checkServer(before: Party[]): Promise<void> {
    const { ground } = this;
    const saved = ground.visitors.flatMap((visitor) => [...visitor.saved.keys()]);
    await expect
      .poll(async () => (await ground.log()).map(({ deviceOpId }) => deviceOpId))
      .toEqual(expect.arrayContaining(saved));
    const untouched = before.filter((party) => !everyoneIn(party).some(({ id }) => this.changed.has(id)));
    expect(await ground.guests()).toEqual(expect.arrayContaining(untouched));
  }
}
