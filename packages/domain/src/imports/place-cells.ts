import type { Person, Place } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import type { Intent } from '../operations/operation';

/** What a column says of one person at one occasion. Whether an invitation was sent is not a file's to say. */
export type PlaceCell = 'uninvited' | 'none' | 'confirmed' | 'declined';

interface PlaceColumn {
  /** Missing for the main occasion, whose column only says who is left out of it. */
  occasionId?: string;
  /** What holds for someone of whom nothing is said. A cell that says the same is left out, like an empty one. */
  usual: PlaceCell;
}

/** The key of an occasion's cell, among those of properties and custom fields. */
export function placeKey({ id = '', everyone }: { id?: string; everyone?: boolean }): string {
  return `${everyone ? 'everyone' : 'chosen'}@${id}`;
}

export const MAIN_PLACE = placeKey({ everyone: true });

export function placeColumnOf(key: string): PlaceColumn | undefined {
  if (!key.includes('@')) return undefined;
  const [audience, id] = key.split('@');
  return { occasionId: id || undefined, usual: audience === 'everyone' ? 'none' : 'uninvited' };
}

export function placeCellIn(person: Person, { occasionId, usual }: PlaceColumn): PlaceCell | undefined {
  const place: Place = occasionId ? (person.occasions?.[occasionId] ?? {}) : { invited: person.invited };
  const rsvp = rsvpOf({ ...place, rsvp: place.rsvp ?? 'none' });
  const isUsuallyInvited = usual === 'none' && (!occasionId || person.origin !== 'walk_in');
  const cell = !(place.invited ?? isUsuallyInvited) ? 'uninvited' : rsvp === 'sent' ? 'none' : rsvp;
  return cell === usual ? undefined : cell;
}

function answerIn(cell: unknown): 'confirmed' | 'declined' | undefined {
  return cell === 'confirmed' || cell === 'declined' ? cell : undefined;
}

/** Gives someone on the list the occasions' cells among these. Null stands for the usual. */
export function placeIntents(personId: string, cells: [key: string, cell: unknown][], seenVersion: number): Intent[] {
  const personIds = [personId];
  return cells.flatMap(([key, cell]): Intent[] => {
    const column = placeColumnOf(key);
    if (!column) return [];
    const { occasionId, usual } = column;
    const invited = (cell ?? usual) !== 'uninvited';
    const invitation: Intent = { kind: 'occasion.invite', occasionId, personIds, invited };
    if (!invited || !occasionId) return [invitation];
    const changes = { rsvp: answerIn(cell) ?? ('none' as const) };
    return [invitation, { kind: 'people.edit', occasionId, personIds, changes, seenVersion }];
  });
}

/** What these cells give a new person at the occasions beside the main one. */
export function placesFrom(cells: Record<string, unknown>): Person['occasions'] {
  const places = Object.entries(cells).flatMap(([key, cell]): [string, Place][] => {
    const occasionId = placeColumnOf(key)?.occasionId;
    return occasionId ? [[occasionId, { invited: cell !== 'uninvited', rsvp: answerIn(cell) }]] : [];
  });
  return places.length > 0 ? Object.fromEntries(places) : undefined;
}
