import type { OnNodesChange } from '@xyflow/react';
import { useMemo, useRef, useState } from 'react';
import type { Piece } from './pieces';

export type Held = Partial<Pick<Piece, 'position' | 'width' | 'height'>>;
export type OnPlace = (held: ReadonlyMap<string, Held>) => Promise<unknown>;

interface HeldPieces {
  nodes: Piece[];
  follow: OnNodesChange<Piece>;
  letGo: () => void;
}

/** Shows pieces where the hand has them. The list changes only once, when they are let go. */
export function useHeldPieces(pieces: Piece[], onPlace: OnPlace | undefined): HeldPieces {
  const [shown, setShown] = useState<ReadonlyMap<string, Held>>(new Map());
  const unsaved = useRef(new Map<string, Held>());
  const nodes = useMemo(
    () =>
      pieces.map((piece) => {
        const held = shown.get(piece.id);
        const { width = piece.width, height = piece.height } = held ?? {};
        return held ? { ...piece, ...held, measured: { width, height } } : piece;
      }),
    [pieces, shown],
  );

  function letGo(): void {
    const held = unsaved.current;
    if (held.size === 0) return;
    unsaved.current = new Map();
    void onPlace?.(held).finally(() => setShown(new Map(unsaved.current)));
  }

  const follow: OnNodesChange<Piece> = (changes) => {
    const hold = (id: string, held: Held): unknown => unsaved.current.set(id, { ...unsaved.current.get(id), ...held });
    const sizes = changes.getByType('dimensions');
    for (const { id, position } of changes.getByType('position')) if (position) hold(id, { position });
    for (const { id, resizing, dimensions } of sizes) if (resizing && dimensions) hold(id, dimensions);
    if (unsaved.current.size > 0) setShown(new Map(unsaved.current));
    if (sizes.some(({ resizing }) => resizing === false)) letGo();
  };

  return { nodes, follow, letGo };
}
