import { useEventState, useTexts } from '@guestlist/client/react';
import { formatPhone, type Absentee, type Sketch } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Checkbox } from '@mantine/core';
import type { ReactElement } from 'react';
import { withChoices, type ImportDraft, type Reviewing } from './draft';
import styles from './import.module.css';
import { LongList, Section } from './section';

export function PersonSketch({ name, phone, table, companionOf, came }: Sketch): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const country = useEventState((state) => state.setup?.country ?? '');
  const details = [
    companionOf && t('companionOf', { name: companionOf }),
    phone && formatPhone(phone, country),
    table && word('tableNumber', { table }),
  ];
  return (
    <p className={styles.grows}>
      <span className={styles.name}>{name ?? word('unnamedSeat')}</span>{' '}
      <small>{details.filter(Boolean).join(' · ')}</small> {came && <b className={styles.came}>{t('came')}</b>}
    </p>
  );
}

export function withRemoval(draft: ImportDraft, ids: string[], removed: boolean): ImportDraft {
  const these = new Set(ids);
  const others = (draft.choices.remove ?? []).filter((id) => !these.has(id));
  return withChoices(draft, { remove: removed ? [...others, ...ids] : others });
}

export function Removal({ person, draft, onChange }: Reviewing & { person: Absentee }): ReactElement | null {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const isAsked = draft.choices.remove?.includes(person.id) ?? false;
  if (!person.removable) return null;
  return (
    <Checkbox
      flex="none"
      label={t('remove')}
      aria-label={`${t('remove')}: ${person.name ?? word('unnamedSeat')}`}
      // A companion goes with their guest, asked for or not.
      checked={isAsked || person.removed}
      onChange={() => onChange(withRemoval(draft, [person.id], !isAsked))}
    />
  );
}

export function Missing(reviewing: Reviewing): ReactElement | null {
  const t = useTexts(importPageTexts);
  const { missing, counts } = reviewing.review;
  if (missing.length === 0) return null;
  return (
    <Section title={t('missing')} count={counts.missing} hint={t('missingStay')}>
      <div className={styles.narrow}>
        <LongList items={missing}>
          {(person) => (
            <>
              <PersonSketch {...person} />
              <Removal {...reviewing} person={person} />
            </>
          )}
        </LongList>
      </div>
    </Section>
  );
}
