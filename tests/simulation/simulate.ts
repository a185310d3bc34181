import type { EventChanges, Operation } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import type { Database } from '../../apps/server/src/base/database/database';
import { BackOffice } from './back-office';
import { randomWork } from './random-work';
import { verdict, type Seat } from './verdict';
import type { Device } from './world/device';
import { Dice } from './world/dice';
import { VenueLaptop } from './world/laptop';
import type { VirtualServer } from './world/virtual-server';
import { noFaults } from './world/wire';
import { HOUR, MINUTE, World } from './world/world';

const DEVICES = 8;
const PRODUCERS = 2;
/** Few enough that doors often meet on one person. */
const PEOPLE = 24;
const STEPS = 200;
const CLIENT_STEPS = 50;
const LONGEST_STEP_MS = 1200;
/** The longest delay on the wire, then the longest wait before a retry. */
const HEALING_MS = 90_000;
/** Long enough for a laptop and its home to catch up. */
const EXCHANGE_MS = 6000;

/** One event night made from a seed: random work under random faults, then healing, then the verdict. */
class Night {
  /** The producers come first. The last two are a second tab at a door, and the client. */
  private readonly seats: Seat[] = [];
  private readonly office: BackOffice;
  private readonly madeBeforeRestore = new Set<Operation>();
  private isClientOpen = true;

  constructor(
    private readonly world: World,
    /** With one, every other door uses it in place of home. */
    private readonly laptop?: VenueLaptop,
  ) {
    this.office = new BackOffice(world);
  }

  async run() {
    const { world, laptop, seats, office } = this;
    const { timeline, dice } = world;
    await this.openDoors();
    const clientId = seats.at(-1)!.app.event.user.id;
    for (let step = 0; step < STEPS; step++) {
      if (step >= CLIENT_STEPS && this.isClientOpen && world.server.hub) await this.closeClientsLink();
      const seat = dice.pick(dice.chance(0.35) ? seats.slice(0, PRODUCERS) : seats)!;
      const roll = dice.next();
      if (roll < 0.75) this.work(this.isClientOpen && roll < 0.15 ? seats.at(-1)! : seat);
      else
        await (roll < 0.93 ? this.troubleDevice(seat) : roll < 0.98 ? this.troubleServer(world.server) : office.work());
      if (laptop && dice.chance(0.06)) await this.troubleLaptop(laptop);
      await timeline.pass(dice.chance(0.4) ? dice.below(8) : dice.below(LONGEST_STEP_MS));
    }
    if (world.server.hub && dice.chance(0.3)) await this.revokeDoorLink();
    await this.heal();
    const { devices, madeBeforeRestore } = this;
    return verdict({
      world,
      laptop,
      seats,
      devices,
      office,
      clientId,
      madeBeforeRestore,
      reopenOffline: () => this.reopenOffline(),
    });
  }

  private work(seat: Seat): void {
    const done = this.devices.flatMap(({ saved }) => saved);
    void seat.app.submit(randomWork(seat.app, this.world.dice, done, seat === this.seats[0]));
  }

  /** What the client added is never sent again, so the night's first backup is made after it. */
  private async closeClientsLink(): Promise<void> {
    await this.editEvent({ clientClosesAt: this.world.timeline.now });
    await this.world.server.backUp();
    this.isClientOpen = false;
  }

  private async editEvent(changes: EventChanges): Promise<void> {
    const { dice, timeline } = this.world;
    const operations = [{ kind: 'event.edit', deviceOpId: dice.id(), at: timeline.now, changes }];
    await this.world.ask('POST', '/operations', { operations });
    await timeline.settle();
  }

  private async revokeDoorLink(): Promise<void> {
    await this.world.ask('DELETE', '/links/door');
    await this.world.timeline.settle();
    for (const seat of this.seats.slice(PRODUCERS, -1)) seat.isRevoked = true;
  }

  private async reopenOffline(): Promise<void> {
    for (const { wire } of this.devices) wire.state = 'offline';
    for (const seat of this.seats) await this.restart(seat);
  }

  private get devices(): Device[] {
    return [...new Set(this.seats.map(({ device }) => device))];
  }

