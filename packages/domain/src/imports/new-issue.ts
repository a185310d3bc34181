import { isFullName } from './alike-names';
import { evidence } from './evidence';
import type { Incoming, Known } from './sides';

/** Fewer first names than this may be on two lists by chance. */
const BEYOND_CHANCE = 5;

/**
 * Whether a file is a new issue of the list, and not another list to add to it. Half of its guests must be plainly on
 * the list. First names prove less, so they must be nearly all of the file's or of the list's.
 */
export function isNewIssue(guests: Incoming[], everyone: Known[], pairedById: ReadonlyMap<Incoming, Known>): boolean {
  const leaders = everyone.filter(({ leads }) => leads);
  const byKey = new Map([...everyone, ...leaders].flatMap((known) => known.keys.map((key) => [key, known])));
  let [named, uncontradicted, plain] = [0, 0, 0];
  for (const guest of guests) {
    const known = pairedById.get(guest) ?? byKey.get(guest.key);
    if (!known) continue;
    const found = evidence(guest, known);
    const details = Object.values(found);
    const isBorneOut = isFullName(guest.cells.name) || (details.includes(true) && !details.includes(false));
    named += 1;
    if (!details.includes(false)) uncontradicted += 1;
    if (pairedById.has(guest) || (isBorneOut && found.phone !== false)) plain += 1;
  }
  const isNearlyAll = (count: number, { length }: unknown[]): boolean => count * 4 > length * 3;
  const [ofFile, ofList] = [isNearlyAll(named, guests), isNearlyAll(named, leaders)];
  if (plain * 2 > guests.length || isNearlyAll(uncontradicted, guests)) return true;
  return named >= BEYOND_CHANCE ? ofFile || ofList : ofFile && ofList;
}
