import { useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { formatPhone, type ImportPreview, type Sketch } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { describeWarning } from '@guestlist/messages/sheets';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import styles from './import.module.css';
import { LongTable, RowNumber, Section } from './section';

export function PersonSketch({ name, phone, table, companionOf }: Sketch): ReactElement {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const country = useEventState((state) => state.setup?.country ?? '');
  const details = [
    companionOf && t('companionOf', { name: companionOf }),
    phone && formatPhone(phone, country),
    table && word('tableNumber', { table }),
  ];
  return (
    <>
      <span className={styles.name}>{name ?? word('unnamedSeat')}</span>{' '}
      <small>{details.filter(Boolean).join(' · ')}</small>
    </>
  );
}

export function Warnings({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { warnings } = preview;
  const t = useTexts(importPageTexts);
  const language = useLanguage();
  if (warnings.length === 0) return null;
  return (
    <Section title={t('warnings')} count={warnings.length}>
      <LongTable
        headers={[t('row'), t('why')]}
        items={warnings}
        rows={(warning, index) => (
          <tr key={index}>
            <RowNumber preview={preview} sheet={warning.sheet} row={warning.row} />
            <td>{describeWarning(warning, language)}</td>
          </tr>
        )}
      />
    </Section>
  );
}

export function Missing({ people }: { people: Sketch[] }): ReactElement | null {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  if (people.length === 0) return null;
  return (
    <Section title={t('missing')} count={people.length}>
      <p className={styles.faded}>{t('missingStay')}</p>
      <LongTable
        headers={[word('property.name')]}
        items={people}
        rows={(person, index) => (
          <tr key={index}>
            <td>
              <PersonSketch {...person} />
            </td>
          </tr>
        )}
      />
    </Section>
  );
}
