import assert, { AssertionError } from 'node:assert/strict';
import { everyoneIn, type Changes, type Operation, type Party, type Setback } from '@guestlist/domain';
import { sql } from 'kysely';
import { tableNames } from '../../apps/server/src/base/database/own-tables';
import type { BackOffice } from './back-office';
import { standing } from './marks';
import { Recount } from './recount';
import type { App, Device } from './world/device';
import type { VenueLaptop } from './world/laptop';
import type { World } from './world/world';

export interface Seat {
  device: Device;
  app: App;
  /** The link that its user came by was turned off. */
  isRevoked?: boolean;
}

/** A night once its faults have stopped. */
export interface Aftermath {
  world: World;
  laptop?: VenueLaptop;
  seats: Seat[];
  devices: Device[];
  office: BackOffice;
  clientId: string;
  madeBeforeRestore: Set<Operation>;
  reopenOffline(): Promise<void>;
}

const asJson = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));
const byId = <Item extends { id: string }>(items: Iterable<Item>) => [...items].sort((a, b) => (a.id < b.id ? -1 : 1));

/** A restore takes back edits to the list, but nothing that says who exists, who is invited or who came. */
const mustSurviveRestore = ({ kind }: Operation): boolean =>
  /^(attendance|seat\..*|(party|companion|occasion)\.add|occasion\.invite|people\.((un)?merge|substitute|reinstate))$/.test(
    kind,
  );

function entryIdsOf(person: Party['companions'][number]): string[] {
  return [person, ...Object.values(person.occasions ?? {})].flatMap(({ entries = [] }) => entries.map(({ id }) => id));
}

async function gather(night: Aftermath) {
  const { world, seats, office, clientId } = night;
  const { guests, setup } = (await world.ask('GET', '/guests')) as Required<Changes>;
  const operations = world.server.services.db.selectFrom('operations').selectAll();
  const log = await operations.orderBy('version').orderBy('position').execute();
  const applied = log.filter(({ outcome }) => outcome.status === 'applied');
  const views: (Changes | undefined)[] = [];
  for (const { app, device, isRevoked } of seats)
    views.push(isRevoked ? undefined : await world.listAsSeenBy(app.event.user.id, device.wire.server));
  const { heads } = new Recount(office.imported, applied, clientId);
  return { ...night, guests, setup, log, applied, views, heads, counts: await world.ask('GET', '/counts') };
}
type Facts = Awaited<ReturnType<typeof gather>>;

function devicesShowTheServersList({ seats, views, counts }: Facts): void {
  for (const [index, { app }] of seats.entries()) {
    const [{ list, setup, role, counts: shown }, view] = [app.state, views[index]];
    assert.deepEqual(
      asJson({ index, guests: list && byId(list.parties()), setup: list && setup }),
      asJson({ index, guests: view && byId(view.guests), setup: view?.setup }),
    );
    if (view && role !== 'client') assert.deepEqual(shown, counts);
  }
}

