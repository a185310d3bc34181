import { useFromList, useTexts } from '@guestlist/client/react';
import {
  chargeOf,
  mergeIntents,
  previewMerge,
  stillListed,
  type EventList,
  type NamedPerson,
  type Setup,
} from '@guestlist/domain';
import type { Translate } from '@guestlist/messages';
import { duplicateTexts } from '@guestlist/messages/manager-duplicates';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Checkbox, Stack, Text } from '@mantine/core';
import { Fragment, useCallback, useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { toast } from '../kit/toast';
import { useSubmitOrThrow } from '../kit/use-submit-or-throw';
import styles from './duplicates.module.css';
import { columns, useParticulars } from './use-particulars';

interface Props {
  people: readonly NamedPerson[];
  keptId: string;
  onClose: () => void;
}

/** The details of which a merge keeps only one side, each as "Label: value". */
function detailsOf({ party, person }: NamedPerson, setup: Setup, words: Translate<typeof vocabulary>): string[] {
  const own = person.id === party.id ? party : undefined;
  const details: [string, string | undefined][] = [
    [words('property.name'), person.name],
    [words('property.table'), person.table],
    [words('property.band'), words(`band.${person.band}`)],
    [words('property.charge'), words(`charge.${chargeOf(person, setup, party)}`)],
    [words('property.label'), own?.label],
    [words('property.group'), own?.group],
    ...setup.fields.map(({ id, label }): [string, string | undefined] => [label, person.values[id]]),
  ];
  return details.flatMap(([label, value]) => (value === undefined ? [] : [`${label}: ${value}`]));
}

export function MergeDialog({ people, keptId, onClose }: Props): ReactElement {
  const t = useTexts(duplicateTexts);
  const words = useTexts(vocabulary);
  const submit = useSubmitOrThrow();
  const { labelOf, describe } = useParticulars();
  const others = people.filter(({ person }) => person.id !== keptId);
  // A family may share one phone, so in a larger group nobody is merged unless ticked.
  const [mergedIds, setMergedIds] = useState(others.length === 1 ? others.map(({ person }) => person.id) : []);
  const { result, dropped } = useFromList(
    useCallback(
      (list: EventList) => {
        const merged = previewMerge(list, keptId, mergedIds);
        if (!merged) return { dropped: [] };
        const involved = people.filter(({ person }) => person.id === keptId || mergedIds.includes(person.id));
        const lost = new Set(stillListed(list, involved).flatMap((who) => detailsOf(who, list.setup, words)));
        for (const detail of detailsOf(merged, list.setup, words)) lost.delete(detail);
        return { result: merged, dropped: [...lost] };
      },
      [people, keptId, mergedIds, words],
    ),
  );
  const after = result && describe(result);
  const name = after?.name ?? people.find(({ person }) => person.id === keptId)?.person.name;

  async function merge(): Promise<void> {
    await submit(() => mergeIntents(keptId, mergedIds));
    toast(t('merged', { name }));
  }

  return (
    <Confirm
      title={t('mergeTitle', { name })}
      action={t('merge')}
      disabled={mergedIds.length === 0}
      onConfirm={merge}
      onClose={onClose}
    >
      {others.length > 1 && (
        <Checkbox.Group label={t('whoIsSame')} value={mergedIds} onChange={setMergedIds}>
          <Stack gap="xs">
            {others.map((who) => {
              const { name: label, phone, table, company } = describe(who);
              const description = [phone, table && words('tableNumber', { table }), company]
                .filter(Boolean)
                .join(' · ');
              return <Checkbox key={who.person.id} value={who.person.id} label={label} description={description} />;
            })}
          </Stack>
        </Checkbox.Group>
      )}
      {after && (
        <section className={styles.result} aria-label={t('result')}>
          <p className="caps">{t('result')}</p>
          <span className="serif">{after.name}</span> <small>{after.company}</small>
          <dl>
            {columns.map((column) => (
              <Fragment key={column}>
                <dt>{labelOf(column)}</dt>
                <dd>{after[column] ?? '—'}</dd>
              </Fragment>
            ))}
          </dl>
        </section>
      )}
      {dropped.length > 0 && (
        <section aria-label={t('dropped')}>
          <div className="caps">{t('dropped')}</div>
          <Text size="sm">{dropped.join(' · ')}</Text>
        </section>
      )}
      <Text size="sm">{t('permanent')}</Text>
    </Confirm>
  );
}
