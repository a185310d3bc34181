import { useLanguage, useTexts } from '@guestlist/client/react';
import {
  checkOutIntents,
  letInAnywayIntents,
  staffName,
  undoIntents,
  type Intent,
  type Person,
} from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { remarkText } from '@guestlist/messages/refusals';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactNode } from 'react';
import { useList, useSetup } from '../event/use-open-event';
import { useSubmit } from '../event/use-submit';
import { Button, Dialog, Fill, Row, Text, toast } from '../kit';
import { TableNumeral } from './table-numeral';
import { lastEntryOf } from './standing';

/** The refusal of a second check-in, with the three things that the tap may have meant. */
export function AlreadyIn({ person, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const t = useTexts(phoneDoor);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const language = useLanguage();
  const list = useList();
  const setup = useSetup();
  const submit = useSubmit();
  const entry = lastEntryOf(person);
  if (entry?.action !== 'in') return null;
  const name = person.name ?? words('unnamedSeat');
  const remark = {
    code: 'already_checked_in',
    personId: person.id,
    at: entry.at,
    by: staffName(setup, entry.by),
  } as const;

  async function record(intents: Intent[], text: string, canUndo: boolean): Promise<void> {
    onClose();
    const [made] = (await submit(intents)) ?? [];
    if (!made) return;
    const run = (): unknown => submit(undoIntents(list.person(person.id) ?? person, made.deviceOpId));
    toast({ text, action: canUndo ? { label: common('undo'), run } : undefined });
  }

  return (
    <Dialog title={name} onClose={onClose}>
      <Row>
        <Fill>
          <Text role="alert" tone="danger" strong>
            {remarkText(remark, setup, language)}
          </Text>
        </Fill>
        <TableNumeral table={person.table} />
      </Row>
      <Button
        icon="left"
        label={t('checkOut')}
        onPress={() => record(checkOutIntents([person]), t('checkedOut', { name }), true)}
      />
      <Button label={t('undoCheckIn')} onPress={() => record(undoIntents(person), t('undone'), false)} />
      <Button label={t('letInAnyway')} onPress={() => record(letInAnywayIntents(person), t('letIn', { name }), true)} />
    </Dialog>
  );
}
