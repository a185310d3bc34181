import { submissionProblem } from '@guestlist/client';
import { useClient, useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { limits, type Field, type Intent } from '@guestlist/domain';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Checkbox, Group, Modal, NativeSelect, Stack, Textarea, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useMemo, useState, type ReactElement } from 'react';
import { holdersOfDropped, successionIntents } from './option-changes';

const KINDS = ['text', 'number', 'choice'] as const;

function optionsIn(lines: string): string[] {
  return [...new Set(lines.split('\n').flatMap((line) => line.trim() || []))];
}

/** Adds a field, or edits the one given. */
export function FieldDialog({ field, onClose }: { field?: Field; onClose: () => void }): ReactElement {
  const t = useTexts(fieldTexts);
  const shell = useTexts(shellTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const { platform } = useClient();
  const event = useEvent();
  const [successors, setSuccessors] = useState(new Map<string, string>());
  const form = useForm({
    initialValues: {
      label: field?.label ?? '',
      kind: field?.kind ?? 'text',
      lines: field?.options.join('\n') ?? '',
      private: field?.private ?? false,
    },
    validate: {
      label: isNotEmpty(shell('required')),
      lines(lines, { kind }) {
        const given = optionsIn(lines);
        const areFit = given.length > 0 && given.every(({ length }) => length <= limits.nameLength);
        return kind !== 'choice' || areFit ? null : t('optionsRule', { limit: limits.nameLength });
      },
    },
  });
  const { kind, lines } = form.values;
  const options = useMemo(() => (kind === 'choice' ? optionsIn(lines) : []), [kind, lines]);
  const list = useEventState((state) => state.list);
  const version = useEventState((state) => state.version);
  const holders = useMemo(
    () => (list && field?.kind === 'choice' ? holdersOfDropped(list, field, options) : new Map<string, string[]>()),
    [list, field, options],
  );

  async function save({ label, private: isPrivate }: typeof form.values): Promise<void> {
    const terms = { label, options, private: isPrivate };
    const intents: Intent[] = field
      ? [
          { kind: 'field.edit', fieldId: field.id, changes: terms },
          ...successionIntents(field, holders, successors, version),
        ]
      : [{ kind: 'field.add', field: { id: platform.newId(), kind, ...terms } }];
    const problem = submissionProblem(await event.submit(intents), language);
    if (problem === undefined) onClose();
    else form.setFieldError('label', problem);
  }

  return (
    <Modal opened onClose={onClose} closeOnClickOutside={!form.isDirty()} title={t(field ? 'edit' : 'add')}>
      <form onSubmit={form.onSubmit(save)}>
        <Stack>
          <TextInput
            data-autofocus
            label={t('label')}
            maxLength={limits.fieldLabelLength}
            {...form.getInputProps('label')}
          />
          <NativeSelect
            label={t('kind')}
            disabled={field !== undefined}
            data={KINDS.map((value) => ({ value, label: word(`fieldKind.${value}`) }))}
            {...form.getInputProps('kind')}
          />
          {kind === 'choice' && (
            <Textarea
              label={t('options')}
              description={t('optionsHint')}
              autosize
              minRows={3}
              {...form.getInputProps('lines')}
            />
          )}
          {[...holders].map(([option, ids]) => (
            <NativeSelect
              key={option}
              label={t('inUse', { option, count: ids.length })}
              data={[
                { value: '', label: t('clearValue') },
                ...options.map((value) => ({ value, label: t('changeTo', { option: value }) })),
              ]}
              value={successors.get(option) ?? ''}
              onChange={({ target }) => setSuccessors(new Map(successors).set(option, target.value))}
            />
          ))}
          <Checkbox
            label={t('private')}
            description={t('privateHint')}
            {...form.getInputProps('private', { type: 'checkbox' })}
          />
          <Group justify="end" gap="xs">
            <Button variant="default" onClick={onClose}>
              {shell('cancel')}
            </Button>
            <Button type="submit">{shell('save')}</Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
