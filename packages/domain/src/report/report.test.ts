import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EventList } from '../list/event-list';
import { everyoneIn } from '../model/party';
import { visibilityFor } from '../model/visibility';
import { tablesOf } from '../list/table-usage';
import * as intents from '../operations/intents';
import { generateGuests, ListBench, producer, receptionist } from '../testing';
import {
  catererSheetOf,
  centsText,
  closeStatementIntents,
  doorListOf,
  caveatsOf,
  doubtsIn,
  eventClock,
  figuresOf,
  headsOf,
  linesOf,
  parseCents,
  reportOf,
  statementOf,
  tableListOf,
} from '.';

const beto = { id: 'beto', displayName: 'Beto', role: 'receptionist' } as const;
const contract = { heads: 5, currency: 'BRL', headCents: 18_000, extraCents: 25_001, staffCents: 6_000 } as const;
/** The event starts at 19:00 in São Paulo. Hours past 24 are the next day's. */
const at = (hour: number, minute: number) => Date.UTC(2030, 2, 9, hour + 3, minute);
const names = (lines: readonly { name?: string }[]) => lines.map(({ name }) => name);

/**
 * Who came, worked out separately:
 *
 *   19:05 Álvaro (full, by Beto, synced late)  19:10 Bia (half) and Caio (free)   19:20 Érica (full, had declined)
 *   19:50 Davi (full, deleted after)           20:00 Foto (supplier)              00:20 Otto (full) + seat (half), walk-ins
 *   paper Zé (full)                            Ana confirmed and was tapped by mistake. Hugo never answered.
 *
 * 5 full + 2 half = 6 heads, 1 over the 5 contracted.
 * 5 x 180.00 + 1 x 250.01 + 1 x 60.00 - 500.00 deposit + 30.00 breakage = 740.01.
 */
function smallNight() {
  const bench = new ListBench();
  const { list } = bench;
  const now = (id: string) => list.person(id)!;
  const diet = bench.newId();
  bench.apply([
    { kind: 'field.add', field: { id: diet, label: 'Diet', kind: 'choice', options: ['Vegan', 'Kosher'] } },
  ]);
  const alvaro = bench.add('Álvaro', { table: '2', group: 'Bride', rsvp: 'confirmed', vip: true }, [
    { name: 'Bia', band: 'child', rsvp: 'confirmed', values: { [diet]: 'Vegan' } },
    { name: 'Caio', band: 'infant' },
  ]);
  const ze = bench.add('Zé', { table: '10', group: 'Groom', rsvp: 'confirmed' });
  const erica = bench.add('Érica', { table: '10', group: 'Groom', rsvp: 'declined', values: { [diet]: 'Kosher' } });
  const ana = bench.add('Ana', { table: 'Mesa 2', group: 'bride', rsvp: 'confirmed', values: { [diet]: 'Vegan' } });
  const davi = bench.add('Davi', { table: '10' });
  const foto = bench.add('Foto', { charge: 'staff' });
  bench.add('Hugo', { table: '10', rsvp: 'sent', values: { [diet]: 'Vegan' } });

  bench.now = at(25, 0);
  bench.apply(intents.checkInIntents(everyoneIn(alvaro)), receptionist, at(19, 10));
  bench.apply(intents.checkInIntents([alvaro]), beto, at(19, 5));
  bench.apply(intents.checkInIntents([erica, ana]), receptionist, at(19, 20));
  bench.apply(intents.undoIntents(now(ana.id)), receptionist, at(19, 21));
  bench.apply(intents.checkInIntents([davi]), beto, at(19, 50));
  bench.apply(intents.checkInIntents([foto]), beto, at(20, 0));
  bench.apply(intents.checkOutIntents([now(erica.id)]), beto, at(21, 0));
  bench.apply(intents.checkInIntents([now(erica.id)]), beto, at(21, 30));
  const otto = { id: bench.newId(), name: 'Otto', authorisedBy: 'The bride' };
  const companions = [{ id: bench.newId(), band: 'child' as const }];
  bench.apply(intents.walkInIntents({ ...otto, companions }), receptionist, at(24, 20));
  bench.apply(intents.deleteIntents(list, [davi.id]));
  bench.apply(intents.paperMarkIntents([ze]));
  bench.apply([
    { kind: 'contract.edit', contract },
    { kind: 'adjustment.add', adjustment: { id: bench.newId(), kind: 'deposit', cents: 50_000, reason: 'Pix' } },
    { kind: 'adjustment.add', adjustment: { id: bench.newId(), kind: 'surcharge', cents: 3_000, reason: 'Glass' } },
  ]);
  return { bench, list, diet, now, ana, alvaro };
}

