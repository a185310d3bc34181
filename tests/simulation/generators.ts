import {
  checkInIntents,
  checkOutIntents,
  closeStatementIntents,
  deleteFieldIntents,
  deleteIntents,
  doorQuestions,
  editIntents,
  everyoneIn,
  isListed,
  letInAnywayIntents,
  listedIn,
  onePersonIntents,
  paperMarkIntents,
  presenceOf,
  reinstateIntents,
  restoreIntents,
  twoPeopleIntents,
  undoIntents,
  walkInCompanionIntents,
  walkInIntents,
  withdrawWalkInIntents,
  type EventList,
  type Intent,
  type Party,
  type Person,
  type PersonChanges,
  type Role,
} from '@guestlist/domain';
import { roomOf } from '@guestlist/domain/room';
import type { Dice } from './world/dice';

/** What a user has before them when they act. */
export interface Scene {
  /** The list at the occasion on their screen. What a generator makes is sent to that occasion. */
  list: EventList;
  party: Party;
  /** One of `party`, and not deleted. */
  person: Person;
  role: Role;
  userId: string;
  version: number;
  dice: Dice;
  /** What History's Undo would do for a line of this kind, whoever made it. */
  undoOf: (kind: Intent['kind']) => Intent[];
}

/** Empty if the scene gives no chance to. */
type Generator = (scene: Scene) => Intent[];

function withOne<Item>(dice: Dice, items: readonly Item[] | undefined, make: (item: Item) => Intent[]): Intent[] {
  const item = dice.pick(items ?? []);
  return item ? make(item) : [];
}

const everyone = (list: EventList) => [...list.parties()].flatMap(everyoneIn).sort((a, b) => (a.id < b.id ? -1 : 1));

function originOf({ role, dice }: Scene) {
  if (role === 'client') return 'client';
  return role === 'producer' && dice.chance(0.7) ? 'list' : 'walk_in';
}

function attendance({ list, party, person, role, dice }: Scene): Intent[] {
  const unnamed = everyone(list).filter((each) => isListed(each) && !each.name);
  const admit = (each: Person) =>
    presenceOf(each).status === 'present' ? letInAnywayIntents(each) : checkInIntents([each]);
  return dice.pick([
    () => checkInIntents([person]),
    () => checkInIntents(listedIn(party)),
    () => admit(person),
    () => withOne(dice, unnamed.slice(0, 2), admit),
    () => checkOutIntents([person]),
    () => undoIntents(person),
    () => (role === 'producer' ? paperMarkIntents : checkInIntents)([person]),
  ])!();
}

function changesOf({ list, party, role, dice }: Scene): PersonChanges {
  const field = dice.pick(list.setup.fields);
  const anyones = [{ name: dice.name() }, { table: String(dice.below(9) + 1) }, { band: 'child' as const }];
  const values = field ? [{ values: { [field.id]: String(dice.below(9)) } }] : [];
  const producers = [
    { rsvp: 'declined' as const },
    { waiting: !party.waiting },
    { charge: 'staff' as const },
    { hostId: dice.pick(list.setup.hosts ?? [])?.id ?? null },
  ];
  return dice.pick<PersonChanges>([...anyones, ...values, ...(role === 'producer' ? producers : [])])!;
}

