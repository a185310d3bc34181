import { useEvent, useNaming, useTexts } from '@guestlist/client/react';
import { deleteIntents, hasAttendedAnyOccasion, listedIn, type Intent, type NamedPerson } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Confirm } from '../kit/confirm';
import { freshRow } from './shown-people';
import { useListActions } from './use-list-actions';

/** Deleting can be undone, so it asks first only when it takes more than was picked, or someone who came. */
export function useRemoval(): { remove: (rows: readonly NamedPerson[]) => void; dialog: ReactNode } {
  const t = useTexts(guestTexts);
  const event = useEvent();
  const actions = useListActions();
  const nameOf = useNaming();
  const [asking, setAsking] = useState<{ intents: Intent[]; people: string[]; unpicked: number; attended: number }>();
  const carryOut = (intents: Intent[], people: string[]): Promise<boolean> =>
    actions.submit(intents, t('deleted', { who: nameOf(people) }));

  function remove(picked: readonly NamedPerson[]): void {
    const { list } = event.state.getState();
    if (!list) return;
    const rows = picked.map((row) => freshRow(list, row));
    const leaving = new Set(rows.flatMap(({ party, person }) => (person.id === party.id ? listedIn(party) : [person])));
    const intents = deleteIntents(
      list,
      rows.map(({ person }) => person.id),
    );
    const attended = [...leaving].filter(hasAttendedAnyOccasion).length;
    const unpicked = leaving.size - rows.length;
    const people = [...leaving].map(({ id }) => id);
    if (attended + unpicked > 0) setAsking({ intents, people, unpicked, attended });
    else void carryOut(intents, people);
  }

  const dialog: ReactElement | undefined = asking && (
    <Confirm
      title={t('deleteTitle', { count: asking.people.length })}
      action={t('delete')}
      onConfirm={() => carryOut(asking.intents, asking.people)}
      onClose={() => setAsking(undefined)}
    >
      {asking.unpicked > 0 && <span>{t('deleteTakesCompanions', { count: asking.unpicked })}</span>}
      {asking.attended > 0 && <span>{t('deleteAttended', { count: asking.attended })}</span>}
    </Confirm>
  );
  return { remove, dialog };
}
