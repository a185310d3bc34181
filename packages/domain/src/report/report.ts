import * as v from 'valibot';
import { hasAttended, presenceOf } from '../attendance/presence';
import type { EventList } from '../list/event-list';
import { everyoneIn } from '../model/party';
import { staffName, type Setup } from '../model/setup';
import type { NamedPerson } from '../search/found-guests';
import { compareText } from '../text/fold';
import { breakdownsOf, breakdownsSchema } from './breakdowns';
import { totalsOf, totalsSchema, type Totals } from './figures';
import { nameOrder, personLineOf, personLineSchema } from './person-line';
import { linesOf } from './rosters';
import { statementOf, statementSchema } from './statement';

const logLineSchema = v.object({
  id: v.string(),
  at: v.number(),
  personId: v.string(),
  name: v.optional(v.string()),
  companionOf: v.optional(v.string()),
  /** A paper mark's `at` is when it was typed in. */
  action: v.picklist(['in', 'out', 'undo', 'paper']),
  by: v.string(),
  /** Only what `stands` counts anywhere. An undo has no effect of its own. */
  effect: v.optional(v.picklist(['stands', 'undone', 'duplicate'])),
});
export type LogLine = v.InferOutput<typeof logLineSchema>;

export const reportSchema = v.object({
  ...totalsSchema.entries,
  ...breakdownsSchema.entries,
  /** All who attended, A to Z. */
  people: v.array(personLineSchema),
  /** The no-shows, A to Z. */
  missing: v.array(personLineSchema),
  /** Everyone counted in `absent`, A to Z. */
  absentees: v.array(personLineSchema),
  log: v.array(logLineSchema),
  statement: v.optional(statementSchema),
});
export type Report = v.InferOutput<typeof reportSchema>;

function logOf({ party, person }: NamedPerson, setup: Setup): LogLine[] {
  const { standing } = presenceOf(person);
  return person.entries.map((entry) => {
    const fallen = person.entries.some(({ undoes }) => undoes === entry.id) ? 'undone' : 'duplicate';
    return {
      id: entry.id,
      at: entry.at,
      personId: person.id,
      name: person.name,
      companionOf: person.id === party.id ? undefined : party.name,
      action: entry.paper ? 'paper' : entry.action,
      by: staffName(setup, entry.by),
      effect: entry.action === 'undo' ? undefined : standing.includes(entry) ? 'stands' : fallen,
    };
  });
}

/** The figures, with everything behind them. It walks the whole list. */
export function reportOf(list: EventList, moment: Pick<Totals, 'started'>): Report {
  const { setup } = list;
  const totals = totalsOf(list, moment);
  const everyone = [...list.parties()].flatMap((party) => everyoneIn(party).map((person) => ({ party, person })));
  const people = everyone
    .filter(({ person }) => hasAttended(person))
    .map(({ party, person }) => ({ order: nameOrder(party, person) + person.id, party, person }))
    .sort((a, b) => compareText(a.order, b.order))
    .map(({ party, person }) => personLineOf(party, person, setup));
  return {
    ...totals,
    ...breakdownsOf(everyone, setup, totals),
    statement: statementOf(list),
    people,
    missing: linesOf(list, 'noShows', 0, totals.noShows),
    absentees: linesOf(list, 'absent', 0, totals.absent),
    log: everyone.flatMap((each) => logOf(each, setup)).sort((a, b) => a.at - b.at || compareText(a.id, b.id)),
  };
}
