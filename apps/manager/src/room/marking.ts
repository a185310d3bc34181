import {
  compareText,
  countedIn,
  hostOf,
  rsvpOf,
  type EventList,
  type Party,
  type Person,
  type Setup,
} from '@guestlist/domain';
import { keyColours } from '@guestlist/theme';

export const colourings = ['nothing', 'group', 'host'] as const;
export type Colouring = (typeof colourings)[number];

/** What the chairs tell of those who sit in them. */
export interface Marking {
  colourBy: Colouring;
  children: boolean;
  awaited: boolean;
  /** Marks whoever has this option of the field or, without one, any value. */
  field?: { id: string; option?: string };
}

export const USUAL_MARKING: Marking = { colourBy: 'group', children: true, awaited: false };

export function circleOf(setup: Setup, party: Party, colourBy: Colouring): string | undefined {
  if (colourBy === 'host') return hostOf(setup, party)?.name;
  return colourBy === 'group' ? party.group : undefined;
}

/** The largest groups or hosts have a colour each. The eye could not tell more apart, so the others have none. */
export function coloursOf(list: EventList, colourBy: Colouring): Map<string, string> {
  const sizes = new Map<string, number>();
  for (const party of list.parties()) {
    const circle = circleOf(list.setup, party, colourBy);
    const size = circle ? countedIn(party).length : 0;
    if (circle && size > 0) sizes.set(circle, (sizes.get(circle) ?? 0) + size);
  }
  const largest = [...sizes].sort((a, b) => b[1] - a[1] || compareText(a[0], b[0])).slice(0, keyColours.length);
  const names = largest.map(([name]) => name).sort(compareText);
  return new Map(names.map((name, place) => [name, keyColours[place] ?? '']));
}

export type Mark = 'child' | 'awaited' | 'field' | 'found';

export function marksOf(person: Person, { children, awaited, field }: Marking): Mark[] {
  const value = field && person.values[field.id];
  const marks: Mark[] = [];
  if (children && (person.band === 'child' || person.band === 'infant')) marks.push('child');
  if (awaited && ['none', 'sent'].includes(rsvpOf(person))) marks.push('awaited');
  if (value && value === (field.option ?? value)) marks.push('field');
  return marks;
}
