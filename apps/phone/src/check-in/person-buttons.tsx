import { useEvent, useTexts } from '@guestlist/client/react';
import { presenceOf, wasAddedAtDoor, type Party, type Person } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { substituteTexts } from '@guestlist/messages/substitutes';
import { useState, type ReactElement } from 'react';
import { useIsProducer } from '../event/use-open-event';
import type { Submit } from '../event/use-submit';
import { Button } from '../kit';
import { CompanionDialog } from './companion-dialog';
import { SeatDialog } from './name-dialogs';
import { useUndo } from './use-undo';

interface Props {
  party: Party;
  person: Person;
  letIn: Submit;
  onEditGuest: () => void;
}

/** What can be done about one person besides checking them in. Most people have none of these. */
export function PersonButtons({ party, person, letIn, onEditGuest }: Props): ReactElement {
  const t = useTexts(phoneDoor);
  const substitutes = useTexts(substituteTexts);
  const { user } = useEvent();
  const { backToNotArrived, giveSeatBack } = useUndo();
  const [opened, setOpened] = useState<'seat' | 'walk-in'>();
  const close = (): void => setOpened(undefined);
  const correctsWalkIn = !useIsProducer() && wasAddedAtDoor(person) && person.createdBy === user.id;
  const correctsName = !correctsWalkIn && !person.erased && person.doorNames?.some(({ name }) => name === person.name);
  const holder = !person.erased && person.inPlaceOf?.at(-1);
  return (
    <>
      {(person.name === undefined || correctsName) && (
        <Button kind="plain" label={t(correctsName ? 'correctName' : 'nameSeat')} onPress={() => setOpened('seat')} />
      )}
      {correctsWalkIn && (
        <Button
          kind="plain"
          label={t('correct')}
          onPress={person === party ? onEditGuest : () => setOpened('walk-in')}
        />
      )}
      {presenceOf(person).status === 'left' && (
        <Button kind="plain" label={t('notArrived')} onPress={() => backToNotArrived(person)} />
      )}
      {holder && <Button kind="plain" label={substitutes('giveBack', holder)} onPress={() => giveSeatBack(person)} />}
      {opened === 'seat' && <SeatDialog person={person} letIn={letIn} onClose={close} />}
      {opened === 'walk-in' && <CompanionDialog party={party} person={person} letIn={letIn} onClose={close} />}
    </>
  );
}
