import { useEvent } from '@guestlist/client/react';
import { boundsOf, boxesOf, roomOf, type Point, type Room } from '@guestlist/domain/room';
import { getViewportForBounds, useReactFlow, useViewportStore } from '@xyflow/react';

export const ZOOM = { least: 0.02, fitted: 0.6, most: 1.5 };
/** It keeps clear of the zoom buttons: beside them, or on a phone above them. */
const PADDING = { y: '16px', left: '60px', right: '12px' } as const;
const PHONE_PADDING = { x: '4px', top: '8px', bottom: '60px' } as const;
const PHONE_WIDTH = 480;

interface Sight {
  showAll: () => void;
  middle: () => Point;
  /** Shows the whole room, unless this part of it is in sight already. */
  reveal: (part: Room) => void;
}

/** The part of the plan that is on screen. */
export function useSight(): Sight {
  const { state } = useEvent();
  const flow = useReactFlow();
  const width = useViewportStore((viewport) => viewport.width);
  const height = useViewportStore((viewport) => viewport.height);

  function middle(): Point {
    const { x, y, zoom } = flow.getViewport();
    return { x: Math.round((width / 2 - x) / zoom), y: Math.round((height / 2 - y) / zoom) };
  }

  function showAll(): void {
    const { list } = state.getState();
    const all = boundsOf(list ? boxesOf(roomOf(list)) : [], 1);
    const box = { ...all, x: all.left, y: all.top };
    const padding = width < PHONE_WIDTH ? PHONE_PADDING : PADDING;
    void flow.setViewport(getViewportForBounds(box, width, height, ZOOM.least, ZOOM.fitted, padding));
  }

  function reveal(part: Room): void {
    const [{ x, y }, box, zoom] = [middle(), boundsOf(boxesOf(part)), flow.getZoom()];
    const isInSight =
      2 * Math.abs(box.x - x) + box.width <= width / zoom && 2 * Math.abs(box.y - y) + box.height <= height / zoom;
    if (!isInSight) showAll();
  }

  return { middle, showAll, reveal };
}
