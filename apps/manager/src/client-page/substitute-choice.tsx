import { useTexts } from '@guestlist/client/react';
import type { PartyForm, PersonForm } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import type { ReactNode } from 'react';
import styles from './fields.module.css';
import { isSubstitute, replacedName, type SubstituteChoices } from './substitutes';

interface Props {
  live: PartyForm;
  person: PersonForm;
  choices: SubstituteChoices;
  onChange: (choices: SubstituteChoices) => void;
}

/** Says whether a changed name is a correction or someone else's. */
export function SubstituteChoice({ live, person, choices, onChange }: Props): ReactNode {
  const t = useTexts(clientPageTexts);
  const name = replacedName(live, person);
  const isChosen = isSubstitute(live, person, choices);
  const toggle = (): void => onChange({ ...choices, [person.id]: !isChosen });
  return (
    name && (
      <div>
        <label className={styles.choice}>
          <input type="checkbox" checked={isChosen} onChange={toggle} /> {t('substitute', { name })}
        </label>
        {isChosen && <small>{t('substituteEffect', { name })}</small>}
      </div>
    )
  );
}
