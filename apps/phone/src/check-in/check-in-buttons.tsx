import { useLanguage, useTexts } from '@guestlist/client/react';
import { expectedTogether, soughtFirst, type Party, type Person } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import type { ReactElement } from 'react';
import { Button, Fill, Row } from '../kit';
import { isPresent, wordNames } from './status-wording';

interface Props {
  party: Party;
  soughtId: string | undefined;
  onCheckIn: (people: Person[]) => unknown;
  /** Given once someone has been ticked on this screen. */
  onDone: (() => void) | undefined;
}

/** The main button admits those expected, and names them unless they are the whole party. */
export function CheckInButtons({ party, soughtId, onCheckIn, onDone }: Props): ReactElement {
  const t = useTexts(phoneDoor);
  const language = useLanguage();
  const people = soughtFirst(party, soughtId);
  const expected = expectedTogether(party, soughtId);
  const due = expected.filter((person) => !isPresent(person));
  const leavesSomeOut = people.some((person) => !isPresent(person) && !expected.includes(person));

  const all = { label: t('checkInAll'), onPress: () => onCheckIn(people) };
  const names = wordNames(due.length > 0 ? due : expected, language);
  const some = { label: `${t('checkInNamed')} ${names}`, onPress: () => onCheckIn(expected) };
  const done = onDone && { label: t('done'), onPress: onDone };
  const main = (due.length === 0 && done) || (leavesSomeOut ? some : all);
  const others = [leavesSomeOut && all, main !== done && done].flatMap((button) => button || []);
  return (
    <>
      {others.length > 0 && (
        <Row>
          {others.map((button) => (
            <Fill key={button.label} share={button === all ? 2 : 1}>
              <Button {...button} />
            </Fill>
          ))}
        </Row>
      )}
      <Button kind="main" icon="present" {...main} />
    </>
  );
}
