import { useEvent, useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import {
  clockTime,
  leavingWith,
  repeatedWalkIns,
  staffName,
  withdrawWalkInIntents,
  type NamedPerson,
  type RepeatedWalkIn as Repeat,
} from '@guestlist/domain';
import { attentionTexts } from '@guestlist/messages/attention';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { useState, type ReactElement, type ReactNode } from 'react';
import { wordNames } from '../check-in/status-wording';
import { TableNumeral } from '../check-in/table-numeral';
import { useUndo } from '../check-in/use-undo';
import { useSetup } from '../event/use-open-event';
import { Banner, Button, Dialog, Item, Text } from '../kit';
import { remember, usePreferences } from '../shell/connection';

/** Tells both doors that registered one name, as soon as their lists meet. */
export function RepeatedWalkIn(): ReactNode {
  const { user } = useEvent();
  const answered = usePreferences((preferences) => preferences.distinctWalkIns);
  const repeat = useFromList(repeatedWalkIns).find(
    ({ first, second }) =>
      [first, second].some(({ person }) => person.createdBy === user.id) && !answered?.includes(second.person.id),
  );
  if (!repeat) return null;
  const { id } = repeat.second.person;
  return <Question key={id} {...repeat} onTwoPeople={() => remember({ distinctWalkIns: [...(answered ?? []), id] })} />;
}

function Question({ first, second, onTwoPeople }: Repeat & { onTwoPeople: () => void }): ReactElement {
  const t = useTexts(phoneDoor);
  const ask = useTexts(attentionTexts);
  const language = useLanguage();
  const setup = useSetup();
  const { user } = useEvent();
  const { undo } = useUndo();
  const [isOpen, setOpen] = useState(false);
  const authorOf = ({ person }: NamedPerson): string => staffName(setup, person.createdBy);
  // Only the later of the two can be withdrawn here, or both doors might each withdraw their own.
  const withdraw = (): unknown =>
    undo(withdrawWalkInIntents(second.party, second.person, user.id), leavingWith(second.party, second.person));
  return (
    <>
      <Banner text={t('registeredTwice', { name: first.person.name })}>
        <Button kind="plain" label={ask('review')} onPress={() => setOpen(true)} />
      </Banner>
      {isOpen && (
        <Dialog title={ask('seat.title', { count: 1 })} onClose={() => setOpen(false)}>
          {[first, second].map((walkIn) => (
            <Item
              key={walkIn.person.id}
              title={wordNames(leavingWith(walkIn.party, walkIn.person), language)}
              detail={ask('seat.line', {
                time: clockTime(walkIn.person.createdAt, setup.timeZone),
                by: authorOf(walkIn),
              })}
            >
              <TableNumeral table={walkIn.person.table} />
            </Item>
          ))}
          {second.person.createdBy === user.id ? (
            <Button label={t('withdrawSecond')} onPress={withdraw} />
          ) : (
            <Text tone="faded">{t('othersToWithdraw', { name: authorOf(second) })}</Text>
          )}
          <Button label={ask('seat.more', { count: 1 })} onPress={onTwoPeople} />
        </Dialog>
      )}
    </>
  );
}
