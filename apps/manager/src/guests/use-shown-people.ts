import { useEventState, useFromList } from '@guestlist/client/react';
import { SHORTEST_QUERY, warmSearch, type EventList } from '@guestlist/domain';
import { useEffect, useMemo } from 'react';
import type { GuestColumn } from './columns';
import { revisionsIndex, type Revisions } from './revisions';
import { shownPeople, totalsOf, type ShownPerson, type Totals, type View } from './shown-people';

const itself = (list: EventList): EventList => list;

/** The list, as a value that is new whenever the chosen revision is. */
function useListAt(pick: (revisions: Revisions) => number): { list: EventList } {
  const list = useFromList(itself);
  const revision = useEventState(() => pick(list.index(revisionsIndex)));
  return useMemo(() => ({ list, revision }), [list, revision]);
}

/** Builds the search's index a slice at a time, so that the first letters typed do not wait for it. */
function useWarmSearch(arranged: { list: EventList }): void {
  const complete = useEventState((state) => state.complete);
  useEffect(() => {
    let timer = complete ? setTimeout(warm) : undefined;
    function warm(): void {
      if (!warmSearch(arranged.list)) timer = setTimeout(warm);
    }
    return () => clearTimeout(timer);
  }, [arranged, complete]);
}

interface Shown {
  rows: ShownPerson[];
  totals: Totals;
  /** How many people `view.similar` adds. When nothing matches outright, they are shown without it. */
  similarCount: number;
}

/** As in a spreadsheet, an edit does not move its row. Only a filter, or people coming and going, rearranges them. */
export function useShownPeople(columns: readonly GuestColumn[], view: View): Shown {
  const isFiltered = Object.keys(view.filters).length > 0;
  const arranged = useListAt(({ members, details, attendance }) =>
    Math.max(members, isFiltered ? details : 0, 'presence' in view.filters ? attendance : 0),
  );
  useWarmSearch(arranged);
  const detailed = useListAt(({ details }) => details);
  const { filters, sort, deleted, edited, similar } = view;
  const query = view.query.trim().length < SHORTEST_QUERY ? '' : view.query;
  // The whole list is the dearest answer, and every search starts and ends with it, so it is kept throughout.
  const everyone = useMemo(
    () => shownPeople(arranged.list, columns, { query: '', filters, sort, deleted, edited }),
    [arranged, columns, filters, sort, deleted, edited],
  );
  const found = useMemo(() => {
    const all = query ? shownPeople(arranged.list, columns, { query, filters, sort, deleted, edited }) : [];
    const matching = all.filter(({ isSimilar }) => !isSimilar);
    if (matching.length === 0) return { rows: all, similarCount: 0 };
    return { rows: similar ? all : matching, similarCount: all.length - matching.length };
  }, [arranged, columns, query, filters, sort, deleted, edited, similar]);
  const totalsOfEveryone = useMemo(() => totalsOf(detailed.list, everyone), [detailed, everyone]);
  const totalsOfFound = useMemo(() => totalsOf(detailed.list, found.rows), [detailed, found]);
  return query ? { ...found, totals: totalsOfFound } : { rows: everyone, totals: totalsOfEveryone, similarCount: 0 };
}
