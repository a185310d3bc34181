import { useAct, useClient, useDraft, useEventState, useFromList, useTexts } from '@guestlist/client/react';
import { formatPhone, isSensitiveField, type EventList, type Setup } from '@guestlist/domain';
import { hostTexts } from '@guestlist/messages/hosts';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { NativeSelect, Table, Textarea } from '@mantine/core';
import { useCallback, useState, type ReactElement } from 'react';
import { Field, FormDialog } from '../kit/form';
import { Help } from '../kit/lines';
import { Problem } from '../kit/states';
import { useShowMore } from '../kit/use-show-more';
import { planNewHosts } from './plan-new-hosts';
import { readQuota } from './typed-hosts';

const PREVIEWED = 5;

interface Props {
  setup: Setup;
  onAdded: (hostIds: string[]) => void;
  onClose: () => void;
}

export function AddHosts({ setup, onAdded, onClose }: Props): ReactElement {
  const t = useTexts(hostTexts);
  const word = useTexts(vocabulary);
  const act = useAct();
  const { platform } = useClient();
  const version = useEventState((state) => state.version);
  const draft = useDraft('new-hosts', { source: 'pasted', text: '', quota: '' });
  const { source, text } = draft.values;
  const quota = readQuota(draft.values.quota);
  const [problem, setProblem] = useState<string>();
  const { hosts, intents, repeated, faulty } = useFromList(
    useCallback(
      (list: EventList) =>
        planNewHosts(list, version, { source, text, quota: quota ?? undefined }, () => platform.newId()),
      [version, source, text, quota, platform],
    ),
  );
  const { shown, more } = useShowMore(hosts.length, PREVIEWED);
  // Hosts' names reach every door, so identity numbers and the like cannot become them.
  const fields = setup.fields.filter((field) => !field.private && !isSensitiveField(field.label));
  const columns = [{ id: 'group', label: word('property.group') }, ...fields];

  async function add(): Promise<void> {
    if (faulty?.problem) return setProblem(t(`lineProblem.${faulty.problem}`, { line: faulty.line }));
    if (intents.length === 0) return setProblem(t('noneRead'));
    if (
      quota === undefined ||
      !(await act(intents, { done: t('added', { count: hosts.length }), onProblem: setProblem }))
    )
      return;
    draft.discard();
    onAdded(hosts.map(({ id }) => id));
    onClose();
  }

  return (
    <FormDialog
      title={t('add')}
      action={t('addAll', { count: hosts.length })}
      draft={draft}
      onSubmit={add}
      onClose={onClose}
    >
      <NativeSelect
        w="100%"
        label={t('source')}
        data={[
          { value: 'pasted', label: t('pasted') },
          ...columns.map(({ id, label }) => ({ value: id, label: t('column', { column: label }) })),
        ]}
        value={source}
        onChange={({ target }) => draft.set({ source: target.value })}
      />
      {source === 'pasted' && (
        <Textarea
          data-autofocus
          w="100%"
          rows={6}
          label={t('lines')}
          description={t('linesHelp')}
          placeholder={t('linesExample')}
          value={text}
          onChange={({ target }) => draft.set({ text: target.value })}
        />
      )}
      <Field
        inputMode="numeric"
        label={t('usualQuota')}
        description={t('quotaHelp')}
        error={quota === undefined && t('badQuota')}
        value={draft.values.quota}
        onChange={(typed) => draft.set({ quota: typed })}
      />
      {hosts.length > 0 && (
        <Table aria-label={t('hosts', { count: hosts.length })}>
          <Table.Tbody>
            {hosts.slice(0, shown).map((host) => (
              <Table.Tr key={host.name}>
                <Table.Td className="serif">{host.name}</Table.Td>
                <Table.Td>{host.quota !== undefined && word('people', { count: host.quota })}</Table.Td>
                <Table.Td>{host.phone && formatPhone(host.phone, setup.country)}</Table.Td>
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      )}
      {more}
      {repeated.length > 0 && <Help>{`${t('skipped')}: ${repeated.join(', ')}`}</Help>}
      <Problem message={problem} />
    </FormDialog>
  );
}