/** What must hold, by name. They are checked in this order. */
const promises = {
  'devices come to rest'({ seats }: Facts) {
    for (const [index, { app, isRevoked }] of seats.entries()) {
      const { pending, complete, connection, storageFailed, accessEnded } = app.state;
      const isWell = isRevoked ? accessEnded : complete && connection === 'live' && !storageFailed;
      assert.deepEqual({ index, pending, isWell }, { index, pending: 0, isWell: true });
    }
  },

  'devices agree with the server': devicesShowTheServersList,

  async 'the laptop agrees with home'({ laptop, guests, setup, counts }: Facts) {
    if (!laptop) return;
    const unversioned = (parties: Party[]) => byId(parties).map((party) => ({ ...party, version: 0 }));
    const carried = await laptop.ask('GET', '/guests');
    assert.deepEqual(unversioned(carried.guests), unversioned(guests));
    assert.deepEqual([carried.setup, await laptop.ask('GET', '/counts')], [setup, counts]);
    const { waiting, problem } = (await laptop.ask('GET', '/venue')).onLaptop;
    assert.deepEqual({ waiting, problem }, { waiting: 0, problem: undefined });
  },

  async 'no change is lost in silence'({ laptop, devices, log, madeBeforeRestore, seats }: Facts) {
    const setbacks: Setback[] = laptop ? (await laptop.ask('GET', '/venue')).setbacks : [];
    const venueLog =
      (await laptop?.server.services.db.selectFrom('operations').select(['id', 'outcome']).execute()) ?? [];
    const decided = [...log, ...venueLog.filter(({ outcome }) => outcome.status === 'refused')];
    for (const device of devices) {
      // What is refused of a hand-in is told to the producer who accepts it.
      const hasHandedIn = device.hasHandedIn || seats.some((seat) => seat.device === device && seat.isRevoked);
      for (const operation of device.saved) {
        const status = decided.find(({ id }) => id === operation.deviceOpId)?.outcome.status;
        const isTold = device.noticesShown.has(operation.deviceOpId) || (hasHandedIn && status === 'refused');
        const isTakenBack = madeBeforeRestore.has(operation) && !mustSurviveRestore(operation);
        const isSetback = setbacks.some((each) => each.operation.deviceOpId === operation.deviceOpId);
        assert.ok(status === 'applied' || isTold || isSetback || isTakenBack, JSON.stringify(operation));
      }
    }
  },

  'each check-in is there once'({ devices, guests }: Facts) {
    const saved = devices.flatMap((device) => device.saved).filter(({ kind }) => kind === 'attendance');
    assert.deepEqual(
      guests.flatMap(everyoneIn).flatMap(entryIdsOf).sort(),
      saved.map(({ deviceOpId }) => deviceOpId).sort(),
    );
  },

  'the rows pass the recount'({ guests, heads }: Facts) {
    const rows = guests.flatMap((party) =>
      everyoneIn(party).map((person) => {
        const { id, deletedAt, origin } = person;
        return {
          id,
          guest: party.id,
          deleted: !!deletedAt,
          walkIn: origin === 'walk_in',
          marks: entryIdsOf(person).sort(),
        };
      }),
    );
    const expected = heads.map(({ id, guest, deletedAt, walkIn, marks }) => {
      return { id, guest: guest?.id ?? id, deleted: !!deletedAt, walkIn, marks: marks.map((mark) => mark.id).sort() };
    });
    assert.deepEqual(byId(rows), byId(expected));
  },

  /** Who is invited or waiting is read from the rows. */
  async 'the counters pass the recount'({ world, guests, setup, heads }: Facts) {
    const others = (setup.occasions ?? []).filter(({ deleted, informationOnly }) => !deleted && !informationOnly);
    for (const occasion of [undefined, ...others]) {
      const expected = { total: 0, present: 0, left: 0, notArrived: 0, walkIns: 0 };
      for (const { id, guest, walkIn, marks } of heads.filter(({ deletedAt }) => !deletedAt)) {
        const party = guests.find((each) => each.id === (guest?.id ?? id));
        const person = party && everyoneIn(party).find((each) => each.id === id);
        const chosen = occasion ? person?.occasions?.[occasion.id]?.invited : person?.invited;
        const isInvited = !party?.waiting && (chosen ?? (!occasion || (occasion.everyone && !walkIn)));
        const crossings = standing(marks, occasion?.id ?? '').length;
        if (!isInvited && crossings === 0) continue;
        expected.total++;
        expected[crossings === 0 ? 'notArrived' : crossings % 2 === 1 ? 'present' : 'left']++;
        if (walkIn || !isInvited) expected.walkIns++;
      }
      const { total, present, left, notArrived, walkIns } = await world.ask(
        'GET',
        occasion ? `/counts?occasion=${occasion.id}` : '/counts',
      );
      assert.deepEqual({ total, present, left, notArrived, walkIns }, expected);
    }
  },

  async 'erased names are gone'({ world, laptop, office, seats }: Facts) {
    const names = office.erasedNames.filter((name) => !office.repeatedNames.has(name));
    if (names.length === 0) return;
    // A device that has lost access keeps its own work, and is told of no one person's erasure.
    const stores = seats.flatMap(({ device, isRevoked }) => (isRevoked ? [] : [...device.disk.records]));
    for (const {
      services: { db },
    } of laptop ? [world.server, laptop.server] : [world.server])
      for (const table of await tableNames(db)) {
        stores.push([table, JSON.stringify((await sql`select * from ${sql.id(table)}`.execute(db)).rows)]);
      }
    for (const name of names)
      assert.deepEqual(
        stores.filter(([, text]) => text.includes(name)).map(([where]) => `${name} in ${where}`),
        [],
      );
  },

  async 'devices reopen offline with the same list'(facts: Facts) {
    await facts.reopenOffline();
    devicesShowTheServersList(facts);
    // A full disk may have missed that work was handed in. It is then only handed in again.
    assert.ok(
      facts.seats.every(({ app, isRevoked }) => isRevoked ?? app.state.pending === 0),
      'Landed work is pending',
    );
  },
};
export type PromiseName = keyof typeof promises;

/** The promises that the night broke, each with what was seen, and what the event came to. Any other error is thrown. */
export async function verdict(night: Aftermath) {
  const facts = await gather(night);
  const broken: Partial<Record<PromiseName, string>> = {};
  for (const [name, check] of Object.entries(promises)) {
    try {
      await check(facts);
    } catch (error) {
      if (!(error instanceof AssertionError)) throw error;
      broken[name] = error.message;
    }
  }
  const log = facts.log.map(({ id, operation, version, outcome, receivedAt }) => ({
    id,
    kind: operation.kind,
    version,
    status: outcome.status,
    receivedAt,
  }));
  const { imported, erasedNames } = night.office;
  const revoked = night.seats.filter(({ isRevoked }) => isRevoked).length;
  return { broken, counts: facts.counts, log, imported: imported.length, erased: erasedNames.length, revoked };
}