/** One for every kind of operation. `simulation.test.ts` fails for a kind that has none, or that is never applied. */
export const generators: Record<Intent['kind'], Generator> = {
  attendance,
  'party.add'(scene) {
    const { dice } = scene;
    const origin = originOf(scene);
    const party = { id: dice.id(), name: dice.name(), companions: dice.chance(0.5) ? [{ id: dice.id() }] : [] };
    if (origin === 'walk_in') return walkInIntents(party);
    return [{ kind: 'party.add', party: { ...party, ...(dice.chance(0.3) && { waiting: true }) }, origin }];
  },
  'companion.add'(scene) {
    const { party, dice } = scene;
    const [origin, companion] = [originOf(scene), { id: dice.id(), name: dice.name() }] as const;
    if (origin === 'walk_in') return walkInCompanionIntents(party.id, companion);
    return [{ kind: 'companion.add', guestId: party.id, companion, origin }];
  },
  'people.edit': (scene) => editIntents([scene.person.id], changesOf(scene), scene.version),
  'rsvp.record': ({ party, dice }) => [
    {
      kind: 'rsvp.record',
      personIds: listedIn(party).map(({ id }) => id),
      rsvp: dice.pick(['sent', 'confirmed', 'declined'] as const)!,
      ...(dice.chance(0.3) && { rehearsal: true }),
    },
  ],
  'people.delete': ({ list, party, person, role, userId }) =>
    role === 'receptionist' ? withdrawWalkInIntents(party, person, userId) : deleteIntents(list, [person.id]),
  'people.restore': ({ list, dice }) =>
    withOne(
      dice,
      everyone(list).filter(({ deletedAt, revivedAt }) => deletedAt ?? revivedAt),
      ({ id }) => restoreIntents([id]),
    ),
  'people.merge': ({ list, party, person, dice }) =>
    withOne(dice, everyone(list).filter(isListed), (other) => [
      dice.chance(0.5)
        ? { kind: 'people.merge', keptId: other.id, mergedId: person.id }
        : { kind: 'people.merge', keptId: list.partyOf(other.id)!.id, mergedId: party.id },
    ]),
  'people.unmerge': ({ undoOf }) => undoOf('people.merge'),
  'people.substitute': ({ person, dice }) =>
    dice.chance(0.5)
      ? [{ kind: 'people.substitute', personId: person.id, name: dice.name() }]
      : [
          { kind: 'people.substitute', personId: person.id, name: dice.name(), atDoor: true },
          ...checkInIntents([person]),
        ],
  'people.reinstate': ({ list, dice }) =>
    withOne(
      dice,
      everyone(list).filter(({ inPlaceOf }) => inPlaceOf),
      reinstateIntents,
    ),
  'seat.name': ({ person, dice }) =>
    person.name ? [] : [{ kind: 'seat.name', personId: person.id, name: dice.name() }],
  'seat.settle': ({ list, dice }) =>
    withOne(
      dice,
      doorQuestions(list).filter((each) => each.kind === 'disputed_seat'),
      (question) => (dice.chance(0.6) ? twoPeopleIntents([question], dice.id) : onePersonIntents([question])),
    ),
  'seat.unsettle': ({ undoOf }) => undoOf('seat.settle'),
  'look-alike.dismiss': ({ party, person }) => [
    { kind: 'look-alike.dismiss', walkInId: person.id, otherIds: [party.id] },
  ],

  'event.edit': ({ dice }) => [{ kind: 'event.edit', changes: { venue: `Salão ${dice.below(9)}` } }],
  'field.add': ({ dice }) => [
    { kind: 'field.add', field: { id: dice.id(), label: `Campo ${dice.below(9)}`, kind: 'text', options: [] } },
  ],
  'field.edit': ({ list, dice }) =>
    withOne(dice, list.setup.fields, (field) => [
      { kind: 'field.edit', fieldId: field.id, changes: { private: !field.private } },
    ]),
  'field.delete': ({ list, dice, version }) =>
    withOne(dice, list.setup.fields, ({ id }) => deleteFieldIntents(list, id, version)),
  'tables.edit': ({ dice }) => [
    {
      kind: 'tables.edit',
      set: [{ label: String(dice.below(9) + 1), capacity: 8 }],
      remove: [String(dice.below(9) + 1)],
    },
  ],
  'plan.lay-out': ({ list }) => [{ kind: 'plan.lay-out', spots: roomOf(list).tables.map(({ spot }) => spot) }],
  'plan.edit'({ dice, undoOf }) {
    const spots = [{ label: String(dice.below(9) + 1), x: dice.below(3000), y: 0, turn: dice.below(360) }];
    return dice.chance(0.2) ? undoOf('plan.edit') : [{ kind: 'plan.edit', spots }];
  },
  'pair.set': ({ list, person, dice }) =>
    withOne(dice, everyone(list), (other) => [
      { kind: 'pair.set', personIds: [person.id, other.id], rule: dice.chance(0.5) ? 'together' : 'apart' },
    ]),

  'contract.edit'({ list, dice }) {
    const prices = { currency: 'BRL', headCents: 15_000, extraCents: 18_000, staffCents: 5000 } as const;
    return [
      { kind: 'contract.edit', contract: { ...(!list.setup.billing?.contract && prices), heads: dice.below(40) } },
    ];
  },
  'adjustment.add': ({ dice }) => [
    {
      kind: 'adjustment.add',
      adjustment: { id: dice.id(), kind: 'deposit', cents: dice.below(9000), reason: 'Sinal' },
    },
  ],
  'adjustment.remove': ({ list, dice }) =>
    withOne(dice, list.setup.billing?.adjustments, ({ id }) => [{ kind: 'adjustment.remove', adjustmentId: id }]),
  'statement.close': ({ list, version }) => closeStatementIntents(list, version),
  'statement.reopen': ({ list }) => (list.setup.billing?.closed ? [{ kind: 'statement.reopen' }] : []),

  'host.add': ({ dice }) => [{ kind: 'host.add', host: { id: dice.id(), name: dice.name() } }],
  'host.edit': ({ list, dice }) =>
    withOne(dice, list.setup.hosts, ({ id, seesArrivals }) => [
      { kind: 'host.edit', hostId: id, changes: { quota: dice.below(9), seesArrivals: !seesArrivals } },
    ]),
  'host.delete': ({ list, dice }) => withOne(dice, list.setup.hosts, ({ id }) => [{ kind: 'host.delete', hostId: id }]),
  'host.restore': ({ list, dice }) =>
    withOne(
      dice,
      list.setup.hosts?.filter(({ deleted }) => deleted),
      ({ id }) => [{ kind: 'host.restore', hostId: id }],
    ),

  'occasion.add': ({ list, dice }) => [
    {
      kind: 'occasion.add',
      occasion: { id: dice.id(), name: 'Jantar', startsAt: list.setup.startsAt, everyone: dice.chance(0.5) },
    },
  ],
  'occasion.edit': ({ list, dice }) =>
    withOne(dice, list.setup.occasions, ({ id, everyone, informationOnly }) => [
      {
        kind: 'occasion.edit',
        occasionId: id,
        changes: dice.chance(0.6) ? { everyone: !everyone } : { informationOnly: !informationOnly },
      },
    ]),
  'occasion.delete': ({ list, dice }) =>
    withOne(dice, list.setup.occasions, ({ id }) => [{ kind: 'occasion.delete', occasionId: id }]),
  'occasion.restore': ({ list, dice }) =>
    withOne(
      dice,
      list.setup.occasions?.filter(({ deleted }) => deleted),
      ({ id }) => [{ kind: 'occasion.restore', occasionId: id }],
    ),
  'occasion.invite': ({ person }) => [
    { kind: 'occasion.invite', personIds: [person.id], invited: person.invited === false },
  ],
};
