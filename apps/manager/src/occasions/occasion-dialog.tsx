import { useAct, useClient, useTexts } from '@guestlist/client/react';
import { instantOfWallTime, limits, wallTime, type Intent, type Occasion, type Setup } from '@guestlist/domain';
import { eventTexts } from '@guestlist/messages/manager-events';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { occasionTexts } from '@guestlist/messages/occasions';
import { Input } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { useState, type ReactElement } from 'react';
import { isPlausible } from '../events/event-time';
import { Chips } from '../kit/chips';
import { Field, FormDialog } from '../kit/form';
import { Help } from '../kit/lines';
import { Problem } from '../kit/states';
import { useLiveForm } from '../kit/use-live-form';

const AUDIENCES = ['chosen', 'everyone', 'information'] as const;

export function audienceOf(
  occasion: Pick<Occasion, 'everyone' | 'informationOnly'> | undefined,
): (typeof AUDIENCES)[number] {
  if (occasion?.informationOnly) return 'information';
  return occasion?.everyone ? 'everyone' : 'chosen';
}

interface Props {
  setup: Setup;
  /** Left out for a new one. */
  occasion?: Occasion;
  onClose: () => void;
}

export function OccasionDialog({ setup: { timeZone }, occasion, onClose }: Props): ReactElement {
  const t = useTexts(occasionTexts);
  const events = useTexts(eventTexts);
  const shell = useTexts(shellTexts);
  const { platform } = useClient();
  const act = useAct();
  const [id] = useState(() => occasion?.id ?? platform.newId());
  const [problem, setProblem] = useState<string>();
  const [start = '', end = ''] = [occasion?.startsAt, occasion?.endsAt].map((at) => (at ? wallTime(at, timeZone) : ''));
  const { form, draft } = useLiveForm(
    `occasion/${occasion?.id ?? 'new'}`,
    { name: occasion?.name ?? '', venue: occasion?.venue ?? '', start, end, audience: audienceOf(occasion) },
    {
      validate: {
        name: isNotEmpty(shell('required')),
        start: (wall) => (isPlausible(wall) ? null : events('startRequired')),
        end: (wall, all) => (!wall || (isPlausible(wall) && wall > all.start) ? null : events('endAfterStart')),
      },
    },
  );

  function intentFor(values: typeof form.values): Intent {
    const startsAt = instantOfWallTime(values.start, timeZone);
    const endsAt = values.end ? instantOfWallTime(values.end, timeZone) : undefined;
    const venue = values.venue.trim() || undefined;
    const audience = { everyone: values.audience !== 'chosen', informationOnly: values.audience === 'information' };
    if (!occasion)
      return { kind: 'occasion.add', occasion: { id, name: values.name, startsAt, endsAt, venue, ...audience } };
    const changed = draft.changes;
    const changes = {
      name: changed.name,
      ...('venue' in changed && { venue: venue ?? null }),
      ...(('start' in changed || 'end' in changed) && { startsAt, endsAt: endsAt ?? null }),
      ...('audience' in changed && audience),
    };
    return { kind: 'occasion.edit', occasionId: id, changes };
  }

  async function save(): Promise<void> {
    if (form.validate().hasErrors || !(await act([intentFor(form.getValues())], { onProblem: setProblem }))) return;
    draft.discard();
    onClose();
  }

  return (
    <FormDialog
      title={occasion ? t('editNamed', { name: occasion.name }) : t('add')}
      action={shell('save')}
      draft={draft}
      onSubmit={save}
      onClose={onClose}
    >
      <Field label={t('name')} data-autofocus maxLength={limits.nameLength} {...form.getInputProps('name')} />
      <Field type="datetime-local" label={events('starts')} {...form.getInputProps('start')} />
      <Field type="datetime-local" label={events('ends')} description={t('endsHint')} {...form.getInputProps('end')} />
      <Field label={events('venue')} maxLength={200} {...form.getInputProps('venue')} />
      <Input.Wrapper label={t('who')} labelElement="div">
        <Chips
          label={t('who')}
          value={form.values.audience}
          options={AUDIENCES}
          describe={(audience) => t(`audience.${audience}`)}
          onChange={(audience) => form.setValues({ audience })}
        />
      </Input.Wrapper>
      <Help>{t(`audienceHint.${form.values.audience}`)}</Help>
      <Problem message={problem} />
    </FormDialog>
  );
}