describe('a small night, worked out separately', () => {
  test('counts who came, whatever became of them', () => {
    const report = reportOf(smallNight().list, { started: true });
    expect(report).toMatchObject({
      attended: 9,
      walkIns: 2,
      deleted: 1,
      onPaper: 1,
      noShows: 1,
      absent: 2,
      cameAfterDeclining: 1,
    });
    expect(report.people.map(({ name, servedBy }) => `${name} ${servedBy}`)).toEqual(
      'Álvaro Beto,Bia Rita,Caio Rita,Davi Beto,Érica Rita,Foto Beto,Otto Rita,undefined Rita,Zé Paula'.split(','),
    );
    expect(names(report.people.filter(({ deleted }) => deleted))).toEqual(['Davi']);
    expect(names(report.missing)).toEqual(['Ana']);
    expect(names(report.absentees)).toEqual(['Ana', 'Hugo']);
    const fallen = report.log.filter(({ effect }) => effect && effect !== 'stands');
    expect(fallen.map(({ name, effect }) => `${name} ${effect}`)).toEqual(['Álvaro duplicate', 'Ana undone']);
  });

  test('calls nobody a no-show before the start, though the door opened early', () => {
    const early = reportOf(smallNight().list, { started: false });
    expect(early).toMatchObject({ noShows: 0, missing: [], absent: 2 });
    expect(early.byTable.map(({ noShows }) => noShows)).toEqual([0, 0, 0]);
  });

  test('a contract of 0 heads never runs out', () => {
    const { bench, list } = smallNight();
    bench.apply([{ kind: 'contract.edit', contract: { ...contract, heads: 0 } }]);
    expect(headsOf(list)).toMatchObject({ used: 6, contracted: undefined, runOut: false });
    expect(statementOf(list)!.bill.extrasCents).toBe(6 * 25_001);
  });

  test('breaks it down by table, group, field and staff', () => {
    const report = reportOf(smallNight().list, { started: true });
    const brief = (shares: typeof report.byTable) => shares.map((share) => Object.values(share).join(' '));
    expect(brief(report.byTable)).toEqual(['2 4 3 0 1 1', '10 4 3 0 0 1', ' 3 3 2 0 0']);
    expect(brief(report.byGroup)).toEqual(['Bride 4 3 0 1 1', 'Groom 2 2 0 0 0', ' 5 4 2 0 1']);
    expect(brief(report.byField[0]!.shares)).toEqual(['Kosher 1 1 0 0 0', 'Vegan 3 1 0 1 2', ' 7 7 2 0 0']);
    expect(report.byStaff).toEqual([
      { name: 'Rita', served: 5, registered: 2 },
      { name: 'Beto', served: 3, registered: 0 },
      { name: 'Paula', served: 1, registered: 0 },
    ]);
  });

  test('draws the curve at door time, without paper marks or returns', () => {
    const { list } = smallNight();
    const { curve, latest } = figuresOf(list);
    expect(curve.map(({ start, arrivals }) => `${eventClock(start, list.setup)} ${arrivals}`)).toEqual([
      '19:00 3',
      '19:15 1',
      '19:30 0',
      '19:45 1',
      '20:00 1',
      '20:15 0',
      '00:15 (+1) 2',
    ]);
    expect(latest).toHaveLength(8);
    expect(latest.at(-1)).toMatchObject({ name: 'Álvaro', arrivedAt: at(19, 5) });
  });

  test("bills everyone who came, by the producer's rule", () => {
    const { bench, list } = smallNight();
    const { bill, walkIns } = statementOf(list)!;
    expect(bill).toMatchObject({ people: { full: 5, half: 2, free: 1, staff: 1 }, extraHeads: 1, dueCents: 74_001 });
    expect(walkIns.map(({ servedBy, authorisedBy }) => `${servedBy}, ${authorisedBy}`)).toEqual([
      'Rita, The bride',
      'Rita, The bride',
    ]);
    // Caio becomes a half: 1.5 extras at 250.01 are 375.015.
    const chargeRule = { adult: 'full', teen: 'full', child: 'half', infant: 'half' } as const;
    bench.apply([{ kind: 'event.edit', changes: { chargeRule } }]);
    expect(statementOf(list)!.bill).toMatchObject({ extrasCents: 37_502, dueCents: 86_502 });
    bench.apply([{ kind: 'contract.edit', contract: { ...contract, heads: 10 } }]);
    expect(statementOf(list)!.bill).toMatchObject({ extraHeads: 0, dueCents: 139_000 });
  });

  test('freezes what the producer saw, and shows the rest as an amendment', () => {
    const { bench, list, now, ana } = smallNight();
    const closing = closeStatementIntents(list, bench.version);
    // Both were let in before the closing, and one synced before it did, but the producer saw neither.
    bench.apply(intents.checkInIntents([now(ana.id)]), beto, at(22, 0));
    bench.apply(closing);
    bench.apply(intents.walkInIntents({ id: bench.newId(), name: 'Ivo', companions: [] }), beto, at(23, 0));
    const { bill, walkIns, amendment } = statementOf(list)!;
    expect([bill.dueCents, walkIns.length]).toEqual([74_001, 2]);
    expect(names(amendment!.people)).toEqual(['Ana', 'Ivo']);
    expect([amendment!.differenceCents, amendment!.bill.dueCents]).toEqual([50_002, 124_003]);
    expect(bench.apply(closing)).toEqual([{ status: 'refused', refusal: { code: 'statement_closed' } }]);
    bench.apply([{ kind: 'statement.reopen' }]);
    expect(statementOf(list)).toEqual({ bill: amendment!.bill, walkIns: linesOf(list, 'walkIns') });
  });

  test('keeps the walk-ins that it closed with, though one is undone, recharged or merged since', () => {
    const { bench, list, now, ana } = smallNight();
    bench.apply(intents.walkInIntents({ id: bench.newId(), name: 'Ivo', companions: [] }), beto);
    bench.apply(closeStatementIntents(list, bench.version));
    const printed = () =>
      statementOf(list)!.walkIns.map(({ id, charge, arrivedAt, servedBy }) => [id, charge, arrivedAt, servedBy]);
    const atClosing = printed();
    const [undone, recharged, merged] = statementOf(list)!.walkIns.map(({ id }) => id);
    bench.apply([
      ...intents.undoIntents(now(undone!)),
      ...intents.editIntents([recharged!], { charge: 'free' }, bench.version),
      { kind: 'people.merge', keptId: ana.id, mergedId: merged! },
    ]);
    expect(linesOf(list, 'walkIns')).toMatchObject([{ id: recharged, charge: 'free' }]);
    expect(printed()).toEqual(atClosing);
    expect(statementOf(list)!.amendment!.differenceCents).toBeLessThan(0);
  });

  test("does not amend for the closer's own check-ins that were still waiting to sync", () => {
    const { bench, list, now, ana } = smallNight();
    const confirmedVersion = bench.version;
    bench.apply(intents.checkInIntents([now(ana.id)]), producer);
    bench.apply(closeStatementIntents(list, confirmedVersion));
    expect(statementOf(list)).toMatchObject({ bill: { dueCents: 99_002 }, amendment: undefined });
  });

  test('shows the door the heads and no money, and the client neither', () => {
    const { bench, list } = smallNight();
    bench.apply(closeStatementIntents(list, bench.version));
    const door = new EventList(visibilityFor({ role: 'receptionist' }, list.setup).setup);
    door.put(new Map([...list.parties()].map((party) => [party.id, party])));
    expect(headsOf(door)).toMatchObject({ used: 6, contracted: 5, runOut: true });
    expect(JSON.stringify(door.setup)).not.toMatch(/cents|billing|Pix/i);
    expect(JSON.stringify(visibilityFor({ role: 'client' }, list.setup).setup)).not.toMatch(
      /cents|billing|Pix|contracted/i,
    );
    expect(bench.apply([{ kind: 'contract.edit', contract }], receptionist)[0]).toMatchObject({ status: 'refused' });
  });

  test('is provisional until a look-alike walk-in is ruled on', () => {
    const { bench, list } = smallNight();
    const invited = bench.add('Marina Costa');
    const walkInId = bench.newId();
    bench.apply(intents.walkInIntents({ id: walkInId, name: 'Marina Costa', companions: [] }), beto);
    const caveats = () => caveatsOf({ devices: [], handIns: [] }, doubtsIn(list));
    expect(caveats()).toEqual([{ kind: 'look_alikes', count: 1 }]);
    bench.apply([{ kind: 'look-alike.dismiss', walkInId, otherIds: [invited.id] }]);
    expect(caveats()).toEqual([]);
  });

  test("lays out the door lists and the caterer's sheet", () => {
    const { list, diet } = smallNight();
    const lines = doorListOf(list).flatMap((section) => section.lines);
    expect(lines.map(({ name = '', under }) => (under ? `+${name}` : name)).join(' ')).toBe(
      'Álvaro +Bia +Caio Ana Bia Caio Érica Foto Hugo Otto + Zé',
    );
    expect(tableListOf(list).map(({ label, items }) => `${label} ${items.length}`)).toEqual([
      '2 4',
      '10 3',
      'undefined 3',
    ]);
    const sheet = catererSheetOf(list, [diet]);
    expect(sheet.confirmed).toEqual({ full: 3, half: 1, free: 0, staff: 0 });
    expect(sheet.pending).toEqual({ full: 1, half: 0, free: 1, staff: 1 });
    const diets = sheet.fields[0]!.tables.flatMap(({ table, shares }) =>
      shares.map(({ value, confirmed, pending }) => [table, value, names(confirmed), names(pending)]),
    );
    expect(diets).toEqual([
      ['2', 'Vegan', ['Ana', 'Bia'], []],
      ['10', 'Vegan', [], ['Hugo']],
    ]);
  });
});

