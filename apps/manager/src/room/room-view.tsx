import { useFromList, useLanguage } from '@guestlist/client/react';
import { tablesOf, type EventList } from '@guestlist/domain';
import { figureIdOf } from '@guestlist/domain/room';
import { useCallback, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Table } from '../seating/table-board';
import { Unseated } from '../seating/unseated';
import type { Sought } from '../seating/use-search';
import { coloursOf, USUAL_MARKING } from './marking';
import { piecesOf } from './pieces';
import { PlanCanvas } from './plan-canvas';
import { PlanKey } from './plan-key';
import styles from './room.module.css';

interface Props extends Omit<ComponentProps<typeof PlanCanvas>, 'pieces'> {
  sought: Sought;
  tools?: ReactNode;
}

/** The plan beside the unseated and the chosen table's people. The client's page has it too, so it uses no Mantine. */
export function RoomView({ sought, tools, ...canvas }: Props): ReactElement {
  const language = useLanguage();
  const [marking, setMarking] = useState(USUAL_MARKING);
  const colours = useFromList(useCallback((list: EventList) => coloursOf(list, marking.colourBy), [marking.colourBy]));
  const pieces = useFromList(
    useCallback(
      (list: EventList) => piecesOf(list, { language, marking, colours, sought }),
      [language, marking, colours, sought],
    ),
  );
  const [table, another] = useFromList(tablesOf).filter((each) => canvas.selected.has(figureIdOf(each)));
  return (
    <div className={styles.room}>
      <div className={styles.people}>
        <Unseated hidesNobody />
        {table && !another && (
          <div className={styles.chosen}>
            <Table key={table.key} table={table} />
          </div>
        )}
      </div>
      <div className={styles.floor}>
        {tools}
        <PlanCanvas pieces={pieces} {...canvas} />
        <PlanKey marking={marking} colours={colours} onChange={setMarking} />
      </div>
    </div>
  );
}
