import { useDraft, useEventState, useTexts } from '@guestlist/client/react';
import { instantOfWallTime, rsvpClosingTime, wallTime, type Setup } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, Checkbox, Fieldset, Stack, TextInput } from '@mantine/core';
import type { ReactElement, SyntheticEvent } from 'react';
import { Unsaved } from '../kit/form';
import { Section } from '../kit/page';
import { useSubmit } from '../kit/use-submit';
import styles from './rsvp.module.css';

function ClosingDate({ setup }: { setup: Setup }): ReactElement {
  const t = useTexts(rsvpTexts);
  const submit = useSubmit();
  const draft = useDraft('rsvp-deadline', { closes: wallTime(rsvpClosingTime(setup), setup.timeZone) });
  const { closes } = draft.values;

  async function save(event: SyntheticEvent): Promise<void> {
    event.preventDefault();
    const at = closes ? instantOfWallTime(closes, setup.timeZone) : setup.startsAt;
    // Left unset at the event's start, so that it follows the event to a new date.
    const rsvpClosesAt = at < setup.startsAt ? at : null;
    if (await submit([{ kind: 'event.edit', changes: { rsvpClosesAt } }])) draft.discard();
  }

  return (
    <form className={styles.line} onSubmit={(event) => void save(event)}>
      <TextInput
        type="datetime-local"
        label={t('page.closesAt')}
        max={wallTime(setup.startsAt, setup.timeZone)}
        value={closes}
        onChange={({ target }) => draft.set({ closes: target.value })}
      />
      {draft.isDirty && (
        <Button type="submit" variant="default">
          {t('page.save')}
        </Button>
      )}
      <Unsaved draft={draft} />
    </form>
  );
}

export function GuestPageSettings({ linksPage }: { linksPage: boolean }): ReactElement | undefined {
  const t = useTexts(rsvpTexts);
  const submit = useSubmit();
  const setup = useEventState((state) => state.setup);
  if (!setup) return undefined;
  const fields = setup.fields.filter((field) => !field.private);
  return (
    <Section title={t('page.title')}>
      <Stack gap="sm">
        <p className={styles.faded}>{t(linksPage ? 'page.linked' : 'page.unlinked')}</p>
        <ClosingDate setup={setup} />
        <Fieldset variant="unstyled" legend={t('page.asked')}>
          <Stack gap="xs">
            {fields.map(({ id, label, asked = false }) => (
              <Checkbox
                key={id}
                label={label}
                checked={asked}
                onChange={() => void submit([{ kind: 'field.edit', fieldId: id, changes: { asked: !asked } }])}
              />
            ))}
            {fields.length === 0 && <p className={styles.faded}>{t('page.noFields')}</p>}
          </Stack>
        </Fieldset>
      </Stack>
    </Section>
  );
}
