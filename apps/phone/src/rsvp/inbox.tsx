import { useTexts } from '@guestlist/client/react';
import { useReplySettling, useRsvpParty, useRsvpWording } from '@guestlist/client/react/rsvp';
import { answers, type InboxItem } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Choice, Dialog, Item, Section, Text } from '../kit';
import { Checkbox } from './checkbox';

function SettleDialog({ item, onClose }: { item: InboxItem; onClose: () => void }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const { party, people, stop, changesSomething, settle, isBusy, draft, problem } = useReplySettling(item);
  const options = answers.map((value) => ({ value, label: t(`own.outcome.${value}`) }));
  return (
    <Dialog title={party?.name ?? ''} draft={draft} onClose={onClose}>
      <Text variant="name">{wording.reply(item)}</Text>
      <Text variant="small" tone="faded">
        {t(`inbox.reason.${item.reason}`)} {item.hasAudio && t('inbox.listenElsewhere')}
      </Text>
      {people.map(({ person, chosen, choose }) => (
        <Choice
          key={person.id}
          label={`${wording.name(person)} · ${wording.state(person)}`}
          options={options}
          value={chosen}
          onChange={(answer) => answer && choose(answer)}
        />
      ))}
      {stop && <Checkbox label={t('inbox.stop')} checked={stop.asked} onChange={stop.set} />}
      {problem && <Banner tone="danger" text={problem} />}
      <Button
        kind={changesSomething ? 'main' : 'outline'}
        label={t(changesSomething ? 'inbox.save' : 'inbox.dismiss')}
        busy={isBusy}
        onPress={settle}
      />
    </Dialog>
  );
}

function ReplyLine({ item }: { item: InboxItem }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Item
        title={useRsvpParty(item.partyId)?.name ?? ''}
        detail={useRsvpWording().reply(item)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SettleDialog item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function Inbox({ items }: { items: InboxItem[] }): ReactElement {
  return (
    <Section title={useTexts(rsvpTexts)('inbox.title')}>
      {items.map((item) => (
        <ReplyLine key={item.id} item={item} />
      ))}
    </Section>
  );
}
