import { NodeResizer, type NodeProps } from '@xyflow/react';
import { memo, type ReactElement } from 'react';
import { FigureParts } from './figure';
import type { Piece } from './pieces';
import styles from './room.module.css';

const SMALLEST_SIDE = 40;

/** Each change to the list makes every piece anew, and all but one or two look as they did. */
const Face = memo(
  function Face({ data: { figure, chairs, table, warning } }: Pick<Piece, 'data'>): ReactElement {
    return (
      <div className={styles.piece} data-table={table}>
        <div className={styles.middle}>
          <svg aria-hidden width={1} height={1}>
            <FigureParts figure={figure} />
          </svg>
          {chairs.map(({ x, y, sitter }, place) => (
            <span
              key={place}
              className={sitter ? `${styles.chair} nodrag nopan` : styles.chair}
              style={{ left: x, top: y, backgroundColor: sitter?.colour }}
              draggable={sitter && true}
              title={sitter?.about}
              data-person={sitter?.id}
              data-marks={sitter?.marks}
            />
          ))}
          {warning && <strong className={styles.warning}>{warning}</strong>}
        </div>
      </div>
    );
  },
  (before, after) => before.data === after.data || JSON.stringify(before.data) === JSON.stringify(after.data),
);

export function PieceView({ data, selected, draggable }: NodeProps<Piece>): ReactElement {
  const { table, figure } = data;
  const isResizable = selected && draggable && table === undefined && figure.turn % 90 === 0;
  return (
    <>
      <Face data={data} />
      {isResizable && (
        <NodeResizer
          color="var(--accent)"
          handleClassName={styles.handle}
          minWidth={SMALLEST_SIDE}
          minHeight={SMALLEST_SIDE}
          keepAspectRatio={figure.pictureId !== undefined}
        />
      )}
    </>
  );
}
