import { useEffect, useLayoutEffect, useRef, useState, type RefObject, type UIEvent } from 'react';

/** Until the list is measured, it is taken to have this share of the window. */
const LIKELY_SHARE = 0.66;

interface Viewport {
  /** The offsets between which rows are to be drawn. */
  from: number;
  to: number;
  ref: RefObject<HTMLDivElement | null>;
  onScroll: (event: UIEvent) => void;
}

/**
 * Follows a scrolling element in steps of one row, and returns it to the top when `subject` changes. There it draws only
 * what shows, which keeps a keystroke cheap. Once scrolled, it draws a screen more each way, to stay ahead of the thumb.
 */
export function useViewport(subject: unknown, step: number): Viewport {
  const ref = useRef<HTMLDivElement>(null);
  const [steps, setSteps] = useState(() => Math.ceil((innerHeight * LIKELY_SHARE) / step));
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry?.contentRect.height) setSteps(Math.ceil(entry.contentRect.height / step));
    });
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, [step]);

  const [scrolled, setScrolled] = useState({ subject, offset: 0 });
  const exact = useRef({ subject, top: 0 });
  // This also runs when the screen is uncovered, after which a browser may have forgotten the place.
  useLayoutEffect(() => {
    if (exact.current.top === 0) return;
    if (exact.current.subject !== subject) exact.current = { subject, top: 0 };
    ref.current?.scrollTo({ top: exact.current.top });
  }, [subject]);

  function onScroll({ currentTarget: { scrollTop: top, clientHeight } }: UIEvent): void {
    // A covered list has no size, and reports that it is at its top.
    if (clientHeight === 0) return;
    exact.current = { subject, top };
    const offset = Math.max(Math.ceil(top / step), 0) * step;
    setScrolled((last) => (last.offset === offset && last.subject === subject ? last : { subject, offset }));
  }

  const height = steps * step;
  const [offset, margin] = scrolled.subject === subject && scrolled.offset > 0 ? [scrolled.offset, height] : [0, 0];
  return { from: offset - margin, to: offset + height + margin, ref, onScroll };
}
