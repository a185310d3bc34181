import { useEvent } from '@guestlist/client/react';
import {
  editIntents,
  intentsAt,
  inviteIntents,
  listAt,
  type EventList,
  type Intent,
  type NamedPerson,
} from '@guestlist/domain';
import { useMemo } from 'react';
import { useSubmit } from '../kit/use-submit';
import type { CellChanges } from './columns';

interface Edit {
  rows: readonly NamedPerson[];
  changes: CellChanges;
}

function intentsFor(list: EventList, edit: Edit, seenVersion: number): Intent[] {
  const { occasionId = list.setup.occasionId, invited, ...changes } = edit.changes;
  const ids = edit.rows.map(({ person }) => person.id);
  const edits = Object.keys(changes).length > 0 ? intentsAt(occasionId, editIntents(ids, changes, seenVersion)) : [];
  if (invited === undefined) return edits;
  const there = listAt(list, occasionId);
  const turned = ids.filter((id) => (there.person(id)?.invited !== false) !== invited);
  return [...inviteIntents(occasionId, turned, invited), ...edits];
}

export interface ListActions {
  /** Undoable. It resolves to whether the change was made, and says why if not. */
  submit(intents: readonly Intent[], done?: string | null): Promise<boolean>;
  edit(edits: readonly Edit[], done?: string | null): Promise<boolean>;
}

export function useListActions(): ListActions {
  const event = useEvent();
  const submit = useSubmit();
  return useMemo(() => {
    const edit: ListActions['edit'] = (edits, done) => {
      const { list, version } = event.state.getState();
      return submit(list ? edits.flatMap((each) => intentsFor(list, each, version)) : [], done);
    };
    return { submit, edit };
  }, [event, submit]);
}
