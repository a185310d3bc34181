import { useEvent } from '@guestlist/client/react';
import { editIntents, type Intent, type NamedPerson, type PersonChanges } from '@guestlist/domain';
import { useMemo } from 'react';
import { useSubmit } from '../kit/use-submit';

export interface ListActions {
  /** Undoable. It resolves to whether the change was made, and says why if not. */
  submit(intents: readonly Intent[], done?: string | null): Promise<boolean>;
  edit(
    edits: readonly { rows: readonly NamedPerson[]; changes: PersonChanges }[],
    done?: string | null,
  ): Promise<boolean>;
}

export function useListActions(): ListActions {
  const event = useEvent();
  const submit = useSubmit();
  return useMemo(() => {
    const edit: ListActions['edit'] = (edits, done) => {
      const { version } = event.state.getState();
      return submit(
        edits.flatMap(({ rows, changes }) =>
          editIntents(
            rows.map(({ person }) => person.id),
            changes,
            version,
          ),
        ),
        done,
      );
    };
    return { submit, edit };
  }, [event, submit]);
}
