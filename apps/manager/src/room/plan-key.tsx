import { useEventState, useTexts } from '@guestlist/client/react';
import { planTexts } from '@guestlist/messages/floor-plan';
import type { ReactElement } from 'react';
import { colourings, type Colouring, type Mark, type Marking } from './marking';
import styles from './room.module.css';

interface Props {
  marking: Marking;
  colours: Map<string, string>;
  onChange: (marking: Marking) => void;
}

function Sample({ mark, colour }: { mark?: Mark; colour?: string }): ReactElement {
  return <span aria-hidden className={styles.chair} data-marks={mark ?? ''} style={{ backgroundColor: colour }} />;
}

/** Chooses what the chairs show, and says what it means. */
export function PlanKey({ marking, colours, onChange }: Props): ReactElement {
  const t = useTexts(planTexts);
  const setup = useEventState((state) => state.setup);
  const choices = (setup?.fields ?? []).flatMap(({ id, label, options }) => [
    { label, field: { id } },
    ...options.map((option) => ({ label: `${label}: ${option}`, field: { id, option } })),
  ]);
  const toggle = (name: 'children' | 'awaited', mark: Mark): ReactElement => (
    <label>
      <input
        type="checkbox"
        checked={marking[name]}
        onChange={() => onChange({ ...marking, [name]: !marking[name] })}
      />
      <Sample mark={mark} /> {t(name)}
    </label>
  );
  return (
    <div className={styles.key}>
      <label>
        {t('colourBy')}
        <select
          value={marking.colourBy}
          onChange={({ target }) => onChange({ ...marking, colourBy: target.value as Colouring })}
        >
          {colourings
            .filter((each) => each !== 'host' || setup?.hosts?.length)
            .map((each) => (
              <option key={each} value={each}>
                {t(`colouring.${each}`)}
              </option>
            ))}
        </select>
      </label>
      {toggle('children', 'child')}
      {toggle('awaited', 'awaited')}
      {choices.length > 0 && (
        <label>
          <Sample mark="field" />
          <select
            aria-label={t('markField')}
            value={JSON.stringify(marking.field) ?? ''}
            onChange={({ target }) => onChange({ ...marking, field: choices[target.selectedIndex - 1]?.field })}
          >
            <option value="">{t('noField')}</option>
            {choices.map(({ label, field }) => (
              <option key={label} value={JSON.stringify(field)}>
                {label}
              </option>
            ))}
          </select>
        </label>
      )}
      <ul>
        {[...colours].map(([name, colour]) => (
          <li key={name}>
            <Sample colour={colour} /> {name}
          </li>
        ))}
        <li>
          <Sample /> {t(colours.size > 0 ? 'others' : 'taken')}
        </li>
        <li>
          <span aria-hidden className={styles.chair} /> {t('free')}
        </li>
      </ul>
    </div>
  );
}
