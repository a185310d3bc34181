import { useDraft, useLanguage, useTexts } from '@guestlist/client/react';
import { findOccasion, limits, occasionsOf, type Setup } from '@guestlist/domain';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { occasionTexts } from '@guestlist/messages/occasions';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { dateAndTime } from '../events/event-time';
import { Field, FormDialog } from '../kit/form';
import { Line, LineButton, Lines } from '../kit/lines';
import { Section } from '../kit/page';
import { useSubmit } from '../kit/use-submit';
import { audienceOf, OccasionDialog } from './occasion-dialog';

function MainOccasionDialog({ setup, onClose }: { setup: Setup; onClose: () => void }): ReactElement {
  const t = useTexts(occasionTexts);
  const submit = useSubmit();
  const draft = useDraft('occasion/main', { name: setup.mainOccasionName ?? '' });
  async function save(): Promise<void> {
    const mainOccasionName = draft.values.name.trim() || null;
    if (!(await submit([{ kind: 'event.edit', changes: { mainOccasionName } }]))) return;
    draft.discard();
    onClose();
  }
  return (
    <FormDialog title={t('main')} action={useTexts(shellTexts)('save')} draft={draft} onSubmit={save} onClose={onClose}>
      <Field
        label={t('name')}
        description={t('mainHint')}
        placeholder={setup.name}
        data-autofocus
        maxLength={limits.nameLength}
        value={draft.values.name}
        onChange={(name) => draft.set({ name })}
      />
    </FormDialog>
  );
}

export function OccasionSettings({ setup }: { setup: Setup }): ReactElement {
  const t = useTexts(occasionTexts);
  const language = useLanguage();
  const submit = useSubmit();
  const [open, setOpen] = useState<'main' | { id?: string }>();
  const occasions = occasionsOf(setup);
  const close = (): void => setOpen(undefined);
  return (
    <Section title={t('title')} hint={t('hint')}>
      {occasions.length > 1 && (
        <Lines>
          {occasions.map(({ id, name, startsAt, venue, ...audience }) => (
            <Line
              key={id ?? ''}
              name={name}
              details={[
                dateAndTime(startsAt, setup.timeZone, language),
                venue,
                t(id ? `audience.${audienceOf(audience)}` : 'main'),
              ]}
            >
              {id && (
                <LineButton
                  label={t('deleteNamed', { name })}
                  onClick={() => void submit([{ kind: 'occasion.delete', occasionId: id }], t('deleted', { name }))}
                >
                  {t('delete')}
                </LineButton>
              )}
              <LineButton label={t('editNamed', { name })} onClick={() => setOpen(id ? { id } : 'main')}>
                {t('edit')}
              </LineButton>
            </Line>
          ))}
        </Lines>
      )}
      <Button variant="default" onClick={() => setOpen({})}>
        {t('add')}
      </Button>
      {open === 'main' && <MainOccasionDialog setup={setup} onClose={close} />}
      {open && open !== 'main' && (
        <OccasionDialog setup={setup} occasion={findOccasion(setup, open.id)} onClose={close} />
      )}
    </Section>
  );
}
