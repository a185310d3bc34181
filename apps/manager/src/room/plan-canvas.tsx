import { useTexts } from '@guestlist/client/react';
import { planTexts } from '@guestlist/messages/floor-plan';
import { Panel, ReactFlow, useReactFlow, useViewportStore, type ReactFlowProps } from '@xyflow/react';
import '@xyflow/react/base.css';
import { Maximize, Minus, Plus } from 'lucide-react';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { PieceView } from './piece-view';
import type { Piece } from './pieces';
import styles from './room.module.css';
import { useChairDrags } from './use-chair-drags';
import { useHeldPieces, type OnPlace } from './use-held-pieces';
import { useSight, ZOOM } from './use-sight';

const SETTINGS: ReactFlowProps<Piece> = {
  nodeTypes: { piece: PieceView },
  nodeOrigin: [0.5, 0.5],
  snapToGrid: true,
  snapGrid: [10, 10],
  minZoom: ZOOM.least,
  maxZoom: ZOOM.most,
  deleteKeyCode: null,
  nodesConnectable: false,
  elevateNodesOnSelect: false,
  zoomOnDoubleClick: false,
};

interface Props {
  pieces: Piece[];
  selected: ReadonlySet<string>;
  onSelect: Dispatch<SetStateAction<ReadonlySet<string>>>;
  /** Without it, the pieces stay where they are. */
  onPlace?: OnPlace;
  children?: ReactNode;
}

/** A picture covers the whole floor, so it takes the pointer only while it is being adjusted. */
function withSelection(piece: Piece, isSelected: boolean): Piece {
  if (isSelected) return { ...piece, selected: true };
  const isBackdrop = piece.data.figure.pictureId !== undefined;
  return isBackdrop ? { ...piece, draggable: false, selectable: false, focusable: false } : piece;
}

export function PlanCanvas({ pieces, selected, onSelect, onPlace, children }: Props): ReactElement {
  const t = useTexts(planTexts);
  const marked = useMemo(() => pieces.map((piece) => withSelection(piece, selected.has(piece.id))), [pieces, selected]);
  const { nodes, follow, letGo } = useHeldPieces(marked, onPlace);
  const keys = t(onPlace ? 'pieceKeys' : 'tableKeys');
  const moved = t('moved');
  const ariaLabelConfig = useMemo(
    () => ({
      'node.a11yDescription.default': keys,
      'node.a11yDescription.keyboardDisabled': keys,
      'node.a11yDescription.ariaLiveMessage': () => moved,
    }),
    [keys, moved],
  );
  return (
    <div className={styles.canvas} {...useChairDrags()}>
      <ReactFlow
        {...SETTINGS}
        aria-label={t('plan')}
        ariaLabelConfig={ariaLabelConfig}
        nodes={nodes}
        nodesDraggable={onPlace !== undefined}
        onNodesChange={(changes) => {
          follow(changes);
          for (const change of changes.getByType('select')) {
            onSelect(
              (ids) => new Set(change.selected ? [...ids, change.id] : [...ids].filter((id) => id !== change.id)),
            );
          }
        }}
        onNodeDragStop={letGo}
        onSelectionDragStop={letGo}
        onKeyUp={({ key }) => key.startsWith('Arrow') && letGo()}
      >
        <ZoomButtons />
        {children}
      </ReactFlow>
    </div>
  );
}

function ZoomButtons(): ReactElement {
  const t = useTexts(planTexts);
  const flow = useReactFlow();
  const { showAll } = useSight();
  const isReady = useViewportStore(({ width }) => width > 0) && flow.viewportInitialized;
  const showAtFirst = useEffectEvent(showAll);
  useEffect(() => {
    if (isReady) showAtFirst();
  }, [isReady]);
  const button = (label: string, icon: ReactElement, zoom: () => unknown): ReactElement => (
    <button type="button" data-repeats aria-label={label} title={label} onClick={zoom}>
      {icon}
    </button>
  );
  return (
    <Panel position="bottom-left" className={styles.zoom}>
      {button(t('zoomIn'), <Plus size={16} />, () => flow.zoomIn())}
      {button(t('zoomOut'), <Minus size={16} />, () => flow.zoomOut())}
      {button(t('fit'), <Maximize size={16} />, showAll)}
    </Panel>
  );
}
