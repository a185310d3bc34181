import { useEventState, useFromList, useTexts } from '@guestlist/client/react';
import { emailsFromField, everyoneIn, type EventList, type Field } from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { Button } from '@mantine/core';
import { useCallback, type ReactNode } from 'react';
import { Banner } from '../kit/states';
import { useSubmit } from '../kit/use-submit';

function fieldsWithAddresses(list: EventList): Field[] {
  const ids = new Set<string>();
  for (const { values } of [...list.parties()].flatMap(everyoneIn)) {
    for (const [id, value] of Object.entries(values)) if (value.includes('@')) ids.add(id);
  }
  return list.setup.fields.filter(({ id }) => ids.has(id));
}

function Offer({ field: { id, label, ...field } }: { field: Field }): ReactNode {
  const t = useTexts(fieldTexts);
  const submit = useSubmit();
  const version = useEventState((state) => state.version);
  const { parties, keepsField, intents } = useFromList(
    useCallback((list: EventList) => emailsFromField(list, id, version), [id, version]),
  );
  if (parties === 0) return null;
  const done = t(keepsField ? 'asEmail.copied' : 'asEmail.moved', { label });
  return (
    <Banner tone="caution">
      <span>
        {t('asEmail.offer', { label, count: parties })} {field.private && t('asEmail.notPrivate')}
      </span>
      <Button variant="default" onClick={() => void submit(intents, done)}>
        {t('asEmail.use')}
      </Button>
    </Banner>
  );
}

/** Offers to turn each custom field of addresses into the parties' e-mail. */
export function EmailOffers(): ReactNode {
  const complete = useEventState((state) => state.complete);
  const fields = useFromList(fieldsWithAddresses);
  return complete && fields.map((field) => <Offer key={field.id} field={field} />);
}
