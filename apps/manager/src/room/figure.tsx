import { picturePath } from '@guestlist/domain';
import { LINE_WIDTH, PICTURE_OPACITY, type Figure, type Tone } from '@guestlist/domain/room';
import type { ReactElement } from 'react';
import styles from './figure.module.css';

function paint(tone: Tone | undefined): string {
  return tone ? `var(--${tone === 'onAccent' ? 'on-accent' : tone})` : 'none';
}

/** A table or a fixture, turned, around the origin of the SVG that it is in. */
export function FigureParts({ figure }: { figure: Figure }): ReactElement {
  const { turn, width, height, pictureId, shapes, caption } = figure;
  return (
    <g transform={`rotate(${turn})`} strokeWidth={LINE_WIDTH}>
      {pictureId && (
        <image
          className={styles.picture}
          href={picturePath(pictureId)}
          x={-width / 2}
          y={-height / 2}
          width={width}
          height={height}
          opacity={PICTURE_OPACITY}
          preserveAspectRatio="none"
        />
      )}
      {shapes.map(({ path, fill, stroke }, layer) => (
        <path key={layer} d={path} fill={paint(fill)} stroke={paint(stroke)} />
      ))}
      {caption.lines.map(({ text, y }) => (
        <text
          key={y}
          className="serif"
          y={y}
          transform={`rotate(${caption.turn})`}
          fontSize={caption.size}
          fill={paint(caption.tone)}
          textAnchor="middle"
        >
          {text}
        </text>
      ))}
    </g>
  );
}
