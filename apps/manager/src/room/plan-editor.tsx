import { useEvent, useFromList, useTexts } from '@guestlist/client/react';
import { limits, type EventList } from '@guestlist/domain';
import { roomOf } from '@guestlist/domain/room';
import { planTexts } from '@guestlist/messages/floor-plan';
import { Button, Group } from '@mantine/core';
import { ReactFlowProvider } from '@xyflow/react';
import { useState, type ReactElement } from 'react';
import { UndoButtons } from '../guests/undo-buttons';
import { Help } from '../kit/lines';
import { useSubmit } from '../kit/use-submit';
import { DocumentButton } from '../report/downloads';
import type { Sought } from '../seating/use-search';
import { AddMenu } from './add-menu';
import { partOf, placing, type PlanEdit } from './plan-edits';
import { PieceTools } from './piece-tools';
import { RoomView } from './room-view';
import styles from './room.module.css';
import { useSight } from './use-sight';

export function PlanEditor({ sought }: { sought: Sought }): ReactElement {
  return (
    <ReactFlowProvider>
      <Editor sought={sought} />
    </ReactFlowProvider>
  );
}

function Editor({ sought }: { sought: Sought }): ReactElement {
  const t = useTexts(planTexts);
  const event = useEvent();
  const submit = useSubmit();
  const { reveal } = useSight();
  const room = useFromList(roomOf);
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set());
  const chosen = partOf(room, selected);
  const unplaced = room.tables.flatMap(({ spot, isPlaced }) => (isPlaced ? [] : [spot]));

  /** No part of any step of Undo, which would otherwise shuffle the room under someone else's changes. */
  async function keepLayout(): Promise<void> {
    if (unplaced.length > 0) await event.submit([{ kind: 'plan.lay-out', spots: unplaced }]);
  }

  async function change(edit: (list: EventList) => PlanEdit, done: string | null = null): Promise<boolean> {
    await keepLayout();
    const { list } = event.state.getState();
    if (!list) return false;
    const { intents, made } = edit(list);
    const isDone = await submit(intents, done);
    if (isDone && made) {
      setSelected(new Set(made));
      reveal(partOf(roomOf(event.state.getState().list ?? list), new Set(made)));
    }
    return isDone;
  }

  if (room.tables.length > limits.planPieces) return <Help>{t('tooMany', { limit: limits.planPieces })}</Help>;
  const tools = (
    <Group gap="xs" wrap="nowrap" className={styles.tools}>
      <AddMenu room={room} change={change} onSelect={(id) => setSelected(new Set([id]))} />
      {chosen.tables.length + chosen.fixtures.length > 0 ? (
        <PieceTools chosen={chosen} change={change} />
      ) : (
        unplaced.length > 0 && (
          <Button variant="subtle" title={t('keepLayoutHelp')} onClick={() => void keepLayout()}>
            {t('keepLayout')}
          </Button>
        )
      )}
      <Group gap="xs" wrap="nowrap" ml="auto">
        <UndoButtons />
        <DocumentButton title={t('plan')} query={{ name: 'floor-plan' }} />
      </Group>
    </Group>
  );
  return (
    <RoomView
      sought={sought}
      tools={tools}
      selected={selected}
      onSelect={setSelected}
      onPlace={(held) => change((list) => placing(roomOf(list), held))}
    />
  );
}