test('figures kept up change by change equal those counted afresh', () => {
  const steps = fc.array(fc.tuple(fc.nat(8), fc.nat(), fc.nat(), fc.nat(300)), { minLength: 30, maxLength: 60 });
  const property = fc.property(steps, (moves) => {
    const bench = new ListBench();
    const { list } = bench;
    bench.addAll(generateGuests(15, 3));
    bench.now = at(26, 0);
    for (const [kind, a, b, minute] of moves) {
      reportOf(list, { started: true });
      tablesOf(list);
      const people = [...list.parties()].flatMap(everyoneIn);
      const [one, other] = [people[a % people.length]!, people[b % people.length]!];
      const options = [
        intents.checkInIntents([one, other]),
        intents.checkOutIntents([one]),
        intents.undoIntents(one),
        intents.paperMarkIntents([one]),
        intents.deleteIntents(list, [one.id]),
        intents.editIntents([one.id], { rsvp: 'confirmed', band: 'child' }, bench.version),
        intents.walkInCompanionIntents(one.id, { id: bench.newId() }),
        [{ kind: 'people.merge' as const, keptId: one.id, mergedId: other.id }],
        intents.editIntents([one.id], { table: String(b % 5) }, bench.version),
      ];
      bench.apply(options[kind]!, producer, at(19, minute));
    }
    const fresh = new EventList(list.setup);
    fresh.put(new Map([...list.parties()].reverse().map((party) => [party.id, party])));
    expect(reportOf(list, { started: true })).toEqual(reportOf(fresh, { started: true }));
    expect(tablesOf(list)).toEqual(tablesOf(fresh));
  });
  fc.assert(property, { seed: 8, numRuns: 25 });
});

test('tells apart the two 01:15s of a night when the clocks go back', () => {
  const event = { startsAt: Date.parse('2030-11-02T20:00:00-04:00'), timeZone: 'America/New_York' };
  expect(eventClock(Date.parse('2030-11-03T01:15:00-04:00'), event)).toBe('01:15 (+1)');
  expect(eventClock(Date.parse('2030-11-03T01:15:00-05:00'), event)).toBe('01:15 (+1, UTC-5)');
});

test('reads money as people type it, and refuses what is unclear', () => {
  const typed = ['180', '180,5', 'R$ 1.234,56', '1,234.56', '1.234', '0.07', '19.99'];
  expect(typed.map(parseCents)).toEqual([18_000, 18_050, 123_456, 123_456, 123_400, 7, 1999]);
  for (const text of ['', '-5', '1.234.56', '0,125', '12,3456', '1e3', '999999999999']) {
    expect(parseCents(text), text).toBeUndefined();
  }
  expect([centsText(7, 'en'), centsText(123_456, 'pt-BR')]).toEqual(['0.07', '1234,56']);
});
