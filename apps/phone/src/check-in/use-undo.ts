import { useLanguage, useTexts } from '@guestlist/client/react';
import {
  hasAttended,
  isListed,
  notArrivedIntents,
  reinstateIntents,
  type Intent,
  type Person,
} from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { substituteTexts } from '@guestlist/messages/substitutes';
import { useList } from '../event/use-open-event';
import { useSubmit } from '../event/use-submit';
import { confirm, toast } from '../kit';
import { isPresent, wordNames, wordPersonStatus } from './status-wording';

interface Undo {
  undo: (intents: readonly Intent[], people: readonly Person[]) => Promise<boolean>;
  /** Asks first, since it takes back other doors' records too, and an undo cannot be undone. */
  backToNotArrived: (person: Person) => Promise<void>;
  /** Undoes a substitution. If the substitute has come it asks, and takes that back too. */
  giveSeatBack: (person: Person) => Promise<void>;
}

/** Takes check-ins back. What it then says is read from the list, since another door's check-in may still count. */
export function useUndo(): Undo {
  const t = useTexts(phoneDoor);
  const substitutes = useTexts(substituteTexts);
  const language = useLanguage();
  const list = useList();
  const submit = useSubmit();

  function outcomeFor(people: readonly Person[]): string {
    const now = people.flatMap(({ id }) => list.person(id) ?? []);
    const stillIn = now.filter(isPresent);
    const undone = people.filter((person) => hasAttended(person) && !stillIn.some(({ id }) => id === person.id));
    const reinstated = now.filter(({ id, name }) => people.some((was) => was.id === id && was.name !== name));
    const removed = now.filter((person) => !isListed(person));
    return [
      undone.length > 0 && t('undone', { names: wordNames(undone, language) }),
      removed.length > 0 && t('takenOff', { names: wordNames(removed, language) }),
      ...reinstated.map(({ name }) => substitutes('reinstated', { name })),
      ...stillIn.map((person) =>
        t('stillIn', {
          name: wordNames([person], language),
          status: wordPersonStatus(person, list.setup, language).text,
        }),
      ),
    ]
      .filter(Boolean)
      .join(' ');
  }

  const undo: Undo['undo'] = async (intents, people) => {
    if (!(await submit(intents))) return false;
    toast({ text: outcomeFor(people) });
    return true;
  };

  async function backToNotArrived(person: Person): Promise<void> {
    const question = { title: wordNames([person], language), detail: t('notArrivedDetail'), action: t('notArrived') };
    if (await confirm(question)) await undo(notArrivedIntents(person), [person]);
  }

  async function giveSeatBack(person: Person): Promise<void> {
    const undos = notArrivedIntents(person);
    const name = wordNames([person], language);
    const action = substitutes('giveBack', person.inPlaceOf?.at(-1));
    if (undos.length > 0 && !(await confirm({ title: name, detail: substitutes('giveBackDetail', { name }), action })))
      return;
    await undo([...undos, ...reinstateIntents(person)], [person]);
  }

  return { undo, backToNotArrived, giveSeatBack };
}
