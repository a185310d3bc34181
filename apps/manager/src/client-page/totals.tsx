import { useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import {
  answerCountsByGroup,
  answerCountsByOccasion,
  groupsInUse,
  hostLabels,
  hostsOf,
  listAt,
  otherOccasions,
  type EventList,
  type GroupCounts,
} from '@guestlist/domain';
import { hostPageTexts } from '@guestlist/messages/host-page';
import { useState, type ReactElement, type ReactNode } from 'react';
import styles from './summary.module.css';

const COUNTERS = {
  occasion: answerCountsByOccasion,
  host(list: EventList): GroupCounts[] {
    const labels = hostLabels(list.setup);
    return answerCountsByGroup(list, ({ hostId = '' }) => labels.get(hostId));
  },
  group: (list: EventList): GroupCounts[] => answerCountsByGroup(list),
};
type Kind = keyof typeof COUNTERS;

function kindsOn(list: EventList): Kind[] {
  const { setup } = listAt(list, undefined);
  const inUse = { occasion: otherOccasions(setup), host: hostsOf(setup), group: groupsInUse(list) };
  const kinds: Kind[] = setup.hostId ? ['occasion'] : ['occasion', 'host', 'group'];
  return kinds.filter((kind) => inUse[kind].length > 0);
}

/** Nothing for a list with one occasion, no hosts and no groups. */
export function Totals(): ReactNode {
  const kinds = useFromList(kindsOn);
  return (
    kinds.length > 0 && (
      <div>
        {kinds.map((kind) => (
          <Folded key={kind} kind={kind} />
        ))}
      </div>
    )
  );
}

/** Counting reads the whole list, so it waits to be asked for. */
function Folded({ kind }: { kind: Kind }): ReactElement {
  const t = useTexts(hostPageTexts);
  const [isOpen, setOpen] = useState(false);
  return (
    <details className={styles.totals} onToggle={(event) => setOpen(event.currentTarget.open)}>
      <summary>{t(`totals.${kind}`)}</summary>
      {isOpen && <TotalsTable kind={kind} />}
    </details>
  );
}

function TotalsTable({ kind }: { kind: Kind }): ReactElement {
  const t = useTexts(hostPageTexts);
  const language = useLanguage();
  const rows = useFromList(COUNTERS[kind]);
  const columns = (['invited', 'confirmed', 'declined', 'arrived'] as const).filter(
    (column) => column !== 'arrived' || rows.some(({ arrived }) => arrived > 0),
  );
  return (
    <table aria-label={t(`totals.${kind}`)}>
      <thead>
        <tr>
          <td />
          {columns.map((column) => (
            <th key={column} scope="col">
              {t(`columns.${column}`)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={row.name}>
            <th scope="row">{row.name || t('others')}</th>
            {columns.map((column) => (
              <td key={column}>{row[column].toLocaleString(language)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
