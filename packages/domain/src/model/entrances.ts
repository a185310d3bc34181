import { limits } from './limits';
import type { Setup } from './setup';

type Named = Pick<Setup, 'entrances' | 'renamedEntrances'>;

const MOST_RENAMINGS_KEPT = 4 * limits.entrances;

/** None for an event with a single entrance, which then shows nothing about them. */
export function entrancesOf({ entrances }: Named): string[] {
  const names = [...new Set(entrances)];
  return names.length > 1 ? names : [];
}

/** Check-ins and phones store the name that their entrance had at the time. */
export function presentEntranceName({ renamedEntrances }: Named, stored: string | undefined): string | undefined {
  return renamedEntrances?.find(({ from }) => from === stored)?.to ?? stored;
}

/**
 * A new name written over an old one renames it. If entrances were also removed or moved, nothing says which became
 * which, so none counts as renamed.
 */
export function renamingsAfter(setup: Named, names: string[]): Setup['renamedEntrances'] {
  const { entrances: before = [], renamedEntrances: earlier = [] } = setup;
  const keepsPlaces =
    names.length >= before.length && before.every((name, place) => [-1, place].includes(names.indexOf(name)));
  const latest = before.flatMap((from, place) => {
    const to = names[place];
    return keepsPlaces && to !== undefined && !before.includes(to) ? [{ from, to }] : [];
  });
  const followed = earlier.map(({ from, to }) => ({ from, to: latest.find((each) => each.from === to)?.to ?? to }));
  const renamings = [...followed, ...latest].filter(({ from }) => !names.includes(from));
  return renamings.length > 0 ? renamings.slice(-MOST_RENAMINGS_KEPT) : undefined;
}