  private async openDoors(): Promise<void> {
    const { world, laptop } = this;
    const { timeline, dice } = world;
    const laptopOf = (index: number) => (index % 2 === 1 ? laptop : undefined);
    await this.editEvent({ startsAt: timeline.now + 3 * HOUR });
    const grants = [];
    for (let index = 0; index < DEVICES; index++) {
      const name = `Staff ${index}`;
      const atVenue = await laptopOf(index)?.join(index < PRODUCERS ? 'producer' : 'door', name);
      grants.push(
        atVenue ??
          (await (index < PRODUCERS
            ? world.signIn(await world.hire(name, 'producer'))
            : world.joinByLink('door', name))),
      );
    }
    grants.push(await world.joinByLink('client'));
    // The tokens run out in mid-rush.
    timeline.skip(HOUR - MINUTE / 2);
    const severity = dice.next() * 0.2;
    const faults = { lostRequest: severity, lostReply: severity, duplicate: severity, longDelay: severity / 5 };
    if (laptop) laptop.uplink.faults = { ...faults, brokenSocket: 0 };
    await laptop?.server.backUp();
    for (const [index, grant] of grants.entries()) {
      const device = world.newDevice(laptopOf(index)?.server);
      device.wire.faults = { ...faults, brokenSocket: severity / 10 };
      device.clockError = dice.pick([0, 0, HOUR, -HOUR, 3000])!;
      this.seats.push({ device, app: await device.launch(grant) });
    }
    const { device } = this.seats.at(-2)!;
    this.seats.splice(-1, 0, { device, app: await device.launch() });
    await timeline.pass(1000);
  }

  private async troubleDevice(seat: Seat): Promise<void> {
    const { device, app } = seat;
    const { dice, timeline } = this.world;
    const forAWhile = (undo: () => unknown) => timeline.after(dice.below(25_000), undo);
    const reopenTabs = () =>
      this.seats.forEach((each) => each.app.isSignedIn && each.app.state.shiftEnded && each.app.show());
    const troubles = [
      () => ((device.wire.state = 'offline'), forAWhile(() => device.wire.reconnect())),
      () => ((device.wire.state = 'silent'), forAWhile(() => (device.wire.state = 'up'))),
      () => ((device.wire.streamsBlocked = true), forAWhile(() => (device.wire.streamsBlocked = false))),
      () => ((device.disk.full = true), forAWhile(() => (device.disk.full = false))),
      () => (device.clockError = dice.below(2 * HOUR) - HOUR),
      () => seat !== this.seats.at(-1) && void app.event.endShift().then(() => forAWhile(reopenTabs)),
      () => this.restart(seat),
      () => this.restart(seat),
    ];
    await dice.pick(troubles)!();
  }

  private async troubleLaptop({ server, uplink }: VenueLaptop): Promise<void> {
    const { dice, timeline } = this.world;
    if (dice.chance(0.6)) return this.troubleServer(server);
    uplink.state = dice.pick(['offline', 'silent'] as const)!;
    timeline.after(dice.below(30_000), () => uplink.reconnect());
  }

  private async troubleServer(server: VirtualServer): Promise<void> {
    const { dice, timeline } = this.world;
    const roll = dice.next();
    if (roll < 0.2) return server.backUp();
    if (roll < 0.6 && !this.isClientOpen) {
      await server.restore();
      const own = this.devices.filter(({ wire }) => wire.server === server);
      for (const operation of own.flatMap(({ saved }) => saved)) this.madeBeforeRestore.add(operation);
    } else await server.stop();
    timeline.after(dice.below(dice.chance(0.5) ? 100 : 6000), () => server.start());
  }

  private async restart(seat: Seat): Promise<void> {
    seat.app.kill();
    seat.app = await seat.device.launch();
  }

  private async heal(): Promise<void> {
    for (const { wire } of this.devices) wire.faults = noFaults;
    const { world, laptop } = this;
    if (laptop) laptop.uplink.faults = noFaults;
    await world.timeline.pass(HEALING_MS);
    // One door's hand-in may wait for a walk-in in another's, so the producer accepts until nothing more applies.
    let rounds = 0;
    for (; await this.acceptHandIns(); rounds++) if (laptop) await world.timeline.pass(EXCHANGE_MS);
    if (rounds > 0) await world.timeline.pass(HEALING_MS);
  }

  private async acceptHandIns(): Promise<boolean> {
    let decided = 0;
    for (const side of this.laptop ? [this.world, this.laptop] : [this.world]) {
      for (const { userId, upTo } of (await side.ask('GET', '/hand-ins')).handIns) {
        const { applied, refused } = await side.ask('POST', `/hand-ins/${userId}`, { decision: 'accept', upTo });
        decided += applied + refused;
      }
    }
    return decided > 0;
  }
}

/** Plays one night, on two servers if given two databases. `broken` in the result names whatever was lost, doubled or left different. */
export async function simulate(database: Database, seed: number, laptopDatabase?: Database) {
  const names = new Dice(-seed);
  const renamed = (person) => ({ ...person, name: person.name && names.name() });
  const guests = generateGuests(PEOPLE, seed).map((party) => ({
    ...renamed(party),
    companions: party.companions.map(renamed),
  }));
  const world = await World.create(database, seed, guests);
  const laptop = laptopDatabase && (await VenueLaptop.carry(world, laptopDatabase));
  try {
    return await new Night(world, laptop).run();
  } finally {
    await laptop?.server.close();
    await world.server.close();
  }
}
