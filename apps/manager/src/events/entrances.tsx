import { useTexts } from '@guestlist/client/react';
import { entrancesSchema, limits } from '@guestlist/domain';
import { entranceTexts } from '@guestlist/messages/entrances';
import { Button, Group, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { Unsaved } from '../kit/form';
import { Section } from '../kit/page';
import { useLiveForm } from '../kit/use-live-form';
import { useSubmit } from '../kit/use-submit';

function namesIn(lines: string): string[] {
  return [...new Set(lines.split('\n').map((line) => line.trim()))].filter(Boolean);
}

export function Entrances({ entrances = [] }: { entrances: string[] | undefined }): ReactElement {
  const t = useTexts(entranceTexts);
  const submit = useSubmit();
  const tooMuch = t('tooMuch', { most: limits.entrances, length: limits.entranceLength });
  const { form, draft } = useLiveForm(
    'entrances',
    { lines: entrances.join('\n') },
    { validate: { lines: (lines) => (v.is(entrancesSchema, namesIn(lines)) ? null : tooMuch) } },
  );
  async function save({ lines }: { lines: string }): Promise<void> {
    if (await submit([{ kind: 'event.edit', changes: { entrances: namesIn(lines) } }])) draft.discard();
  }
  return (
    <Section title={t('entrances')} hint={t('hint')}>
      <form onSubmit={form.onSubmit(save)}>
        <Textarea label={t('oneALine')} autosize minRows={2} maw={420} {...form.getInputProps('lines')} />
        {draft.isDirty && (
          <Group mt="sm">
            <Button type="submit" variant="default">
              {t('save')}
            </Button>
            <Unsaved draft={draft} />
          </Group>
        )}
      </form>
    </Section>
  );
}
