import assert from 'node:assert/strict';
import type { Operation } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import type { Database } from '../../apps/server/src/base/database/database';
import { randomWork } from './random-work';
import { verdict } from './verdict';
import type { App, Device } from './world/device';
import { noFaults } from './world/wire';
import { HOUR, MINUTE, World } from './world/world';

const DEVICES = 8;
const PRODUCERS = 2;
/** Few enough that doors often meet on one person. */
const PEOPLE = 24;
const STEPS = 160;
const LONGEST_STEP_MS = 1200;
/** The longest delay on the wire, then the longest wait before a retry. */
const HEALING_MS = 90_000;

interface Seat {
  device: Device;
  app: App;
}

/** One event night made from a seed: random work under random faults, then healing, then the verdict. */
class Night {
  /** The last seat is a second tab on the last device. */
  private readonly seats: Seat[] = [];
  private madeBeforeRestore = new Set<Operation>();

  constructor(private readonly world: World) {}

  async run() {
    const { timeline, dice } = this.world;
    await this.openDoors();
    for (let step = 0; step < STEPS; step++) {
      const seat = dice.pick(this.seats)!;
      if (dice.chance(0.7)) void seat.app.submit(randomWork(seat.app, dice, seat === this.seats[0]));
      else await (dice.chance(0.8) ? this.troubleDevice(seat) : this.troubleServer());
      await timeline.pass(dice.chance(0.4) ? dice.below(8) : dice.below(LONGEST_STEP_MS));
    }
    await this.heal();
    const apps = this.seats.map(({ app }) => app);
    const outcome = await verdict(this.world, apps, this.devices, this.madeBeforeRestore);
    // What is on each disk must be as good as what was in memory.
    for (const { device } of this.seats) device.wire.state = 'offline';
    for (const [index, seat] of this.seats.entries()) {
      await this.restart(seat);
      assert.deepEqual(seat.app.state.counts, outcome.counts, `App ${index} reopens offline with another list`);
    }
    return outcome;
  }

  private get devices(): Device[] {
    return [...new Set(this.seats.map(({ device }) => device))];
  }

  private async openDoors(): Promise<void> {
    const { world } = this;
    const { timeline, dice, server } = world;
    const grants = [];
    for (let index = 0; index < DEVICES; index++) {
      grants.push(await world.signIn(await world.hire(`Staff ${index}`, index < PRODUCERS ? 'producer' : 'door')));
    }
    await server.backUp();
    // The tokens run out in mid-rush.
    timeline.skip(HOUR - MINUTE / 2);
    const severity = dice.next() * 0.2;
    const faults = { lostRequest: severity, lostReply: severity, duplicate: severity, longDelay: severity / 5 };
    for (const grant of grants) {
      const device = world.newDevice();
      device.wire.faults = { ...faults, brokenSocket: severity / 10 };
      device.clockError = dice.pick([0, 0, HOUR, -HOUR, 3000])!;
      this.seats.push({ device, app: await device.launch(grant) });
    }
    const { device } = this.seats.at(-1)!;
    this.seats.push({ device, app: await device.launch() });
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
      () => void app.event.endShift().then(() => forAWhile(reopenTabs)),
      () => this.restart(seat),
      () => this.restart(seat),
    ];
    await dice.pick(troubles)!();
  }

  private async troubleServer(): Promise<void> {
    const { dice, timeline, server } = this.world;
    const roll = dice.next();
    if (roll < 0.3) return server.backUp();
    if (roll < 0.55) {
      await server.restore();
      this.madeBeforeRestore = new Set(this.devices.flatMap(({ saved }) => saved));
    } else await server.stop();
    timeline.after(dice.below(dice.chance(0.5) ? 100 : 6000), () => server.start());
  }

  private async restart(seat: Seat): Promise<void> {
    seat.app.kill();
    seat.app = await seat.device.launch();
  }

  private async heal(): Promise<void> {
    for (const { wire } of this.devices) wire.faults = noFaults;
    const { world } = this;
    await world.timeline.pass(HEALING_MS);
    // Work that was still waiting when its shift ended is held for the producer.
    const { handIns } = await world.ask('GET', '/hand-ins');
    for (const { userId, upTo } of handIns)
      await world.ask('POST', `/hand-ins/${userId}`, { decision: 'accept', upTo });
    if (handIns.length > 0) await world.timeline.pass(HEALING_MS);
  }
}

/** Throws, naming the seed, if anything was lost, doubled or left different. */
export async function simulate(database: Database, seed: number) {
  const world = await World.create(database, seed, generateGuests(PEOPLE, seed));
  try {
    return await new Night(world).run();
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : '';
    throw new Error(`Seed ${seed} failed (npm run simulate -- --from ${seed} --seeds 1): ${reason}`, { cause });
  } finally {
    await world.server.close();
  }
}
