import { useClient, useEvent, useTexts } from '@guestlist/client/react';
import type { Room } from '@guestlist/domain/room';
import { planTexts } from '@guestlist/messages/floor-plan';
import { ActionIcon } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { Circle, Copy, Pencil, RectangleHorizontal, RotateCcw, RotateCw, Trash, type LucideIcon } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useSeating } from '../seating/moving';
import { FixtureDialog } from './fixture-dialog';
import { copying, removing, reshaping, turning, type ChangePlan } from './plan-edits';

const TURN = 15;

/** What can be done to the chosen tables and fixtures. */
export function PieceTools({ chosen, change }: { chosen: Room; change: ChangePlan }): ReactElement {
  const t = useTexts(planTexts);
  const { platform } = useClient();
  const { state } = useEvent();
  const { edit } = useSeating();
  const [isEditing, setEditing] = useState(false);
  const { tables, fixtures } = chosen;
  const [[table], [fixture]] = [tables, fixtures];
  const areLong = tables.every(({ spot }) => spot.long);
  const canCopy = fixtures.every(({ kind }) => kind !== 'picture');

  const turn = (degrees: number): unknown => change(() => turning(chosen, degrees));
  const copy = (): unknown => canCopy && change((list) => copying(list, chosen, () => platform.newId()));
  const removed = table ? t('tablesRemoved', { count: tables.length, table: table.usage.label }) : t('removed');
  const remove = (): unknown => change((list) => removing(list, chosen, state.getState().version), removed);

  // With the focus on a guest or in a dialog, Delete must not take a table away.
  const onPlan =
    (act: () => unknown) =>
    ({ target }: KeyboardEvent): unknown =>
      target instanceof Element && target.closest('.react-flow') && act();
  useHotkeys([
    ['R', onPlan(() => turn(TURN))],
    ['shift+R', onPlan(() => turn(-TURN))],
    ['mod+D', onPlan(copy)],
    ['Delete', onPlan(remove)],
  ]);

  const tool = (label: string, Icon: LucideIcon, act: () => unknown, repeats?: true): ReactElement => (
    <ActionIcon data-repeats={repeats} variant="default" size="input-sm" aria-label={label} title={label} onClick={act}>
      <Icon size={16} />
    </ActionIcon>
  );
  return (
    <>
      {tool(t('turnLeft'), RotateCcw, () => turn(-TURN), true)}
      {tool(t('turnRight'), RotateCw, () => turn(TURN), true)}
      {canCopy && tool(t('copy'), Copy, copy)}
      {table &&
        tool(t(areLong ? 'makeRound' : 'makeLong'), areLong ? Circle : RectangleHorizontal, () =>
          change(() => reshaping(chosen, !areLong)),
        )}
      {tables.length + fixtures.length === 1 &&
        tool(t('nameAndSize'), Pencil, () => (table ? edit?.(table.usage) : setEditing(true)))}
      {tool(t('remove'), Trash, remove)}
      {isEditing && fixture && <FixtureDialog fixture={fixture} change={change} onClose={() => setEditing(false)} />}
    </>
  );
}
