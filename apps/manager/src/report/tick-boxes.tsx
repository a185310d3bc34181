import { useTexts, useWording } from '@guestlist/client/react';
import { joined, tickName, tickNotes, type TickGroup } from '@guestlist/messages/documents';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Checkbox } from '@mantine/core';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useShowMore } from '../kit/use-show-more';
import styles from './report.module.css';

interface Props {
  groups: TickGroup[];
  ticked: ReadonlySet<string>;
  onTick: (personId: string, isOn: boolean) => void;
}

/** Those who already count keep their line, as on the paper, so that no line moves when marks are entered. */
export function TickBoxes({ groups, ticked, onTick }: Props): ReactElement {
  const t = useTexts(reportScreens);
  const say = useWording();
  const rows = useMemo(
    () =>
      groups.flatMap(({ heading, lines }) => lines.map((line, place) => ({ line, heading: place === 0 && heading }))),
    [groups],
  );
  const { shown, more } = useShowMore(rows.length, 150);
  return (
    <>
      <div className={styles.marks}>
        {rows.slice(0, shown).map(({ line, heading }) => (
          <Fragment key={`${line.id} ${line.under}`}>
            {heading && <h3>{heading}</h3>}
            <Checkbox
              ml={line.under && 'xl'}
              label={
                <>
                  {tickName(line, say)}{' '}
                  <small>
                    {joined(
                      line.table && say.table(line.table),
                      tickNotes(line, say),
                      line.attended && t('paper.alreadyIn'),
                    )}
                  </small>
                </>
              }
              checked={line.attended || ticked.has(line.id)}
              disabled={line.attended}
              onChange={({ target }) => onTick(line.id, target.checked)}
            />
          </Fragment>
        ))}
      </div>
      {more}
    </>
  );
}
