import { useEvent, useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import {
  alreadyCheckedIn,
  checkInsOfStay,
  checkOutIntents,
  letInAnywayIntents,
  liveEntries,
  staffName,
  undoCheckInIntents,
  undoIntents,
  type EventList,
  type Intent,
} from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { remarkText } from '@guestlist/messages/refusals';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useCallback, type ReactNode } from 'react';
import { useList, useSetup } from '../event/use-open-event';
import { useSubmit } from '../event/use-submit';
import { Button, Dialog, Fill, Row, Text, toast } from '../kit';
import { TableNumeral } from './table-numeral';
import { useUndo } from './use-undo';

/** The refusal of a second check-in, with the things that the tap may have meant. */
export function AlreadyIn({ personId, onClose }: { personId: string; onClose: () => void }): ReactNode {
  const t = useTexts(phoneDoor);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const language = useLanguage();
  const list = useList();
  const setup = useSetup();
  const submit = useSubmit();
  const { user } = useEvent();
  const { undo, backToNotArrived } = useUndo();
  const person = useFromList(useCallback((current: EventList) => current.person(personId), [personId]));
  const [counted, ...repeats] = person ? checkInsOfStay(person) : [];
  if (!person || !counted) return null;
  const name = person.name ?? words('unnamedSeat');
  const refusal = alreadyCheckedIn(setup, personId, counted, staffName(setup, counted.by));

  const record = async (intents: Intent[], text: string): Promise<void> => {
    const [made] = (await submit(intents)) ?? [];
    if (!made) return;
    const run = (): unknown => submit(undoIntents(list.person(personId) ?? person, made.deviceOpId));
    toast({ text, action: { label: common('undo'), run } });
  };
  const closing = (act: () => unknown) => (): unknown => {
    onClose();
    return act();
  };

  return (
    <Dialog title={name} onClose={onClose}>
      <Row>
        <Fill>
          <Text role="alert" tone="danger" strong>
            {remarkText(refusal, setup, language)}
          </Text>
          {repeats.length > 0 && (
            <Text variant="small" tone="faded">
              {t('alsoBy', { names: [...new Set(repeats.map(({ by }) => staffName(setup, by)))].join(', ') })}
            </Text>
          )}
        </Fill>
        <TableNumeral table={person.table} />
      </Row>
      <Button
        icon="left"
        label={t('checkOut')}
        onPress={closing(() => record(checkOutIntents([person]), t('checkedOut', { name })))}
      />
      <Button label={t('undoCheckIn')} onPress={closing(() => undo(undoCheckInIntents(person, user.id), [person]))} />
      {liveEntries(person.entries).length > 1 && (
        <Button label={t('notArrived')} onPress={closing(() => backToNotArrived(person))} />
      )}
      <Button
        label={t('letInAnyway')}
        onPress={closing(() => record(letInAnywayIntents(person), t('letIn', { name })))}
      />
    </Dialog>
  );
}
