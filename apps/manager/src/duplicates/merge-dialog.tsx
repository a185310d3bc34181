import { useAct, useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import { mergeIntents, type EventList, type NamedPerson } from '@guestlist/domain';
import { duplicateTexts } from '@guestlist/messages/manager-duplicates';
import { refusalText } from '@guestlist/messages/refusals';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Checkbox, Stack, Text } from '@mantine/core';
import { Fragment, useCallback, useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Problem } from '../kit/states';
import styles from './duplicates.module.css';
import { mergeEffects } from './merge-effects';
import { columns, useParticulars } from './use-particulars';

interface Props {
  people: readonly NamedPerson[];
  keptId: string;
  onClose: () => void;
}

function Lines({ title, lines = [] }: { title: string; lines?: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <section aria-label={title} className={styles.lines}>
      <div className="caps">{title}</div>
      {lines.map((line, place) => (
        <Text key={place} size="sm">
          {line}
        </Text>
      ))}
    </section>
  );
}

export function MergeDialog({ people, keptId, onClose }: Props): ReactElement {
  const t = useTexts(duplicateTexts);
  const words = useTexts(vocabulary);
  const [act, language] = [useAct(), useLanguage()];
  const { labelOf, describe } = useParticulars();
  const others = people.filter(({ person }) => person.id !== keptId);
  // A family may share one phone, so in a larger group nobody is merged unless ticked.
  const [mergedIds, setMergedIds] = useState(others.length === 1 ? others.map(({ person }) => person.id) : []);
  const outcome = useFromList(
    useCallback((list: EventList) => mergeEffects(list, keptId, mergedIds, language), [keptId, mergedIds, language]),
  );
  const effects = 'code' in outcome ? undefined : outcome;
  const after = effects && describe(effects.result);
  const name = after?.name ?? people.find(({ person }) => person.id === keptId)?.person.name;

  async function merge(): Promise<void> {
    // Closed first, or it would go on to try the merge on people who are one already.
    onClose();
    await act(mergeIntents(keptId, mergedIds), { done: t('merged', { name }) });
  }

  return (
    <Confirm
      title={t('mergeTitle', { name })}
      action={t('merge')}
      disabled={mergedIds.length === 0 || !effects}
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
      <Lines title={t('gained')} lines={effects?.gained} />
      <Lines title={t('dropped')} lines={effects?.dropped} />
      {effects && mergedIds.length > 0 && (
        <Text size="sm">{t('headCount', { before: effects.totalBefore, after: effects.result.total })}</Text>
      )}
      <Problem message={'code' in outcome ? refusalText(outcome, language) : undefined} />
    </Confirm>
  );
}
