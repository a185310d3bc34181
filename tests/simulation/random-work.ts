import {
  intentsAt,
  listAt,
  listedIn,
  occasionsWithLists,
  reversalOf,
  rules,
  type Intent,
  type Operation,
} from '@guestlist/domain';
import { generators, type Scene } from './generators';
import type { App } from './world/device';
import type { Dice } from './world/dice';

/** How much likelier than any other kind. */
const WEIGHTS: Partial<Record<Intent['kind'], number>> = {
  attendance: 14,
  'people.edit': 4,
  'people.delete': 3,
  'people.merge': 5,
  'people.unmerge': 4,
  'seat.settle': 8,
  'seat.unsettle': 4,
};
const TRIES = 12;

/**
 * Something that the device's user might do, given what their screen shows. `done` is what all devices have done so far.
 * Kinds that nobody has used yet are favoured, so that one short night reaches most of them.
 */
export function randomWork({ state, event }: App, dice: Dice, done: Operation[], settlesSeats: boolean): Intent[] {
  const { list: whole, role, version } = state;
  if (!whole || !role) return [];
  const occasionId = dice.chance(0.3)
    ? dice.pick(occasionsWithLists(whole.setup).filter(({ id }) => id))?.id
    : undefined;
  const list = listAt(whole, occasionId);
  const parties = [...list.parties()].filter((each) => listedIn(each).length > 0);
  const party = dice.pick(parties.sort((a, b) => (a.id < b.id ? -1 : 1)));
  if (!party) return [];
  const undoOf = (kind: Intent['kind']): Intent[] => {
    const lines = done.filter((each) => each.kind === kind);
    const undos = lines.map((operation) => reversalOf(whole, { operation, replaced: [] }, version).intents);
    return dice.pick(undos.filter((intents) => intents.length > 0)) ?? [];
  };
  const scene: Scene = {
    list,
    party,
    person: dice.pick(listedIn(party))!,
    role,
    userId: event.user.id,
    version,
    dice,
    undoOf,
  };

  const kinds = rules
    .filter(({ kind, roles }) => roles.includes(role) && (settlesSeats || kind !== 'seat.settle'))
    .map(({ kind }) => kind);
  const unused = kinds.filter((kind) => !done.some((each) => each.kind === kind));
  const weighted = kinds.flatMap((kind) => Array.from({ length: WEIGHTS[kind] ?? 1 }, () => kind));
  for (let tries = 0; tries < TRIES; tries++) {
    const kind = dice.pick(unused.length > 0 && dice.chance(0.5) ? unused : weighted)!;
    const intents = generators[kind](scene);
    if (intents.length > 0) return kind === 'seat.unsettle' ? intents : intentsAt(occasionId, intents);
  }
  return [];
}
